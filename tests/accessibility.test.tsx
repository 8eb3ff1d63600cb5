import { screen } from '@testing-library/react-native';

import { ru } from '@/i18n/locales/ru';

import {
  advanceTime,
  getHistoryRows,
  launchApp,
  longPressElement,
  performAccessibilityAction,
  pressButton,
  touchKeys,
} from './support/app';
import { FILL_ENTRY } from './support/entries';
import { launchFirstRun, pressStepButtons, STEP_DELAY_MS } from './support/welcome';

async function getFocusedProps({ screenReader }) {
  await advanceTime(STEP_DELAY_MS);
  return screenReader.moveFocus.mock.lastCall[0].props;
}

it.each([
  ['40*1.75=', 'Result: 70'],
  ['5/0=', "Can't divide by zero"],
  ['5*=', 'The expression is incomplete'],
])('announces for %s only "%s"', async (keys, announcement) => {
  const { screenReader } = await launchApp();
  await touchKeys(keys);

  expect(screenReader.announceText.mock.calls).toEqual([[announcement]]);
});

it.each([
  { surface: 'Calculator', url: '/' },
  { surface: 'History', url: '/history' },
  { surface: 'the History menu', url: '/history', button: ru.history.menu },
  { surface: 'Settings', url: '/settings' },
  { surface: 'the ads sheet', url: '/settings', button: new RegExp(ru.ads.name) },
  { surface: 'the privacy policy', url: '/privacy' },
  { surface: 'Welcome', url: '/', onboardingDone: false },
])(
  'gives every control of $surface a Russian name',
  async ({ url, button, onboardingDone = true }) => {
    await launchApp({ url, entries: [FILL_ENTRY], settings: { language: 'ru', onboardingDone } });
    if (button) await pressButton(button);

    for (const control of screen.getAllByRole(/^(button|switch|radio|tab|adjustable)$/)) {
      expect(control).toHaveAccessibleName(/^\d$|^[А-Я]/);
    }
  },
);

describe('actions in place of a long press', () => {
  it('copies the result', async () => {
    const { clipboard } = await launchApp();
    await touchKeys('40*1.75=');
    await performAccessibilityAction(screen.getByLabelText('Result: 70'), 'copy');

    expect(clipboard.writeText).toHaveBeenCalledWith('70');
  });

  it('offers Paste', async () => {
    await launchApp();
    await performAccessibilityAction(screen.getByLabelText('Expression'), 'paste');

    expect(screen.getByRole('button', { name: 'Paste' })).toBeOnTheScreen();
  });
});

describe('focus', () => {
  it('moves to the title of a new welcome step', async () => {
    const services = await launchFirstRun();
    await pressStepButtons('Continue');

    expect(await getFocusedProps(services)).toMatchObject({ children: 'Your choice of ads' });
  });

  it('moves to the title of a sheet, and again when its content changes', async () => {
    const services = await launchApp({ url: '/history', entries: [FILL_ENTRY] });
    await pressButton('More options');
    expect(await getFocusedProps(services)).toMatchObject({ children: 'History' });

    await pressButton('Clear all');

    expect(await getFocusedProps(services)).toMatchObject({ children: 'Clear all history?' });
  });

  it('cannot reach the screen behind a sheet', async () => {
    await launchApp({ url: '/history', entries: [FILL_ENTRY] });
    await longPressElement(getHistoryRows()[0]);

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });
});
