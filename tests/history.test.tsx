import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  advanceTime,
  clearHistory,
  getHistoryRows,
  launchApp,
  longPressElement,
  performAccessibilityAction,
  pressButton,
  restartApp,
  selectTab,
  swipeEntry,
  touchKeys,
} from './support/app';
import { COST_ENTRY, createEntries, FILL_ENTRY, RANGE_ENTRY } from './support/entries';

function launchHistory(entries = [COST_ENTRY, RANGE_ENTRY, FILL_ENTRY], options = {}) {
  return launchApp({ entries, url: '/history', ...options });
}

function getRowTags() {
  return getHistoryRows().map((row) => row.props.accessibilityLabel.split(',')[0]);
}

describe('list', () => {
  it.each([
    ['All', ['Cost', 'Range', 'Fill']],
    ['Fill', ['Fill']],
    ['Range', ['Range']],
    ['Cost', ['Cost']],
  ])('lists on the tab %s the rows %j', async (tab, expectedTags) => {
    await launchHistory();
    await selectTab(tab);

    expect(getRowTags()).toEqual(expectedTags);
  });

  it('groups rows under Today, Yesterday and dates', async () => {
    jest.setSystemTime(FILL_ENTRY.createdAt);
    const daysAgo = [0, 0, 1, 4];
    await launchHistory(
      daysAgo.map((dayCount, index) => ({
        ...FILL_ENTRY,
        id: `${index}`,
        createdAt: Date.now() - dayCount * 86_400_000,
      })),
    );

    const headings = within(screen.getByTestId('history-list')).getAllByRole('heading');
    expect(headings.map(({ props }) => props.children)).toEqual([
      'Today',
      'Yesterday',
      'Thu, Jan 1',
    ]);
  });

  it('marks a Cost row that came from a fill, also after that fill is deleted', async () => {
    await launchHistory();
    await swipeEntry(FILL_ENTRY);

    expect(screen.getByLabelText('Cost, 70 ÷ 4 = 17.5, 6:42 PM · from a fill')).toBeOnTheScreen();
  });

  it('returns to Calculator from an empty tab', async () => {
    await launchHistory([]);
    await pressButton('Go to keypad');

    expect(screen.getByTestId('keypad')).toBeOnTheScreen();
  });

  it('mounts at most 30 of 1,000 rows', async () => {
    const rowHeight = 88;
    await launchHistory(createEntries(1000));
    const list = screen.getByTestId('history-list');
    fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
    fireEvent(list, 'contentSizeChange', 390, 1000 * rowHeight);
    getHistoryRows().forEach((row, index) =>
      fireEvent(row, 'layout', {
        nativeEvent: { layout: { x: 0, y: index * rowHeight, width: 390, height: rowHeight } },
      }),
    );
    for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) await advanceTime(100);

    expect(getHistoryRows().length).toBeGreaterThan(700 / rowHeight);
    expect(getHistoryRows().length).toBeLessThanOrEqual(30);
  });

  it('re-renders no unchanged row on a delete', async () => {
    const entries = createEntries(1000);
    await launchHistory(entries);
    // A host element gets a new props object each time that its component renders.
    const [firstRowProps, , ...laterRowProps] = getHistoryRows().map((row) => row.props);
    await swipeEntry(entries[1]);

    const propsAfter = getHistoryRows().map((row) => row.props);
    expect(
      [firstRowProps, ...laterRowProps].filter((props) => !propsAfter.includes(props)),
    ).toHaveLength(0);
  });
});

describe('swipe and Undo', () => {
  it.each([-40, 200])('keeps a row that is dragged by %i', async (translationX) => {
    await launchHistory();
    await swipeEntry(RANGE_ENTRY, translationX);

    expect(getHistoryRows()).toHaveLength(3);
  });

  it('deletes on a swipe to the right in Arabic', async () => {
    await launchHistory([FILL_ENTRY], { settings: { language: 'ar' } });
    await swipeEntry(FILL_ENTRY, 200);

    expect(getHistoryRows()).toHaveLength(0);
  });

  it('counts the rows that Undo would restore', async () => {
    await launchHistory();
    await swipeEntry(RANGE_ENTRY);
    await swipeEntry(COST_ENTRY);

    expect(screen.getByText('Entries deleted: 2')).toBeOnTheScreen();
  });

  it('withdraws Undo after 4 s', async () => {
    await launchHistory();
    await swipeEntry(RANGE_ENTRY);
    await advanceTime(3999);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    await advanceTime(1);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('keeps a deletion when the screen is left with Undo pending', async () => {
    const services = await launchHistory();
    await swipeEntry(RANGE_ENTRY);
    await pressButton('Back');
    await restartApp(services, '/history');

    expect(getRowTags()).toEqual(['Cost', 'Fill']);
  });

  it('still offers Undo on a return within the timeout', async () => {
    await launchHistory();
    await swipeEntry(RANGE_ENTRY);
    await pressButton('Back');
    await pressButton('History');
    await pressButton('Undo');

    expect(getRowTags()).toEqual(['Cost', 'Range', 'Fill']);
  });
});

describe('Clear all', () => {
  it('keeps every row when the confirmation is cancelled', async () => {
    await launchHistory();
    await pressButton('More options');
    await pressButton('Clear all');
    await pressButton('Cancel');

    expect(getHistoryRows()).toHaveLength(3);
  });

  it('is not confirmed by the second half of a double tap', async () => {
    await launchHistory();
    await pressButton('More options');
    await pressButton('Clear all');
    await pressButton('Clear all');

    expect(screen.getByText('Clear all history?')).toBeOnTheScreen();
  });

  it('covers every tag, whichever tab is selected', async () => {
    await launchHistory();
    await selectTab('Fill');
    await clearHistory();
    await selectTab('All');

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  it('is disabled when there is nothing to clear', async () => {
    await launchHistory([]);
    await pressButton('More options');

    expect(screen.getByRole('button', { name: 'Clear all' })).toBeDisabled();
  });
});

describe('row actions', () => {
  async function chooseRowAction(rowIndex, name) {
    await longPressElement(getHistoryRows()[rowIndex]);
    await pressButton(name);
  }

  it('adds two past results with Use result', async () => {
    await launchHistory();
    await chooseRowAction(2, 'Use result');
    await touchKeys('+');
    await pressButton('History');
    await chooseRowAction(0, 'Use result');

    expect(screen.getByTestId('expression')).toHaveTextContent('70+17.5');
  });

  it('uses a rounded result at its exact value', async () => {
    await launchHistory();
    await chooseRowAction(1, 'Use result');
    await touchKeys('*38=');

    expect(screen.getByTestId('result')).toHaveTextContent('520');
  });

  it('copies the result', async () => {
    const { clipboard } = await launchHistory();
    await chooseRowAction(0, 'Copy');

    expect(clipboard.writeText).toHaveBeenCalledWith('17.5');
  });

  it('deletes the row', async () => {
    await launchHistory();
    await chooseRowAction(0, 'Delete');

    expect(getRowTags()).toEqual(['Range', 'Fill']);
  });

  it('are the accessibility actions of the row', async () => {
    await launchHistory();

    const labels = getHistoryRows()[0].props.accessibilityActions.map(({ label }) => label);
    expect(labels).toEqual(['Use result', 'Copy', 'Delete']);
  });

  it('lets a screen reader delete without a swipe', async () => {
    await launchHistory();
    await performAccessibilityAction(getHistoryRows()[1], 'delete');

    expect(getRowTags()).toEqual(['Cost', 'Fill']);
  });
});
