import { fireEvent, screen, within } from '@testing-library/react-native';

import { DARK_PALETTE } from '@/theme';

import {
  advanceTime,
  answerDialog,
  clearHistory,
  getHistoryRows,
  getOpenDialogs,
  launchApp,
  pressButton,
  pressControl,
  restartApp,
  selectTab,
  swipeEntry,
  touchKeys,
} from './support/app';
import { FILL_ENTRY, RANGE_ENTRY } from './support/entries';
import { launchAtNotificationPrimer, launchFirstRun, pressStepButtons } from './support/welcome';

describe('acceptance check 1: fresh install', () => {
  it('opens on the language picker', async () => {
    await launchFirstRun();

    expect(screen.getByRole('heading', { name: 'Choose your language' })).toBeOnTheScreen();
  });

  it('shows no ad before a language is chosen', async () => {
    const { ads } = await launchFirstRun({ adMode: 'ok' });
    await advanceTime(5000);

    expect(screen.queryByTestId('ad-banner')).toBeNull();
    expect(ads.showBanner).not.toHaveBeenCalled();
  });
});

describe('acceptance check 2: onboarding prompts', () => {
  it('opens exactly one system dialog on Allow', async () => {
    const services = await launchAtNotificationPrimer();
    await pressStepButtons('Allow');

    expect(getOpenDialogs(services)).toMatchObject([{ kind: 'notifications' }]);
  });

  it('shows the phone primer only after that dialog closes', async () => {
    const services = await launchAtNotificationPrimer();
    await pressStepButtons('Allow');
    await advanceTime(60_000);
    expect(screen.queryByText('Calculator after a call')).toBeNull();

    await answerDialog(services, 'granted');

    expect(screen.getByText('Calculator after a call')).toBeOnTheScreen();
  });
});

describe('acceptance check 3: live preview', () => {
  it('previews 12.5×1.8 as 22.5 before = is pressed', async () => {
    await launchApp();
    await touchKeys('12.5*1.8');

    expect(screen.getByTestId('preview')).toHaveTextContent('22.5');
  });
});

describe.each([
  { checkNumber: 4, tag: 'Fill', keys: '40*1.75=', result: '70' },
  { checkNumber: 5, tag: 'Range', keys: '520/38=', result: '13.6842105263' },
])('acceptance check $checkNumber: $tag row', ({ tag, keys, result }) => {
  it(`gives ${result} for ${keys}`, async () => {
    await launchApp();
    await pressButton(tag);
    await touchKeys(keys);

    expect(screen.getByTestId('result')).toHaveTextContent(result);
  });

  it('lists the tagged row in History after a restart', async () => {
    const services = await launchApp();
    await pressButton(tag);
    await touchKeys(keys);
    await restartApp(services);
    await pressButton('History');

    const row = within(screen.getByTestId('history-entry'));
    expect(row.getByText(tag)).toBeOnTheScreen();
    expect(row.getByText(result)).toBeOnTheScreen();
  });
});

describe('acceptance check 6: reuse a fill', () => {
  it('starts the expression with the last Fill result', async () => {
    await launchApp({ entries: [FILL_ENTRY] });
    await pressButton('Cost');
    await pressButton('Use last fill');

    expect(screen.getByTestId('expression')).toHaveTextContent('70');
  });
});

describe('acceptance check 7: empty filter', () => {
  it('shows the empty state and its button when no row has the tag', async () => {
    await launchApp({ entries: [FILL_ENTRY] });
    await pressButton('History');
    await selectTab('Range');

    expect(screen.getByText('No Range entries yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Go to keypad' })).toBeOnTheScreen();
  });
});

describe('acceptance check 8: restore', () => {
  async function restoreFillRow() {
    await launchApp({ entries: [FILL_ENTRY] });
    await pressButton('History');
    fireEvent.press(screen.getByTestId('history-entry'));
  }

  it("shows the row's expression and mode on Calculator", async () => {
    await restoreFillRow();

    expect(screen.getByTestId('expression')).toHaveTextContent('40×1.75');
    expect(screen.getByTestId('mode-fill')).toBeSelected();
  });

  it('leaves the history count unchanged', async () => {
    await restoreFillRow();
    await pressButton('History');

    expect(getHistoryRows()).toHaveLength(1);
  });
});

describe('acceptance check 9: delete and clear', () => {
  it('returns a swiped row on Undo', async () => {
    await launchApp({ entries: [FILL_ENTRY], url: '/history' });
    await swipeEntry(FILL_ENTRY);
    expect(getHistoryRows()).toHaveLength(0);

    await pressButton('Undo');

    expect(getHistoryRows()).toHaveLength(1);
  });

  it('stays empty after Clear all and a restart', async () => {
    const services = await launchApp({ entries: [RANGE_ENTRY, FILL_ENTRY], url: '/history' });
    await clearHistory();
    await restartApp(services, '/history');

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });
});

describe('acceptance check 10: divide by zero', () => {
  it('shows the error message', async () => {
    await launchApp();
    await touchKeys('5/0=');

    expect(screen.getByText("Can't divide by zero")).toBeOnTheScreen();
  });

  it('adds no row', async () => {
    await launchApp();
    await touchKeys('5/0=');
    await pressButton('History');

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });
});

describe('acceptance check 11: separators and offline', () => {
  it('shows German separators once the language is German', async () => {
    await launchApp();
    await pressButton('Settings');
    await pressButton('Language, English');
    await pressControl('radio', 'Deutsch');
    await pressButton('Zurück');
    await touchKeys('1234567.5+0');

    expect(screen.getByTestId('expression')).toHaveTextContent('1.234.567,5+0');
    expect(screen.getByTestId('preview')).toHaveTextContent('1.234.567,5');
  });

  it('calculates while the only networked service is unreachable', async () => {
    await launchApp({ settings: { language: 'de' }, adMode: 'fail' });
    await touchKeys('1234567.5+0=');

    expect(screen.getByTestId('result')).toHaveTextContent('1.234.567,5');
  });
});

describe('acceptance check 12: theme', () => {
  const darkText = { color: DARK_PALETTE.text };

  it('switches every screen to Dark at once', async () => {
    await launchApp();
    await pressButton('Settings');
    await pressControl('radio', 'Dark');
    expect(screen.getByText('Settings')).toHaveStyle(darkText);

    await pressButton('Back');
    expect(screen.getByText('Tanksum')).toHaveStyle(darkText);

    await pressButton('History');
    expect(screen.getByText('History')).toHaveStyle(darkText);
  });

  it('keeps Dark after a restart', async () => {
    const services = await launchApp({ url: '/settings' });
    await pressControl('radio', 'Dark');
    await restartApp(services);

    expect(screen.getByText('Tanksum')).toHaveStyle(darkText);
  });
});
