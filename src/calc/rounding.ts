import { Decimal } from 'decimal.js';

import { isEqualToDecimal, type Rational, truncateRational } from './rational';

/** Magnitudes above 1e100 overflow, and magnitudes below 1e-100 are 0. */
export const MAX_EXPONENT = 100;

const DECIMAL_PLACES = 10;
const MANTISSA_DIGITS = DECIMAL_PLACES + 1;
const MIN_SCIENTIFIC_EXPONENT = 15;

/**
 * Returns the canonical text of `value`, rounded half-even to 10 decimal places, or null if it
 * overflows. The text is scientific from 1e15, and for a nonzero value that would round to 0.
 */
export function roundRational(value: Rational): string | null {
  // A Decimal's `e` is the base-10 exponent of its first digit.
  const truncated = truncateRational(value);
  if (truncated.isZero() || truncated.e < -MAX_EXPONENT) return '0';
  if (truncated.e >= MAX_EXPONENT && !isMaxMagnitude(value)) return null;

  const roundingMode = selectRoundingMode(value, truncated);
  const rounded = truncated.toDecimalPlaces(DECIMAL_PLACES, roundingMode);
  if (!rounded.isZero() && rounded.e < MIN_SCIENTIFIC_EXPONENT) return rounded.toFixed();
  return truncated
    .toSignificantDigits(MANTISSA_DIGITS, roundingMode)
    .toExponential()
    .replace('+', '');
}

function isMaxMagnitude(value: Rational): boolean {
  return (
    isEqualToDecimal(value, `1e${MAX_EXPONENT}`) || isEqualToDecimal(value, `-1e${MAX_EXPONENT}`)
  );
}

/**
 * Truncation changes the rounded result in one case only: a value just above a tie is truncated to
 * that tie. Such a value rounds up. A tie has exactly one digit more than the result keeps.
 */
function selectRoundingMode(value: Rational, truncated: Decimal): Decimal.Rounding {
  const mayBeTie =
    truncated.decimalPlaces() === DECIMAL_PLACES + 1 ||
    truncated.precision() === MANTISSA_DIGITS + 1;
  return mayBeTie && !isEqualToDecimal(value, truncated)
    ? Decimal.ROUND_HALF_UP
    : Decimal.ROUND_HALF_EVEN;
}
