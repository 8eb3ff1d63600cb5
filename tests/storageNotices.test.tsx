import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getHistoryRows,
  launchApp,
  pressButton,
  renderApp,
  restartApp,
  touchKeys,
} from './support/app';
import { FILL_ENTRY } from './support/entries';
import { HISTORY_KEY, SETTINGS_KEY } from './support/memoryStorage';
import { createTestServices } from './support/testServices';

async function launchWithFailingRead(key, url) {
  const services = createTestServices({ entries: [FILL_ENTRY] });
  services.storage.failingReads.add(key);
  await renderApp(services, url);
  return services;
}

it.each([HISTORY_KEY, SETTINGS_KEY])('calculates while %s cannot be read', async (key) => {
  await launchWithFailingRead(key);
  await touchKeys('2+2=');

  expect(screen.getByTestId('result')).toHaveTextContent('4');
});

it('shows the failure, not an empty state, for history that cannot be read', async () => {
  await launchWithFailingRead(HISTORY_KEY, '/history');

  expect(screen.getByText("History couldn't be loaded")).toBeOnTheScreen();
  expect(screen.queryByText('No entries yet')).toBeNull();
});

it('lists the rows once Retry succeeds', async () => {
  const { storage } = await launchWithFailingRead(HISTORY_KEY, '/history');
  storage.failingReads.clear();
  await pressButton('Retry');

  expect(getHistoryRows()).toHaveLength(1);
});

it('reports a failed write until a retry succeeds', async () => {
  const { storage } = await launchApp();
  storage.failingWrites.add(HISTORY_KEY);
  await touchKeys('2+2=');
  expect(screen.getByText("History couldn't be saved")).toBeOnTheScreen();

  storage.failingWrites.clear();
  await pressButton('Retry');

  expect(screen.queryByText("History couldn't be saved")).toBeNull();
});

it('does not call a result saved when its write failed', async () => {
  const { storage } = await launchApp();
  storage.failingWrites.add(HISTORY_KEY);
  await touchKeys('2+2=');

  expect(screen.queryByText('Saved as Plain')).toBeNull();
});

it('does not cover the Calculator again for a failure that was closed', async () => {
  const { storage } = await launchApp();
  storage.failingWrites.add(HISTORY_KEY);
  await touchKeys('2+2=');
  await pressButton('Close');
  await advanceTime(20_000);

  expect(screen.queryByText("History couldn't be saved")).toBeNull();
});

it.each([
  [HISTORY_KEY, "Some history couldn't be read"],
  [SETTINGS_KEY, "Some settings couldn't be read"],
])('reports damage to %s once', async (key, title) => {
  const services = createTestServices();
  services.storage.items.set(key, '{"version":1,');
  await renderApp(services);
  expect(screen.getByText(title)).toBeOnTheScreen();

  await restartApp(services);

  expect(screen.queryByText(title)).toBeNull();
});
