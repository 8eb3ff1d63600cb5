import { Decimal } from 'decimal.js';

/** The exact value numerator / denominator * 10^exponent. All three are signed integers. */
export interface Rational {
  numerator: Decimal;
  denominator: Decimal;
  exponent: number;
}

/**
 * At the library's maximum precision, sums and products are never rounded. Do not call `div` on
 * these values: a repeating quotient would run to 1e9 digits.
 */
const ExactDecimal = Decimal.clone({ precision: 1e9 });

/** The longest result has 15 integer digits and 10 decimals; digit 26 decides its rounding. */
const TruncatedDecimal = Decimal.clone({ precision: 26, rounding: Decimal.ROUND_DOWN });

/** Up to this length, decimal.js takes an integer from a number without parsing any text. */
const MAX_SMALL_INTEGER_DIGITS = 7;

export const ZERO = new ExactDecimal(0);
export const ONE = new ExactDecimal(1);

const powersOfTen = new Map<number, Decimal>();

/** `text` is digits with an optional ".". Returns its value times 10^exponent. */
export function createRational(text: string, exponent = 0): Rational {
  const markIndex = text.indexOf('.');
  const digits = markIndex === -1 ? text : text.slice(0, markIndex) + text.slice(markIndex + 1);
  const decimalPlaces = markIndex === -1 ? 0 : digits.length - markIndex;
  const integer = digits.length <= MAX_SMALL_INTEGER_DIGITS ? Number(digits) : digits;
  return {
    numerator: new ExactDecimal(integer),
    denominator: ONE,
    exponent: exponent - decimalPlaces,
  };
}

export function negateRational({ numerator, denominator, exponent }: Rational): Rational {
  return { numerator: numerator.neg(), denominator, exponent };
}

export function divideByHundred({ numerator, denominator, exponent }: Rational): Rational {
  return { numerator, denominator, exponent: exponent - 2 };
}

export function addOrSubtractRationals(
  left: Rational,
  operator: '+' | '-',
  right: Rational,
): Rational {
  const exponent = left.exponent < right.exponent ? left.exponent : right.exponent;
  const leftTerm = expandNumerator(left, right.denominator, exponent);
  const rightTerm = expandNumerator(right, left.denominator, exponent);
  return {
    numerator: operator === '+' ? leftTerm.plus(rightTerm) : leftTerm.minus(rightTerm),
    denominator: multiplyIntegers(left.denominator, right.denominator),
    exponent,
  };
}

export function multiplyRationals(left: Rational, right: Rational): Rational {
  return {
    numerator: left.numerator.times(right.numerator),
    denominator: multiplyIntegers(left.denominator, right.denominator),
    exponent: left.exponent + right.exponent,
  };
}

/** Returns null if `divisor` is zero. */
export function divideRationals(dividend: Rational, divisor: Rational): Rational | null {
  if (divisor.numerator.isZero()) return null;
  return {
    numerator: multiplyIntegers(dividend.numerator, divisor.denominator),
    denominator: multiplyIntegers(dividend.denominator, divisor.numerator),
    exponent: dividend.exponent - divisor.exponent,
  };
}

/** Returns `value` truncated toward zero, with at least 26 significant digits kept. */
export function truncateRational({ numerator, denominator, exponent }: Rational): Decimal {
  const quotient = denominator === ONE ? numerator : TruncatedDecimal.div(numerator, denominator);
  return shiftDecimal(quotient, exponent);
}

export function isEqualToDecimal(value: Rational, decimal: Decimal | string): boolean {
  return value.denominator.times(decimal).eq(shiftDecimal(value.numerator, value.exponent));
}

/** Returns `decimal` times 10^exponent. */
export function shiftDecimal(decimal: Decimal, exponent: number): Decimal {
  if (exponent === 0) return decimal;
  let power = powersOfTen.get(exponent);
  if (!power) {
    power = new ExactDecimal(`1e${exponent}`);
    powersOfTen.set(exponent, power);
  }
  return decimal.times(power);
}

/** Returns the numerator of `value` at `exponent`, with its denominator multiplied by `factor`. */
function expandNumerator(value: Rational, factor: Decimal, exponent: number): Decimal {
  return multiplyIntegers(shiftDecimal(value.numerator, value.exponent - exponent), factor);
}

/** Most denominators are the `ONE` instance, so comparing identity skips most multiplications. */
function multiplyIntegers(left: Decimal, right: Decimal): Decimal {
  if (right === ONE) return left;
  return left === ONE ? right : left.times(right);
}
