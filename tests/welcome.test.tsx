import { screen, within } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl, restartApp } from './support/app';
import { SETTINGS_KEY } from './support/memoryStorage';
import { US_LOCALE } from './support/testServices';
import {
  allowAndAnswer,
  launchAtNotificationPrimer,
  launchFirstRun,
  pressStepButtons,
  STEP_DELAY_MS,
} from './support/welcome';

const BUTTONS_BEFORE_FINISH = ['Continue', 'Personalised ads', 'Continue', 'Not now', 'Not now'];

describe('language step', () => {
  it.each([
    ['ja', '日本語'],
    ['sv', 'English'],
  ])('preselects for the device language %s the entry %s', async (languageCode, name) => {
    await launchFirstRun({ deviceLocale: { ...US_LOCALE, languageCode } });

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it.each([
    ['English', '1,234,567.8'],
    ['Deutsch', '1.234.567,8'],
    ['हिन्दी', '12,34,567.8'],
  ])('lists %s with the sample number %s', async (name, sampleNumber) => {
    await launchFirstRun();

    expect(within(screen.getByRole('radio', { name })).getByText(sampleNumber)).toBeOnTheScreen();
  });

  it('retranslates at once on a tap', async () => {
    await launchFirstRun();
    await advanceTime(STEP_DELAY_MS);
    await pressControl('radio', 'Deutsch');

    expect(screen.getByRole('button', { name: 'Weiter' })).toBeOnTheScreen();
  });
});

describe('ad consent step', () => {
  it('preselects neither answer', async () => {
    await launchFirstRun();
    await pressStepButtons('Continue');

    expect(
      screen.getAllByRole('button', { name: /ersonalised ads/, selected: false }),
    ).toHaveLength(2);
  });

  it('is not answered by the second half of a double tap on Continue', async () => {
    const { storage } = await launchFirstRun();
    await pressStepButtons('Continue');
    await advanceTime(150);
    await pressButton('Non-personalised ads');

    expect(storage.getDocument(SETTINGS_KEY).adConsent).toBe('unknown');
  });

  it('shows the saved answer after Back', async () => {
    await launchFirstRun();
    await pressStepButtons('Continue', 'Personalised ads', 'Back');

    expect(screen.getByRole('button', { name: 'Personalised ads' })).toBeSelected();
  });
});

describe('intro step', () => {
  it.each([
    [{ home: 'granted' }, 2],
    [{ home: 'notAsked' }, 3],
    [{ notifications: 'notApplicable', phone: 'notApplicable', home: 'notApplicable' }, 0],
  ])('explains for %j the %i permissions that may follow', async (permissions, permissionCount) => {
    await launchFirstRun({ permissions });
    await pressStepButtons('Continue', 'Personalised ads');

    expect(screen.queryAllByText(/^Optional:/)).toHaveLength(permissionCount);
  });
});

describe('flow', () => {
  it('shows the steps in order', async () => {
    await launchFirstRun();
    const titles = [];
    for (const name of [...BUTTONS_BEFORE_FINISH, 'Finish']) {
      titles.push(screen.getByRole('heading').props.children);
      await pressStepButtons(name);
    }

    expect(titles).toEqual([
      'Choose your language',
      'Your choice of ads',
      'Fuel math, one tap away',
      'Allow notifications?',
      'Calculator after a call',
      "You're all set",
    ]);
  });

  it('opens Calculator on Finish, and on every later launch', async () => {
    const services = await launchFirstRun();
    await pressStepButtons(...BUTTONS_BEFORE_FINISH, 'Finish');
    expect(screen.getByTestId('keypad')).toBeOnTheScreen();

    await restartApp(services, '/welcome');

    expect(screen.getByTestId('keypad')).toBeOnTheScreen();
  });

  it('keeps the second half of a double tap on Finish from the keys', async () => {
    await launchFirstRun();
    await pressStepButtons(...BUTTONS_BEFORE_FINISH, 'Finish');

    expect(screen.getByTestId('touch-guard')).toContainElement(screen.getByTestId('keypad'));
    expect(screen.getByTestId('touch-guard')).toHaveStyle({ pointerEvents: 'none' });
  });

  it.each([1, 2])('returns from the privacy policy to the step at index %i', async (stepIndex) => {
    await launchFirstRun();
    await pressStepButtons(...BUTTONS_BEFORE_FINISH.slice(0, stepIndex), 'Privacy policy');
    expect(screen.getByText('What is stored')).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByLabelText(`Step ${stepIndex + 1} of 6`)).toBeOnTheScreen();
  });

  it.each(['/', '/history', '/settings', '/no-such-screen'])(
    'is not bypassed by a deep link to %s',
    async (url) => {
      await launchFirstRun({ url });

      expect(screen.getByText('Choose your language')).toBeOnTheScreen();
    },
  );

  it('is not bypassed by Back from a deep link to the privacy policy', async () => {
    await launchFirstRun({ url: '/privacy' });
    await pressButton('Back');

    expect(screen.getByText('Choose your language')).toBeOnTheScreen();
  });
});

describe('an interrupted first run', () => {
  it.each([
    [1, { language: 'en', adConsent: 'unknown' }, 'Your choice of ads'],
    [2, { language: 'en', adConsent: 'personalised' }, 'Fuel math, one tap away'],
    [3, { language: 'en', adConsent: 'personalised' }, 'Fuel math, one tap away'],
    [4, { language: 'en', adConsent: 'personalised' }, 'Fuel math, one tap away'],
    [5, { language: 'en', adConsent: 'personalised' }, 'Fuel math, one tap away'],
  ])('keeps after %i steps the choices %j, and is not done', async (stepCount, choices, title) => {
    const services = await launchFirstRun();
    await pressStepButtons(...BUTTONS_BEFORE_FINISH.slice(0, stepCount));
    await restartApp(services);

    expect(services.storage.getDocument(SETTINGS_KEY)).toMatchObject({
      ...choices,
      onboardingDone: false,
    });
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('asks for Home access again after an interruption at its primer', async () => {
    const services = await launchAtNotificationPrimer({ permissions: { home: 'notAsked' } });
    await pressStepButtons('Not now');
    await allowAndAnswer(services, 'granted');
    await restartApp(services);
    await pressStepButtons('Continue', 'Not now', 'Continue');

    expect(screen.getByText('Allow Home access?')).toBeOnTheScreen();
  });

  it('keeps a granted permission and its toggle', async () => {
    const services = await launchAtNotificationPrimer();
    await allowAndAnswer(services, 'granted');
    await restartApp(services);
    await pressStepButtons('Continue', 'Continue', 'Not now');

    expect(screen.getByLabelText('Notifications, On')).toBeOnTheScreen();
  });
});
