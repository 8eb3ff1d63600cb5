import * as fc from 'fast-check';

import { MAX_EXPRESSION_LENGTH } from '@/domain/calculator';

import { type Factor, serializeSum, type Sum, type Term } from './oracle';

export const PROPERTY_OPTIONS = { seed: 1759, numRuns: 500 };

function createDigitsArbitrary(minLength: number, maxLength: number): fc.Arbitrary<string> {
  return fc.string({ unit: fc.constantFrom(...'0123456789'), minLength, maxLength, size: 'max' });
}

function createFactor(primary: string | Sum, isNegated = false): Factor {
  return { isNegated, primary, percentCount: 0 };
}

function createTerm(primary: string | Sum): Term {
  return { first: createFactor(primary), rest: [] };
}

function fitsLengthLimit(sum: Sum): boolean {
  return serializeSum(sum).length <= MAX_EXPRESSION_LENGTH;
}

const shortDigits = createDigitsArbitrary(1, 4);
const additiveOperator = fc.constantFrom('+', '-');

const literal = fc.oneof(
  shortDigits,
  createDigitsArbitrary(5, 20),
  fc.tuple(shortDigits, createDigitsArbitrary(0, 12)).map((parts) => parts.join('.')),
  shortDigits.map((digits) => `.${digits}`),
  fc.tuple(shortDigits, fc.integer({ min: -100, max: 100 })).map((parts) => `1.${parts.join('e')}`),
  fc.tuple(shortDigits, shortDigits).map((parts) => `[${parts.join('/')}]`),
);

function createSumArbitrary(
  primary: fc.Arbitrary<string | Sum>,
  maxLength: number,
): fc.Arbitrary<Sum> {
  const factor = fc.record({
    isNegated: fc.constantFrom(false, false, false, true),
    primary,
    percentCount: fc.constantFrom(0, 0, 0, 1, 1, 2),
  });
  const term = fc.record({
    first: factor,
    rest: fc.array(fc.tuple(fc.constantFrom('*', '/'), factor), { maxLength }),
  });
  return fc.record({
    first: term,
    rest: fc.array(fc.tuple(additiveOperator, term), { maxLength }),
  });
}

const flatSum = createSumArbitrary(literal, 1);

/** Builds ±target / divisor * divisor ± offset, where the offset is 0 or a power of ten. */
function createNearbyArbitrary(target: fc.Arbitrary<string>): fc.Arbitrary<Sum> {
  const divisor = fc.integer({ min: 3, max: 999_999_999 }).map(String);
  const offset = fc.oneof(
    fc.constant('0'),
    fc.integer({ min: -100, max: -9 }).map((exponent) => `1e${exponent}`),
  );
  return fc
    .record({ target, divisor, offset, operator: additiveOperator, isNegated: fc.boolean() })
    .map((parts) => ({
      first: {
        first: createFactor(parts.target, parts.isNegated),
        rest: [
          ['/', createFactor(parts.divisor)],
          ['*', createFactor(parts.divisor)],
        ],
      },
      rest: [[parts.operator, createTerm(parts.offset)]],
    }));
}

export const sumArbitrary = createSumArbitrary(
  fc.oneof({ arbitrary: literal, weight: 5 }, { arbitrary: flatSum, weight: 1 }),
  2,
).filter(fitsLengthLimit);

/** (a) + b - (a), where a can be far larger than b. */
export const cancellationArbitrary = fc
  .tuple(flatSum, literal)
  .map(([cancelled, remainder]): Sum => ({
    first: createTerm(cancelled),
    rest: [
      ['+', createTerm(remainder)],
      ['-', createTerm(cancelled)],
    ],
  }))
  .filter(fitsLengthLimit);

export const fixedTieArbitrary = createNearbyArbitrary(
  fc
    .tuple(createDigitsArbitrary(1, 15), createDigitsArbitrary(10, 10))
    .map((parts) => `${parts.join('.')}5`),
);

export const scientificTieArbitrary = createNearbyArbitrary(
  fc
    .tuple(
      fc.integer({ min: 1, max: 9 }),
      createDigitsArbitrary(10, 10),
      fc.integer({ min: -100, max: 100 }),
    )
    .map(([digit, decimals, exponent]) => `${digit}.${decimals}5e${exponent}`),
);

export const thresholdArbitrary = createNearbyArbitrary(
  fc.constantFrom(
    '1e15',
    '999999999999999.99999999995',
    '1e100',
    '9.99999999995e99',
    '5e-11',
    '1e-100',
    '0.99999999999999e-100',
  ),
);
