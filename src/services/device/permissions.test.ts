import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';

import type { KeyValueStorage, PermissionService } from '@/services';

import { createDevicePermissionService } from './permissions';

const mockGetNotificationPermission = jest.fn();
const mockRequestNotificationPermission = jest.fn();
const mockIsBackgroundRestricted = jest.fn();

jest.mock('expo-notifications', () => ({
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  getPermissionsAsync: () => mockGetNotificationPermission(),
  requestPermissionsAsync: () => mockRequestNotificationPermission(),
}));
jest.mock('expo', () => ({
  requireOptionalNativeModule: () => ({
    isBackgroundRestricted: () => mockIsBackgroundRestricted(),
  }),
}));

let storedItems: Map<string, string>;
let storage: KeyValueStorage;
let permissions: PermissionService;

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.openSettings).mockResolvedValue();

  storedItems = new Map();
  storage = {
    getItem: async (key) => storedItems.get(key) ?? null,
    setItem: async (key, value) => {
      storedItems.set(key, value);
    },
    removeItem: async (key) => {
      storedItems.delete(key);
    },
    getAllKeys: async () => [...storedItems.keys()],
  };
  permissions = createDevicePermissionService(storage);
});

afterEach(() => {
  jest.restoreAllMocks();
});

function mockPhonePermission(isGranted: boolean): void {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
}

function mockPhoneDialog(result: 'granted' | 'denied' | 'never_ask_again'): void {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
  mockPhonePermission(result === 'granted');
}

describe('applicableKinds', () => {
  it('lists all three permissions on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    const { applicableKinds } = createDevicePermissionService(storage);

    expect(applicableKinds).toEqual(['notifications', 'phone', 'home']);
  });

  it('is empty on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    const { applicableKinds } = createDevicePermissionService(storage);

    expect(applicableKinds).toEqual([]);
  });
});

describe('openSystemSettings', () => {
  it('opens the settings page without waiting for the return', async () => {
    await permissions.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the notification permission on Android', () => {
  const GRANTED = { status: 'granted', canAskAgain: true };
  const DENIED_CAN_ASK = { status: 'denied', canAskAgain: true };
  const DENIED_CANNOT_ASK = { status: 'denied', canAskAgain: false };

  it('is granted when the system reports granted', async () => {
    mockGetNotificationPermission.mockResolvedValue(GRANTED);

    await expect(permissions.getStatus('notifications')).resolves.toBe('granted');
  });

  it('is notAsked before the first request, although the system reports denied', async () => {
    mockGetNotificationPermission.mockResolvedValue(DENIED_CAN_ASK);

    await expect(permissions.getStatus('notifications')).resolves.toBe('notAsked');
  });

  it('is denied after a refused request', async () => {
    mockGetNotificationPermission.mockResolvedValue(DENIED_CAN_ASK);
    mockRequestNotificationPermission.mockResolvedValue(DENIED_CAN_ASK);

    await permissions.requestPermission('notifications');

    await expect(permissions.getStatus('notifications')).resolves.toBe('denied');
  });

  it('is blocked when the system cannot ask, even before the first request', async () => {
    mockGetNotificationPermission.mockResolvedValue(DENIED_CANNOT_ASK);

    await expect(permissions.getStatus('notifications')).resolves.toBe('blocked');
  });

  it.each([
    [GRANTED, 'granted'],
    [DENIED_CAN_ASK, 'denied'],
    [DENIED_CANNOT_ASK, 'blocked'],
  ])('maps the request response %j to %s', async (response, expected) => {
    mockRequestNotificationPermission.mockResolvedValue(response);

    await expect(permissions.requestPermission('notifications')).resolves.toBe(expected);
  });

  it('is requested again after a blocked answer', async () => {
    mockRequestNotificationPermission.mockResolvedValue(DENIED_CANNOT_ASK);
    await permissions.requestPermission('notifications');

    mockRequestNotificationPermission.mockResolvedValue(GRANTED);

    await expect(permissions.requestPermission('notifications')).resolves.toBe('granted');
  });
});

describe('the notification permission on iOS', () => {
  const RESPONSES = {
    notDetermined: { status: 'undetermined', canAskAgain: true, ios: { status: 0 } },
    denied: { status: 'denied', canAskAgain: false, ios: { status: 1 } },
    authorized: { status: 'granted', canAskAgain: true, ios: { status: 2 } },
    provisional: { status: 'undetermined', canAskAgain: true, ios: { status: 3 } },
  };

  it.each([
    ['notDetermined', 'notAsked'],
    ['denied', 'blocked'],
    ['authorized', 'granted'],
    ['provisional', 'granted'],
  ] as const)('maps the authorization %s to %s', async (authorization, expected) => {
    mockGetNotificationPermission.mockResolvedValue(RESPONSES[authorization]);

    await expect(permissions.getStatus('notifications')).resolves.toBe(expected);
  });
});

describe('the phone permission', () => {
  it('is notAsked before the first request', async () => {
    mockPhonePermission(false);

    await expect(permissions.getStatus('phone')).resolves.toBe('notAsked');
  });

  it('requests READ_PHONE_STATE only', async () => {
    mockPhoneDialog('granted');

    await permissions.requestPermission('phone');

    expect(jest.mocked(PermissionsAndroid.request).mock.calls).toEqual([
      ['android.permission.READ_PHONE_STATE'],
    ]);
  });

  describe.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['never_ask_again', 'blocked'],
  ] as const)('with the dialog result %s', (result, expected) => {
    it(`answers the request with ${expected}`, async () => {
      mockPhoneDialog(result);

      await expect(permissions.requestPermission('phone')).resolves.toBe(expected);
    });

    it(`is still ${expected} after a restart`, async () => {
      mockPhoneDialog(result);
      await permissions.requestPermission('phone');

      const restartedPermissions = createDevicePermissionService(storage);

      await expect(restartedPermissions.getStatus('phone')).resolves.toBe(expected);
    });
  });

  it('is requested again after a blocked answer', async () => {
    mockPhoneDialog('never_ask_again');
    await permissions.requestPermission('phone');

    mockPhoneDialog('granted');

    await expect(permissions.requestPermission('phone')).resolves.toBe('granted');
  });

  it('is granted once the user lifts a block in the system settings', async () => {
    mockPhoneDialog('never_ask_again');
    await permissions.requestPermission('phone');

    mockPhonePermission(true);

    await expect(permissions.getStatus('phone')).resolves.toBe('granted');
  });

  it('is notAsked again after the system revokes a grant', async () => {
    mockPhoneDialog('granted');
    await permissions.requestPermission('phone');

    mockPhonePermission(false);

    await expect(permissions.getStatus('phone')).resolves.toBe('notAsked');
  });
});

