import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, answerDialog, returnToForeground, touchKeys } from './support/app';
import {
  allowAndAnswer,
  launchAtNotificationPrimer,
  pressStepButtons,
  STEP_DELAY_MS,
} from './support/welcome';

const PHONE_TITLE = 'Calculator after a call';
const HOME_TITLE = 'Allow Home access?';
const FINISH_TITLE = "You're all set";

it('makes one request for a double tap on Allow', async () => {
  const { permissions } = await launchAtNotificationPrimer();
  await advanceTime(STEP_DELAY_MS);
  const allowButton = screen.getByRole('button', { name: 'Allow' });
  // One `act` delivers both taps before React can disable the button.
  await act(async () => {
    fireEvent.press(allowButton);
    fireEvent.press(allowButton);
  });

  expect(permissions.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(PHONE_TITLE)).toBeNull();
});

it.each(['Allow', 'Not now', 'Back'])('disables %s while a request is open', async (name) => {
  await launchAtNotificationPrimer();
  await pressStepButtons('Allow');

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('makes no request on Not now', async () => {
  const { permissions } = await launchAtNotificationPrimer();
  await pressStepButtons('Not now', 'Not now');

  expect(permissions.requestPermission).not.toHaveBeenCalled();
});

it('advances when a request rejects', async () => {
  const { permissions } = await launchAtNotificationPrimer();
  permissions.requestPermission.mockRejectedValue(new Error('Injected failure'));
  await pressStepButtons('Allow');

  expect(screen.getByText(PHONE_TITLE)).toBeOnTheScreen();
});

it('disables only the feature whose permission is denied', async () => {
  const services = await launchAtNotificationPrimer();
  await allowAndAnswer(services, 'granted');
  await allowAndAnswer(services, 'denied');

  expect(screen.getByLabelText('Notifications, On')).toBeOnTheScreen();
  expect(screen.getByLabelText('After-call tools, Off')).toBeOnTheScreen();
});

it('calculates after every permission is denied', async () => {
  const services = await launchAtNotificationPrimer();
  await allowAndAnswer(services, 'denied');
  await allowAndAnswer(services, 'blocked');
  await pressStepButtons('Finish');
  await touchKeys('40*1.75-5%=');

  expect(screen.getByTestId('result')).toHaveTextContent('66.5');
});

it('says on the phone primer that notifications are missing', async () => {
  await launchAtNotificationPrimer();
  await pressStepButtons('Not now');

  expect(screen.getByText(/also needs notifications/)).toBeOnTheScreen();
});

it('asks before turning on a feature whose permission is already granted', async () => {
  await launchAtNotificationPrimer({ permissions: { notifications: 'granted' } });
  await pressStepButtons('Turn on', 'Not now');

  expect(screen.getByLabelText('Notifications, On')).toBeOnTheScreen();
});

it('shows no primer where no permission applies', async () => {
  await launchAtNotificationPrimer({
    permissions: { notifications: 'notApplicable', phone: 'notApplicable' },
  });

  expect(screen.getByText(FINISH_TITLE)).toBeOnTheScreen();
});

it.each([
  ['granted', 'notAsked', HOME_TITLE],
  ['granted', 'granted', FINISH_TITLE],
  ['denied', 'notAsked', FINISH_TITLE],
])('follows phone access %s, with Home access %s, by "%s"', async (phone, home, title) => {
  const services = await launchAtNotificationPrimer({ permissions: { home } });
  await pressStepButtons('Not now');
  await allowAndAnswer(services, phone);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

it('advances from the Home primer once Home access is granted', async () => {
  const services = await launchAtNotificationPrimer({
    permissions: { phone: 'granted', home: 'notAsked' },
  });
  await pressStepButtons('Not now', 'Turn on');
  await allowAndAnswer(services, 'granted');

  expect(screen.getByText(FINISH_TITLE)).toBeOnTheScreen();
});

describe('a blocked permission', () => {
  it('offers the shortcut to the system settings', async () => {
    const { permissions } = await launchAtNotificationPrimer({
      permissions: { notifications: 'blocked' },
    });
    await pressStepButtons('Enable in system settings');

    expect(permissions.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('is re-read on return from the system settings', async () => {
    const services = await launchAtNotificationPrimer({
      permissions: { notifications: 'blocked' },
    });
    await pressStepButtons('Enable in system settings');
    await answerDialog(services, 'granted');
    await returnToForeground();
    await pressStepButtons('Continue', 'Not now');

    expect(screen.getByLabelText('Notifications, On')).toBeOnTheScreen();
  });

  it('skips the system settings when the system still shows its dialog', async () => {
    const { permissions } = await launchAtNotificationPrimer({
      permissions: { notifications: 'blocked' },
    });
    permissions.requestPermission.mockResolvedValue('granted');
    await pressStepButtons('Enable in system settings');

    expect(permissions.openSystemSettings).not.toHaveBeenCalled();
  });

  it('keeps its shortcut on the last step', async () => {
    const services = await launchAtNotificationPrimer();
    await allowAndAnswer(services, 'blocked');
    await pressStepButtons('Not now');

    expect(
      screen.getByRole('button', { name: 'Notifications, Enable in system settings' }),
    ).toBeOnTheScreen();
  });
});
