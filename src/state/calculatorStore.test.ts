import * as fc from 'fast-check';

import { evaluateExpression } from '@/calc';

import { flushPromises, saveExpression, startStores } from '../../tests/support/startStores';
import { createTestServices } from '../../tests/support/testServices';

it('counts each failed = so that the display shakes each time', async () => {
  const stores = await startStores(createTestServices());
  saveExpression(stores, '40*=');

  expect(stores.calculator.getState().failureCount).toBe(2);
});

it('saves only rows that load again and re-evaluate to their result', async () => {
  const keyArbitrary = fc.constantFrom(
    ...'01234567899.+-*/%==',
    'parenthesis',
    'backspace',
    'clear',
  );

  await fc.assert(
    fc.asyncProperty(fc.array(keyArbitrary, { minLength: 100, maxLength: 200 }), async (keys) => {
      const services = createTestServices();
      const stores = await startStores(services);
      keys.forEach((value) => stores.calculator.getState().pressKey(value));
      await flushPromises();

      const { entries } = (await startStores(services)).history.getState();
      expect(entries).toEqual(stores.history.getState().entries);
      for (const { expression, result } of entries) {
        expect(evaluateExpression(expression)).toEqual({ ok: true, result });
      }
    }),
    { seed: 1759, numRuns: 50 },
  );
});
