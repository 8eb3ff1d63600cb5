import type { Language } from './language';

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;
export const AD_CONSENT_ANSWERS = ['personalised', 'nonPersonalised'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type AdConsentAnswer = (typeof AD_CONSENT_ANSWERS)[number];
export type AdConsent = 'unknown' | AdConsentAnswer;

export interface Settings {
  /** Null until the user chooses; the device's language is shown meanwhile. */
  language: Language | null;
  theme: ThemePreference;
  vibration: boolean;
  keySound: boolean;
  notificationsEnabled: boolean;
  afterCallEnabled: boolean;
  adConsent: AdConsent;
  onboardingDone: boolean;
}

export const INITIAL_SETTINGS: Settings = {
  language: null,
  theme: 'system',
  vibration: true,
  keySound: false,
  notificationsEnabled: false,
  afterCallEnabled: false,
  adConsent: 'unknown',
  onboardingDone: false,
};
