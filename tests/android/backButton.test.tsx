import { screen } from '@testing-library/react-native';

import { launchApp, pressAndroidBack, pressButton } from '../support/app';
import { launchAtNotificationPrimer, launchFirstRun, pressStepButtons } from '../support/welcome';

it('returns one welcome step', async () => {
  await launchAtNotificationPrimer();
  await pressAndroidBack();

  expect(screen.getByText('Fuel math, one tap away')).toBeOnTheScreen();
});

it('does nothing while a permission request is open', async () => {
  await launchAtNotificationPrimer();
  await pressStepButtons('Allow');
  await pressAndroidBack();

  expect(screen.getByText('Allow notifications?')).toBeOnTheScreen();
});

it('closes the privacy policy without changing the welcome step', async () => {
  await launchFirstRun();
  await pressStepButtons('Continue', 'Privacy policy');
  await pressAndroidBack();

  expect(screen.getByText('Your choice of ads')).toBeOnTheScreen();
});

it('closes a sheet without leaving its screen', async () => {
  await launchApp();
  await pressButton('Settings');
  await pressButton('Language, English');
  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Language, English' })).toBeOnTheScreen();
});
