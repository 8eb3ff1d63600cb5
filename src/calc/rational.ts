import { Decimal } from 'decimal.js';

import {
  addIntegers,
  type Integer,
  isZeroInteger,
  multiplyIntegers,
  negateInteger,
  parseInteger,
  toDecimal,
} from './integer';

/** The exact value numerator / denominator * 10^exponent. All three are signed integers. */
export interface Rational {
  numerator: Integer;
  denominator: Integer;
  exponent: number;
}

/** The longest result has 15 integer digits and 10 decimals; digit 26 decides its rounding. */
const TruncatedDecimal = Decimal.clone({ precision: 26, rounding: Decimal.ROUND_DOWN });

const powersOfTen = new Map<number, number | Decimal>();

/** `text` is digits with an optional ".". Returns its value times 10^exponent. */
export function createRational(text: string, exponent = 0): Rational {
  const markIndex = text.indexOf('.');
  if (markIndex === -1) return { numerator: parseInteger(text), denominator: 1, exponent };

  const decimals = text.slice(markIndex + 1);
  return {
    numerator: parseInteger(text.slice(0, markIndex) + decimals),
    denominator: 1,
    exponent: exponent - decimals.length,
  };
}

export function negateRational({ numerator, denominator, exponent }: Rational): Rational {
  return { numerator: negateInteger(numerator), denominator, exponent };
}

export function divideByHundred({ numerator, denominator, exponent }: Rational): Rational {
  return { numerator, denominator, exponent: exponent - 2 };
}

export function addRationals(left: Rational, right: Rational): Rational {
  const exponent = left.exponent < right.exponent ? left.exponent : right.exponent;
  return {
    numerator: addIntegers(
      expandNumerator(left, right.denominator, exponent),
      expandNumerator(right, left.denominator, exponent),
    ),
    denominator: multiplyIntegers(left.denominator, right.denominator),
    exponent,
  };
}

/** Adds the quotients last, so that the other terms are never expanded by their denominators. */
export function sumRationals(terms: Rational[]): Rational {
  if (terms.length <= 2) return terms.reduce(addRationals);
  const decimals = terms.filter(({ denominator }) => denominator === 1);
  const quotients = terms.filter(({ denominator }) => denominator !== 1);
  return decimals.concat(quotients).reduce(addRationals);
}

export function multiplyRationals(left: Rational, right: Rational): Rational {
  return {
    numerator: multiplyIntegers(left.numerator, right.numerator),
    denominator: multiplyIntegers(left.denominator, right.denominator),
    exponent: left.exponent + right.exponent,
  };
}

/** Returns null if `divisor` is zero. */
export function divideRationals(dividend: Rational, divisor: Rational): Rational | null {
  if (isZeroInteger(divisor.numerator)) return null;
  return {
    numerator: multiplyIntegers(dividend.numerator, divisor.denominator),
    denominator: multiplyIntegers(dividend.denominator, divisor.numerator),
    exponent: dividend.exponent - divisor.exponent,
  };
}

/** Returns `value` truncated toward zero, with at least 26 significant digits kept. */
export function truncateRational(value: Rational): Decimal {
  const dividend = getScaledNumerator(value);
  return value.denominator === 1 ? dividend : TruncatedDecimal.div(dividend, value.denominator);
}

export function isEqualToDecimal(value: Rational, decimal: Decimal | string): boolean {
  return toDecimal(value.denominator).times(decimal).eq(getScaledNumerator(value));
}

/** Returns numerator * 10^exponent. */
export function getScaledNumerator({ numerator, exponent }: Rational): Decimal {
  const decimal = toDecimal(numerator);
  return exponent === 0 ? decimal : decimal.times(getPowerOfTen(exponent));
}

/** Returns the numerator of `value` at a lower `exponent`, with its denominator times `factor`. */
function expandNumerator(value: Rational, factor: Integer, exponent: number): Integer {
  const shift = value.exponent - exponent;
  const multiplier = shift === 0 ? factor : multiplyIntegers(getPowerOfTen(shift), factor);
  return multiplyIntegers(value.numerator, multiplier);
}

/** Returns an `Integer` when `exponent` is not negative. */
function getPowerOfTen(exponent: number): number | Decimal {
  let power = powersOfTen.get(exponent);
  if (power === undefined) {
    power = exponent < 0 ? toDecimal(`1e${exponent}`) : parseInteger(`1${'0'.repeat(exponent)}`);
    powersOfTen.set(exponent, power);
  }
  return power;
}
