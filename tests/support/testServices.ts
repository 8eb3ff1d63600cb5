import type { DeviceLocale } from '@/domain/language';
import { INITIAL_SETTINGS } from '@/domain/settings';

import { createMemoryStorage, HISTORY_KEY, SETTINGS_KEY } from './memoryStorage';
import { createFakeAdService } from '../../dev/fakes/ads';
import { createFakeAfterCallService } from '../../dev/fakes/afterCall';
import { createFakePermissionService } from '../../dev/fakes/permissions';

export const US_LOCALE: DeviceLocale = {
  languageCode: 'en',
  regionCode: 'US',
  decimalSeparator: '.',
  groupSeparator: ',',
  uses24HourClock: false,
};

const RETURNING_USER_SETTINGS = {
  ...INITIAL_SETTINGS,
  language: 'en',
  adConsent: 'nonPersonalised',
  onboardingDone: true,
};

let uuidCount = 0;

/** Describes a returning user's phone. `settings: null` makes it a fresh install. */
export function createTestServices({
  settings = {},
  entries = null,
  permissions = {},
  adMode = 'noFill',
  ringerMode = 'normal',
  deviceLocale = US_LOCALE,
} = {}) {
  const storage = createMemoryStorage();
  if (settings) storage.setDocument(SETTINGS_KEY, { ...RETURNING_USER_SETTINGS, ...settings });
  if (entries) storage.setDocument(HISTORY_KEY, entries);

  const permissionService = createFakePermissionService({
    initialStatuses: { home: 'granted', ...permissions },
    storage: createMemoryStorage(),
    onSettingsClosed: jest.fn(),
  });
  let clipboardText = '';

  return {
    storage,
    ads: spyOnMethods(createFakeAdService(adMode)),
    permissions: spyOnMethods(permissionService),
    afterCall: spyOnMethods(createFakeAfterCallService()),
    keyFeedback: {
      playVibration: jest.fn().mockResolvedValue(),
      playSound: jest.fn().mockResolvedValue(),
      loadSound: jest.fn().mockResolvedValue(),
      unloadSound: jest.fn().mockResolvedValue(),
    },
    ringer: { watchMode: jest.fn((listener) => listener(ringerMode)) },
    clipboard: {
      readText: jest.fn(async () => clipboardText),
      writeText: jest.fn(async (text) => {
        clipboardText = text;
      }),
    },
    screenReader: {
      isEnabled: jest.fn().mockResolvedValue(false),
      announceText: jest.fn(),
      moveFocus: jest.fn(),
    },
    getDeviceLocale: () => deviceLocale,
    createUuid: () => `uuid-${(uuidCount += 1)}`,
  };
}

export function createPendingPromise() {
  return new Promise(() => undefined);
}

function spyOnMethods(service) {
  for (const [name, member] of Object.entries(service)) {
    if (typeof member === 'function') jest.spyOn(service, name);
  }
  return service;
}
