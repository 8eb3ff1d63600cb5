import { Decimal } from 'decimal.js';

/**
 * At the library's maximum precision, sums and products are never rounded. Do not call `div` on
 * these values: a repeating quotient would run to 1e9 digits.
 */
export const ExactDecimal = Decimal.clone({ precision: 1e9 });

export const ZERO = new ExactDecimal(0);
export const ONE = new ExactDecimal(1);

/** An exact value. The denominator is positive; the parts need not be integers or coprime. */
export interface Rational {
  numerator: Decimal;
  denominator: Decimal;
}

export function createRational(numerator: Decimal): Rational {
  return { numerator, denominator: ONE };
}

export function negateRational({ numerator, denominator }: Rational): Rational {
  return { numerator: numerator.neg(), denominator };
}

export function addRationals(left: Rational, right: Rational): Rational {
  return {
    numerator: multiplyDecimals(left.numerator, right.denominator).plus(
      multiplyDecimals(right.numerator, left.denominator),
    ),
    denominator: multiplyDecimals(left.denominator, right.denominator),
  };
}

export function multiplyRationals(left: Rational, right: Rational): Rational {
  return {
    numerator: multiplyDecimals(left.numerator, right.numerator),
    denominator: multiplyDecimals(left.denominator, right.denominator),
  };
}

/** `value` must not be zero. */
export function invertRational({ numerator, denominator }: Rational): Rational {
  return numerator.isNeg()
    ? { numerator: denominator.neg(), denominator: numerator.neg() }
    : { numerator: denominator, denominator: numerator };
}

/** Most denominators are the `ONE` instance, so comparing identity skips most multiplications. */
function multiplyDecimals(left: Decimal, right: Decimal): Decimal {
  if (left === ONE) return right;
  return right === ONE ? left : left.times(right);
}
