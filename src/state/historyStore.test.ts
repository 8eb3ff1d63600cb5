import { createEntries } from '../../tests/support/entries';
import { HISTORY_KEY } from '../../tests/support/memoryStorage';
import {
  flushPromises,
  getEntryIds,
  saveExpression,
  startStores,
} from '../../tests/support/startStores';
import { createTestServices } from '../../tests/support/testServices';

async function startWithEntries(entryCount) {
  const entries = createEntries(entryCount);
  const services = createTestServices({ entries });
  const stores = await startStores(services);
  return {
    ...stores.history.getState(),
    services,
    stores,
    initialIds: entries.map(({ id }) => id),
  };
}

describe('limit of 1,000 rows', () => {
  it('prunes the oldest row for row 1,001', async () => {
    const { stores, services, initialIds } = await startWithEntries(1000);
    saveExpression(stores, '2+2');
    await flushPromises();

    expect(getEntryIds(await startStores(services))).toEqual([
      expect.any(String),
      ...initialIds.slice(0, 999),
    ]);
  });

  it('keeps a new row that is saved after the clock was set back', async () => {
    const { stores } = await startWithEntries(1000);
    jest.setSystemTime(0);
    saveExpression(stores, '2+2');

    expect(stores.history.getState().entries[0]).toMatchObject({ result: '4', createdAt: 0 });
  });

  it('restores a row at the limit', async () => {
    const { stores, deleteEntry, undoDeletions, initialIds } = await startWithEntries(1000);
    deleteEntry('entry-999');
    undoDeletions();

    expect(getEntryIds(stores)).toEqual(initialIds);
  });

  it('prunes the oldest row when Undo would exceed the limit', async () => {
    const { stores, deleteEntry, undoDeletions, initialIds } = await startWithEntries(1000);
    deleteEntry('entry-5');
    saveExpression(stores, '2+2');
    undoDeletions();

    expect(getEntryIds(stores).slice(1)).toEqual(initialIds.slice(0, 999));
  });
});

describe('Undo', () => {
  it('restores several quick deletes, each to its index', async () => {
    const { services, deleteEntry, undoDeletions, initialIds } = await startWithEntries(6);
    for (const id of ['entry-3', 'entry-0', 'entry-5', 'entry-2']) deleteEntry(id);
    undoDeletions();
    await flushPromises();

    expect(getEntryIds(await startStores(services))).toEqual(initialIds);
  });

  it('restores nothing after 4 s', async () => {
    const { stores, deleteEntry, undoDeletions } = await startWithEntries(2);
    deleteEntry('entry-0');
    await jest.advanceTimersByTimeAsync(4000);
    undoDeletions();

    expect(getEntryIds(stores)).toEqual(['entry-1']);
  });

  it('restarts its timeout on another delete', async () => {
    const { stores, deleteEntry, undoDeletions, initialIds } = await startWithEntries(2);
    for (const id of initialIds) {
      deleteEntry(id);
      await jest.advanceTimersByTimeAsync(3000);
    }
    undoDeletions();

    expect(getEntryIds(stores)).toEqual(initialIds);
  });

  it.each([
    [9999, ['entry-0', 'entry-1']],
    [10_000, ['entry-1']],
  ])('leaves under a screen reader, after %i ms, the rows %j', async (delayMs, expectedIds) => {
    const { stores, services, deleteEntry, undoDeletions } = await startWithEntries(2);
    services.screenReader.isEnabled.mockResolvedValue(true);
    deleteEntry('entry-0');
    await jest.advanceTimersByTimeAsync(delayMs);
    undoDeletions();

    expect(getEntryIds(stores)).toEqual(expectedIds);
  });

  it('is cancelled by Clear all', async () => {
    const { services, deleteEntry, clearEntries, undoDeletions } = await startWithEntries(2);
    deleteEntry('entry-0');
    clearEntries();
    undoDeletions();
    await flushPromises();

    expect(services.storage.getDocument(HISTORY_KEY)).toEqual([]);
  });
});
