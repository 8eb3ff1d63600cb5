import { HISTORY_FILTERS } from '@/domain/history';

import { longPress, pressButton, startDrag } from '../actions';
import { LONGEST_EXPRESSION, LONGEST_RESULT_EXPRESSION, storeHistory } from '../sampleData';
import type { Scenario } from '../scenario';

const url = '/history';

export const HISTORY_SCENARIOS: Scenario[] = [
  { name: 'history-all', url },
  {
    name: 'history-long-rows',
    url,
    storedText: storeHistory([
      ['Plain', LONGEST_EXPRESSION, 0, '09:30'],
      ['Cost', LONGEST_RESULT_EXPRESSION, 0, '09:20', 'deleted-fill'],
      ['Range', '[260/19]*55', 0, '09:10'],
      ['Fill', '1/3000000000000', 0, '09:00'],
    ]),
  },
  {
    name: 'history-swipe-and-undo',
    url,
    async run(page) {
      const rows = page.getByTestId('history-entry');
      const direction = await rows.first().evaluate((row) => getComputedStyle(row).direction);
      const distanceX = direction === 'rtl' ? 120 : -120;
      await startDrag(rows.nth(2), distanceX);
      await page.mouse.up();
      await startDrag(rows.nth(1), distanceX);
    },
  },
  {
    name: 'history-entry-actions',
    url,
    run: (page) => longPress(page.getByTestId('history-entry').first()),
  },
  { name: 'history-menu', url, run: (page, { history }) => pressButton(page, history.menu) },
  {
    name: 'history-clear-all',
    url,
    async run(page, { history }) {
      await pressButton(page, history.menu);
      await pressButton(page, history.clearAll);
    },
  },
  ...HISTORY_FILTERS.map((filter, index): Scenario => ({
    name: `history-empty-${filter.toLowerCase()}`,
    url,
    storedText: storeHistory([]),
    run: (page) => page.getByRole('tab').nth(index).click(),
  })),
];
