import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AdConsentAnswer } from '@/domain/settings';
import type { AdBannerContent, AdService } from '@/services';

import { ignoreRejection } from './ignoreRejection';
import type { SettingsStore } from './settingsStore';

/** A banner moves the keypad, so it opens only after this long without a key press. */
const TYPING_TIMEOUT_MS = 1000;

interface AdState {
  banner: AdBannerContent | null;
  /** Saves the answer, removes the banner and discards any response still in flight. */
  chooseConsent(answer: AdConsentAnswer): void;
  /** Does nothing until the language and consent are known, or while a banner is shown. */
  requestBanner(): void;
  cancelBannerRequest(): void;
  recordKeyPress(): void;
}

export type AdStore = StoreApi<AdState>;

/** The only caller of `AdService`. Nothing awaits it, and its failures are silent. */
export function createAdStore(service: AdService, settings: SettingsStore): AdStore {
  return createStore<AdState>((set, get) => {
    let currentRequestId = 0;
    let deferredBanner: AdBannerContent | null = null;
    let typingTimer: ReturnType<typeof setTimeout> | undefined;

    /** The stored answer is authoritative: the service receives it again if it holds another. */
    async function synchronizeConsent(): Promise<void> {
      const serviceConsent = await service.getConsent();
      const { adConsent } = settings.getState().settings;
      if (adConsent !== 'unknown' && adConsent !== serviceConsent) {
        await service.setConsent(adConsent);
      }
    }

    async function loadBanner(requestId: number): Promise<void> {
      await synchronizeConsent();
      if (requestId !== currentRequestId) return;
      const banner = await service.showBanner();
      if (requestId !== currentRequestId) return;
      deferredBanner = banner;
      showDeferredBanner();
    }

    function showDeferredBanner(): void {
      if (deferredBanner === null || typingTimer !== undefined) return;
      set({ banner: deferredBanner });
      deferredBanner = null;
    }

    settings.subscribe((state, previous) => {
      if (previous.settings.language === null && state.settings.language !== null) {
        ignoreRejection(synchronizeConsent());
      }
    });

    return {
      banner: null,

      chooseConsent(answer) {
        settings.getState().updateSettings({ adConsent: answer });
        get().cancelBannerRequest();
        set({ banner: null });
        if (settings.getState().settings.language !== null) {
          ignoreRejection(service.setConsent(answer));
        }
      },

      requestBanner() {
        const { language, adConsent } = settings.getState().settings;
        if (language === null || adConsent === 'unknown' || get().banner !== null) return;
        currentRequestId += 1;
        ignoreRejection(loadBanner(currentRequestId));
      },

      cancelBannerRequest() {
        currentRequestId += 1;
        deferredBanner = null;
      },

      recordKeyPress() {
        clearTimeout(typingTimer);
        typingTimer = setTimeout(() => {
          typingTimer = undefined;
          showDeferredBanner();
        }, TYPING_TIMEOUT_MS);
      },
    };
  });
}
