import { Decimal } from 'decimal.js';

/**
 * An exact integer of any size. It is a `number` only while it is a safe integer, where native
 * sums and products are exact and far cheaper than decimal.js's.
 */
export type Integer = number | Decimal;

/**
 * At the library's maximum precision, sums and products are never rounded. Do not call `div` on
 * these values: a repeating quotient would run to 1e9 digits.
 */
const ExactDecimal = Decimal.clone({ precision: 1e9 });

/** Every integer with at most this many digits is below 2^53. */
const MAX_SAFE_DIGIT_COUNT = 15;

export function toDecimal(value: Integer | string): Decimal {
  return typeof value === 'object' ? value : new ExactDecimal(value);
}

export function parseInteger(digits: string): Integer {
  return digits.length <= MAX_SAFE_DIGIT_COUNT ? Number(digits) : toDecimal(digits);
}

export function isZeroInteger(value: Integer): boolean {
  return typeof value === 'number' ? value === 0 : value.isZero();
}

export function negateInteger(value: Integer): Integer {
  return typeof value === 'number' ? -value : value.neg();
}

// A decimal.js method copies its argument, so the operand that is already a Decimal is the receiver.
export function addIntegers(left: Integer, right: Integer): Integer {
  if (typeof left !== 'number') return left.plus(right);
  if (typeof right !== 'number') return right.plus(left);
  const sum = left + right;
  return Number.isSafeInteger(sum) ? sum : toDecimal(left).plus(right);
}

export function multiplyIntegers(left: Integer, right: Integer): Integer {
  // Most denominators are 1.
  if (right === 1) return left;
  if (left === 1) return right;
  if (typeof left !== 'number') return left.times(right);
  if (typeof right !== 'number') return right.times(left);
  const product = left * right;
  return Number.isSafeInteger(product) ? product : toDecimal(left).times(right);
}
