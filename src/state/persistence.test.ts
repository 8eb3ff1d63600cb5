import storageFixture from '../../tests/fixtures/storage-v1.json';
import { FILL_ENTRY, RANGE_ENTRY } from '../../tests/support/entries';
import { HISTORY_KEY, SETTINGS_KEY } from '../../tests/support/memoryStorage';
import {
  flushPromises,
  getEntryIds,
  saveExpression,
  startStores,
} from '../../tests/support/startStores';
import { createTestServices } from '../../tests/support/testServices';

const RECOVERY_KEY = `${HISTORY_KEY}.recovery.1`;
const TRUNCATED_TEXT = '{"version":1,"data":[{"id":"a';

let services;
let storage;

beforeEach(() => {
  services = createTestServices({ entries: [FILL_ENTRY] });
  storage = services.storage;
});

function getStoredResults() {
  return storage.getDocument(HISTORY_KEY).map(({ result }) => result);
}

it('opens the version 1 fixture whole', async () => {
  for (const [key, value] of Object.entries(storageFixture))
    storage.items.set(key, JSON.stringify(value));
  const stores = await startStores(services);

  expect(stores.settings.getState().settings).toEqual(storageFixture[SETTINGS_KEY].data);
  expect(stores.history.getState().entries).toEqual(storageFixture[HISTORY_KEY].data);
  expect(stores.storageFaults.getState().faults).toEqual([]);
});

it('stores 200 rapid saves in order, although earlier writes are slower', async () => {
  const stores = await startStores(services);
  let writeDelayMs = 50;
  storage.setItem = async (key, value) => {
    writeDelayMs = Math.max(1, writeDelayMs - 10);
    await new Promise((resolve) => setTimeout(resolve, writeDelayMs));
    storage.items.set(key, value);
  };
  const results = Array.from({ length: 200 }, (_, index) => `${index + 1}`);
  for (const result of results) saveExpression(stores, `${result}*1`);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getStoredResults().reverse()).toEqual([FILL_ENTRY.result, ...results]);
});

describe('damaged history', () => {
  it.each([
    ['truncated JSON', TRUNCATED_TEXT],
    ['an unknown format version', JSON.stringify({ version: 2, data: [FILL_ENTRY] })],
    ['data that is not a list', JSON.stringify({ version: 1, data: FILL_ENTRY })],
    ['an invalid row', JSON.stringify({ version: 1, data: [FILL_ENTRY, { id: 7 }] })],
  ])('copies %s to a recovery key', async (_, text) => {
    storage.items.set(HISTORY_KEY, text);
    saveExpression(await startStores(services), '2+2');
    await flushPromises();

    expect(storage.items.get(RECOVERY_KEY)).toBe(text);
  });

  it.each([
    null,
    { ...FILL_ENTRY, id: 'x', tag: 'Toll' },
    { ...FILL_ENTRY, id: 'x', result: 'NaN' },
    { ...FILL_ENTRY, id: 'x', createdAt: 1e99 },
    RANGE_ENTRY,
  ])('keeps the valid rows around %j', async (invalidRow) => {
    storage.setDocument(HISTORY_KEY, [RANGE_ENTRY, invalidRow, FILL_ENTRY]);

    expect(getEntryIds(await startStores(services))).toEqual([RANGE_ENTRY.id, FILL_ENTRY.id]);
  });

  it('is not overwritten while the recovery copy cannot be written', async () => {
    storage.items.set(HISTORY_KEY, TRUNCATED_TEXT);
    storage.failingWrites.add(RECOVERY_KEY);
    saveExpression(await startStores(services), '2+2');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(storage.items.get(HISTORY_KEY)).toBe(TRUNCATED_TEXT);
  });

  it('does not replace an earlier recovery copy', async () => {
    storage.items.set(RECOVERY_KEY, 'earlier copy');
    storage.items.set(HISTORY_KEY, TRUNCATED_TEXT);
    await startStores(services);

    expect([...storage.items.values()]).toEqual(
      expect.arrayContaining(['earlier copy', TRUNCATED_TEXT]),
    );
  });

  it('loses its recovery copy on Clear all, even with no row to clear', async () => {
    storage.items.set(HISTORY_KEY, TRUNCATED_TEXT);
    await startStores(services);
    (await startStores(services)).history.getState().clearEntries();
    await flushPromises();

    expect(storage.items.has(RECOVERY_KEY)).toBe(false);
  });
});

it('gives an invalid setting its default and keeps the others', async () => {
  storage.setDocument(SETTINGS_KEY, { ...storageFixture[SETTINGS_KEY].data, theme: 'sepia' });
  const stores = await startStores(services);

  expect(stores.settings.getState().settings).toEqual({
    ...storageFixture[SETTINGS_KEY].data,
    theme: 'system',
  });
});

describe('a failed read', () => {
  async function retryRead(stores) {
    storage.failingReads.clear();
    await stores.storageFaults.getState().faults[0].retry();
    await flushPromises();
  }

  it('never leads to an overwrite', async () => {
    storage.failingReads.add(HISTORY_KEY).add(SETTINGS_KEY);
    const itemsBefore = new Map(storage.items);
    const stores = await startStores(services);
    saveExpression(stores, '2+2');
    stores.history.getState().clearEntries();
    stores.settings.getState().updateSettings({ theme: 'dark' });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(storage.items).toEqual(itemsBefore);
  });

  it('puts the rows saved meanwhile before the stored ones on Retry', async () => {
    storage.failingReads.add(HISTORY_KEY);
    const stores = await startStores(services);
    saveExpression(stores, '2+2');
    await retryRead(stores);

    expect(getStoredResults()).toEqual(['4', '70']);
  });

  it('applies the settings changed meanwhile over the stored ones on Retry', async () => {
    storage.failingReads.add(SETTINGS_KEY);
    const stores = await startStores(services);
    stores.settings.getState().updateSettings({ theme: 'dark' });
    await retryRead(stores);

    expect(storage.getDocument(SETTINGS_KEY)).toMatchObject({
      theme: 'dark',
      onboardingDone: true,
    });
  });
});

describe('a failed write', () => {
  it('keeps the rows in memory', async () => {
    const stores = await startStores(services);
    storage.failingWrites.add(HISTORY_KEY);
    saveExpression(stores, '2+2');
    await flushPromises();

    expect(getEntryIds(stores)).toHaveLength(2);
  });

  it('is retried without any action by the user', async () => {
    const stores = await startStores(services);
    storage.failingWrites.add(HISTORY_KEY);
    saveExpression(stores, '2+2');
    await flushPromises();
    storage.failingWrites.clear();
    await jest.advanceTimersByTimeAsync(5000);

    expect(getStoredResults()).toEqual(['4', '70']);
  });
});
