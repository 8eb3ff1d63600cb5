import type { AdConsent } from '@/domain/settings';
import type { AdBannerContent, AdService } from '@/services';

export const FAKE_AD_MODES = ['ok', 'slow', 'fail', 'noFill'] as const;
export const SLOW_BANNER_DELAY_MS = 3000;

const SAMPLE_BANNER: AdBannerContent = {
  title: 'Sample banner',
  description: 'Served by the development fake',
};

export function createFakeAdService(mode: (typeof FAKE_AD_MODES)[number]): AdService {
  let consent: AdConsent = 'unknown';

  function assertReachable(): void {
    if (mode === 'fail') throw new Error('The fake AdService is in mode "fail"');
  }

  return {
    async showBanner() {
      assertReachable();
      if (mode === 'slow')
        await new Promise((resolve) => setTimeout(resolve, SLOW_BANNER_DELAY_MS));
      return mode === 'noFill' ? null : SAMPLE_BANNER;
    },

    async getConsent() {
      assertReachable();
      return consent;
    },

    async setConsent(value) {
      assertReachable();
      consent = value;
    },
  };
}
