import * as fc from 'fast-check';

import { addIntegers, multiplyIntegers, parseInteger } from './integer';
import { PROPERTY_OPTIONS } from '../../tests/support/arbitraries';

const safeInteger = fc.oneof(
  fc.maxSafeInteger(),
  // The product of two of these is beside 2^53.
  fc.integer({ min: 94_906_200, max: 94_906_300 }),
);

describe('integers beside the limit of native numbers', () => {
  it('adds exactly', () => {
    fc.assert(
      fc.property(safeInteger, safeInteger, (left, right) => {
        expect(BigInt(addIntegers(left, right).toFixed())).toBe(BigInt(left) + BigInt(right));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('multiplies exactly', () => {
    fc.assert(
      fc.property(safeInteger, safeInteger, (left, right) => {
        expect(BigInt(multiplyIntegers(left, right).toFixed())).toBe(BigInt(left) * BigInt(right));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('parses an integer that no native number holds', () => {
    expect(parseInteger('9007199254740993').toFixed()).toBe('9007199254740993');
  });
});
