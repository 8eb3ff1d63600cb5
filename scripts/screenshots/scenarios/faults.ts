import { pressKeys } from '../actions';
import type { Scenario } from '../scenario';

const INJECTED_ERROR = 'Injected render failure';

export const FAULT_SCENARIOS: Scenario[] = [
  {
    name: 'fault-history-read',
    url: '/history',
    storageFailure: { method: 'getItem', key: 'tanksum.history' },
  },
  {
    name: 'fault-history-write',
    storageFailure: { method: 'setItem', key: 'tanksum.history' },
    run: (page) => pressKeys(page, '40*1.75='),
  },
  { name: 'fault-history-damaged', storedText: { 'tanksum.history': '{"version":1,"data":[{' } },
  { name: 'fault-settings-read', storageFailure: { method: 'getItem', key: 'tanksum.settings' } },
  {
    name: 'fault-settings-write',
    url: '/settings',
    storageFailure: { method: 'setItem', key: 'tanksum.settings' },
    run: (page) => page.getByRole('switch').first().click(),
  },
  { name: 'fault-settings-damaged', storedText: { 'tanksum.settings': '{"version":1,' } },
  { name: 'fault-not-found', url: '/no-such-screen' },
  {
    name: 'fault-crash',
    expectedError: INJECTED_ERROR,
    async run(page) {
      // History formats dates while it renders, and Calculator does not.
      await page.evaluate((message) => {
        Object.assign(Date.prototype, {
          getMonth() {
            throw new Error(message);
          },
        });
      }, INJECTED_ERROR);
      await page.getByTestId('open-history').click();
    },
  },
];
