import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme';

import {
  answerDialog,
  launchApp,
  performGesture,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  returnToForeground,
} from './support/app';
import { createPendingPromise, createTestServices } from './support/testServices';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '9.8.7' } },
}));

const TOGGLES_ON = { notificationsEnabled: true, afterCallEnabled: true };

function launchSettings(options = {}) {
  return launchApp({ url: '/settings', ...options });
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

describe('theme', () => {
  afterEach(() => useColorScheme.mockReturnValue('light'));

  it.each([
    ['system', DARK_PALETTE],
    ['light', LIGHT_PALETTE],
  ])('resolves the preference %s on a dark system', async (theme, palette) => {
    useColorScheme.mockReturnValue('dark');
    await launchSettings({ settings: { theme } });

    expect(screen.getByText('Settings')).toHaveStyle({ color: palette.text });
  });

  it('gives the status bar light content on Dark', async () => {
    await launchSettings();
    await pressControl('radio', 'Dark');

    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  });

  it('draws no screen before the stored theme is known', async () => {
    const services = createTestServices();
    services.storage.getItem = createPendingPromise;
    await renderApp(services);

    expect(screen.queryAllByText(/./)).toHaveLength(0);
  });
});

it.each([
  ['Key vibration', false],
  ['Key sound', true],
])('keeps %s at %s after a tap and a restart', async (name, checked) => {
  const services = await launchSettings();
  await pressControl('switch', name);
  await restartApp(services, '/settings');

  expect(screen.getByRole('switch', { name, checked })).toBeOnTheScreen();
});

it('shows the version from the app config', async () => {
  await launchSettings();

  expect(screen.getByLabelText('Version, 9.8.7')).toBeOnTheScreen();
});

it('opens the privacy policy', async () => {
  await launchSettings();
  await pressButton('Privacy policy');

  expect(screen.getByText('What is stored')).toBeOnTheScreen();
});

it('closes a sheet that is dragged down', async () => {
  await launchSettings();
  await pressButton(/^Ads/);
  await performGesture('sheet-drag', [{ state: State.END, translationY: 150 }]);

  expect(screen.queryByText('Your choice of ads')).toBeNull();
});

describe('permission toggles', () => {
  it('shows the primer, and makes no request, when permission is missing', async () => {
    const { permissions } = await launchSettings();
    await pressControl('switch', 'Notifications');

    expect(screen.getByText('Allow notifications?')).toBeOnTheScreen();
    expect(permissions.requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ])('follows the answer %s with the state %s', async (status, checked) => {
    const services = await launchSettings({
      permissions: { notifications: 'granted', phone: 'denied' },
      settings: { notificationsEnabled: true },
    });
    await pressControl('switch', /^After-call tools/);
    await pressButton('Allow');
    await answerDialog(services, status);

    expect(screen.getByRole('switch', { name: /^After-call tools/, checked })).toBeOnTheScreen();
  });

  it('follows granted phone access with the primer for missing notifications', async () => {
    const services = await launchSettings();
    await pressControl('switch', /^After-call tools/);
    await pressButton('Allow');
    await answerDialog(services, 'granted');

    expect(screen.getByText('Allow notifications?')).toBeOnTheScreen();
  });

  it('switches on without a primer when permission is granted', async () => {
    await launchSettings({ permissions: { notifications: 'granted' } });
    await pressControl('switch', 'Notifications');

    expect(getSwitch('Notifications')).toBeChecked();
  });

  it('shows off after the permission is revoked in the background', async () => {
    const { permissions } = await launchSettings({
      settings: TOGGLES_ON,
      permissions: { notifications: 'granted' },
    });
    permissions.getStatus.mockResolvedValue('denied');
    await returnToForeground();

    expect(getSwitch('Notifications')).not.toBeChecked();
  });

  it.each([
    [{ phone: 'granted' }, 'Needs notifications'],
    [{ notifications: 'granted' }, 'Needs phone access'],
  ])('says with only %j: "%s"', async (permissions, message) => {
    await launchSettings({ settings: TOGGLES_ON, permissions });

    expect(getSwitch(`After-call tools, ${message}`)).toBeOnTheScreen();
  });

  it('turns on after a blocked permission is enabled through the shortcut', async () => {
    const services = await launchSettings({ permissions: { phone: 'blocked' } });
    await pressButton('After-call tools, Enable in system settings');
    await answerDialog(services, 'granted');
    await returnToForeground();

    expect(getSwitch(/^After-call tools/)).toBeChecked();
  });

  it('offers Home access while background use is restricted', async () => {
    await launchSettings({
      settings: TOGGLES_ON,
      permissions: { phone: 'granted', home: 'denied' },
    });
    await pressButton(/^Home access/);

    expect(screen.getByText('Allow Home access?')).toBeOnTheScreen();
  });

  it('omits the section where no permission applies', async () => {
    await launchSettings({
      permissions: { notifications: 'notApplicable', phone: 'notApplicable' },
    });

    expect(screen.queryByText('After a call')).toBeNull();
  });
});
