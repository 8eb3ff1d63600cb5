import { Decimal } from 'decimal.js';

import { ExactDecimal, type Rational } from './rational';

/** Magnitudes above 1e100 overflow, and magnitudes below 1e-100 are 0. */
export const MAX_EXPONENT = 100;

const DECIMAL_PLACES = 10;
const MIN_SCIENTIFIC_EXPONENT = 15;
const MAX_MAGNITUDE = new ExactDecimal(`1e${MAX_EXPONENT}`);
const TruncatedDecimal = Decimal.clone({ precision: 26, rounding: Decimal.ROUND_DOWN });

export function isOverflow({ numerator, denominator }: Rational): boolean {
  return numerator.abs().gt(denominator.times(MAX_MAGNITUDE));
}

/** Returns the canonical text of `value`, rounded half-even to 10 decimal places. */
export function roundRational({ numerator, denominator }: Rational): string {
  const quotient = TruncatedDecimal.div(numerator, denominator);
  if (quotient.isZero() || quotient.e < -MAX_EXPONENT) return '0';
  const isExact = denominator.times(quotient).eq(numerator);
  const mode = isExact ? Decimal.ROUND_HALF_EVEN : Decimal.ROUND_HALF_UP;
  const rounded = quotient.toDecimalPlaces(DECIMAL_PLACES, mode);
  if (!rounded.isZero() && rounded.e < MIN_SCIENTIFIC_EXPONENT) return rounded.toFixed();
  return quotient
    .toSignificantDigits(DECIMAL_PLACES + 1, mode)
    .toExponential()
    .replace('+', '');
}