describe('the stored refusal', () => {
  it('applies to its own permission only', async () => {
    mockIsBackgroundRestricted.mockResolvedValue(true);
    mockPhoneDialog('denied');

    await permissions.requestPermission('phone');

    await expect(permissions.getStatus('home')).resolves.toBe('notAsked');
  });

  it('is removed when the permission is read as granted', async () => {
    mockPhoneDialog('never_ask_again');
    await permissions.requestPermission('phone');

    mockPhonePermission(true);
    await permissions.getStatus('phone');

    expect(storedItems.size).toBe(0);
  });

  it('is ignored when its value is not a refusal', async () => {
    mockPhonePermission(false);
    jest.spyOn(storage, 'getItem').mockResolvedValue('granted');

    await expect(permissions.getStatus('phone')).resolves.toBe('notAsked');
  });

  it('is ignored when it cannot be read', async () => {
    mockPhonePermission(false);
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Read failed'));

    await expect(permissions.getStatus('phone')).resolves.toBe('notAsked');
  });

  it.each(['granted', 'denied'] as const)(
    'does not change the answer %s when it cannot be written',
    async (result) => {
      mockPhoneDialog(result);
      jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Write failed'));
      jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('Write failed'));

      await expect(permissions.requestPermission('phone')).resolves.toBe(result);
    },
  );
});

describe('Home access', () => {
  const appStateListeners = new Map<string, (state: 'active' | 'background') => void>();

  function emitAppStateEvent(type: 'change' | 'focus', state: 'active' | 'background'): void {
    appStateListeners.get(type)?.(state);
  }

  beforeEach(() => {
    mockIsBackgroundRestricted.mockResolvedValue(true);
    appStateListeners.clear();
    jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
      appStateListeners.set(type, listener);
      return { remove: () => appStateListeners.delete(type) };
    });
  });

  it('is granted while background use is not restricted', async () => {
    mockIsBackgroundRestricted.mockResolvedValue(false);

    await expect(permissions.getStatus('home')).resolves.toBe('granted');
  });

  it('is notAsked before the first request while background use is restricted', async () => {
    await expect(permissions.getStatus('home')).resolves.toBe('notAsked');
  });

  it('is requested by opening the settings page', () => {
    void permissions.requestPermission('home');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('keeps the request pending while the settings page is open', async () => {
    const onSettled = jest.fn();
    void permissions.requestPermission('home').finally(onSettled);

    emitAppStateEvent('change', 'background');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(onSettled).not.toHaveBeenCalled();
  });

  it('answers granted on return when the restriction was lifted', async () => {
    const request = permissions.requestPermission('home');

    mockIsBackgroundRestricted.mockResolvedValue(false);
    emitAppStateEvent('change', 'active');

    await expect(request).resolves.toBe('granted');
  });

  it('answers denied on return when the restriction remains', async () => {
    const request = permissions.requestPermission('home');

    emitAppStateEvent('change', 'active');

    await expect(request).resolves.toBe('denied');
  });

  it('answers when the app regains focus from a second window', async () => {
    const request = permissions.requestPermission('home');

    emitAppStateEvent('focus', 'active');

    await expect(request).resolves.toBe('denied');
  });

  it('removes its listeners on return', async () => {
    const request = permissions.requestPermission('home');

    emitAppStateEvent('change', 'active');
    await request;

    expect(appStateListeners.size).toBe(0);
  });

  it('rejects and leaves no listener when the settings page cannot open', async () => {
    jest.mocked(Linking.openSettings).mockRejectedValue(new Error('No activity'));

    await expect(permissions.requestPermission('home')).rejects.toThrow('No activity');

    expect(appStateListeners.size).toBe(0);
  });
});
