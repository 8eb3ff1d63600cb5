import { createStores } from '@/state/stores';

/** Creates the stores and lets them load. Calling it again with the same services is a restart. */
export async function startStores(services) {
  const stores = createStores(services);
  await flushPromises();
  return stores;
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export function getEntryIds(stores) {
  return stores.history.getState().entries.map(({ id }) => id);
}

export function saveExpression(stores, expression) {
  for (const key of `${expression}=`) stores.calculator.getState().pressKey(key);
}
