import * as fc from 'fast-check';

import { evaluateExpression } from './evaluator';
import {
  cancellationArbitrary,
  fixedTieArbitrary,
  PROPERTY_OPTIONS,
  scientificTieArbitrary,
  sumArbitrary,
  thresholdArbitrary,
} from '../../tests/support/arbitraries';
import { evaluateWithOracle, serializeSum } from '../../tests/support/oracle';

it.each([
  ['random expressions', sumArbitrary],
  ['cancellations', cancellationArbitrary],
  ['ties reached through a division', fixedTieArbitrary],
  ['mantissa ties reached through a division', scientificTieArbitrary],
  ['values beside 1e15, 1e100, 5e-11 and 1e-100', thresholdArbitrary],
])('agrees with the BigInt oracle on %s', (_, arbitrary) => {
  fc.assert(
    fc.property(arbitrary, (sum) => {
      const expression = serializeSum(sum);

      expect([expression, evaluateExpression(expression)]).toEqual([
        expression,
        evaluateWithOracle(sum),
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('never throws on arbitrary text', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'019.e+-*/%()[]') }),
  );

  fc.assert(
    fc.property(text, (expression) => {
      expect(() => evaluateExpression(expression)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});
