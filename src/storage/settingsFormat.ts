import * as v from 'valibot';

import { LANGUAGES } from '@/domain/language';
import {
  AD_CONSENT_ANSWERS,
  INITIAL_SETTINGS,
  THEME_PREFERENCES,
  type Settings,
} from '@/domain/settings';

import type { DocumentFormat } from './documentFormat';

const settingsSchema = v.object({
  language: v.fallback(v.nullable(v.picklist(LANGUAGES)), INITIAL_SETTINGS.language),
  theme: v.fallback(v.picklist(THEME_PREFERENCES), INITIAL_SETTINGS.theme),
  vibration: v.fallback(v.boolean(), INITIAL_SETTINGS.vibration),
  keySound: v.fallback(v.boolean(), INITIAL_SETTINGS.keySound),
  notificationsEnabled: v.fallback(v.boolean(), INITIAL_SETTINGS.notificationsEnabled),
  afterCallEnabled: v.fallback(v.boolean(), INITIAL_SETTINGS.afterCallEnabled),
  adConsent: v.fallback(v.picklist(['unknown', ...AD_CONSENT_ANSWERS]), INITIAL_SETTINGS.adConsent),
  onboardingDone: v.fallback(v.boolean(), INITIAL_SETTINGS.onboardingDone),
});

export const SETTINGS_FORMAT: DocumentFormat<Settings> = {
  name: 'settings',
  version: 1,
  emptyValue: INITIAL_SETTINGS,
  parseData(data) {
    const storedFields = v.parse(v.record(v.string(), v.unknown()), data);
    const settings = v.parse(settingsSchema, storedFields);
    const hasReplacedField = Object.entries(settings).some(
      ([name, value]) => storedFields[name] !== value,
    );
    return { value: settings, isDamaged: hasReplacedField };
  },
};
