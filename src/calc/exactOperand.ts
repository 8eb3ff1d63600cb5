import { toDecimal } from './integer';
import { computeExactValue } from './parser';
import { getScaledNumerator, isEqualToDecimal, type Rational } from './rational';
import { roundRational } from './rounding';

/** Includes the brackets. A longer fraction would leave too little of the expression to type in. */
const MAX_FRACTION_LENGTH = 60;

/**
 * Returns the operand that carries a saved result into another expression: `entry.result` if it
 * is exact, else a reduced fraction. Falls back to `entry.result` if the fraction is too long or
 * `entry.expression` does not reproduce that result.
 */
export function getExactOperand(entry: { expression: string; result: string }): string {
  const evaluation = computeExactValue(entry.expression);
  if (!evaluation.ok || roundRational(evaluation.value) !== entry.result) return entry.result;
  if (isEqualToDecimal(evaluation.value, entry.result)) return entry.result;
  return formatReducedFraction(evaluation.value) ?? entry.result;
}

/**
 * Returns null if the fraction exceeds MAX_FRACTION_LENGTH. The convergents of a continued fraction
 * are in lowest terms, only grow, and end at the value itself. Unlike a greatest common divisor,
 * they allow an early exit on a value with thousands of digits.
 */
function formatReducedFraction(value: Rational): string | null {
  let dividend = getScaledNumerator(value).abs();
  let divisor = toDecimal(value.denominator).abs();
  let previous = { numerator: toDecimal(0), denominator: toDecimal(1) };
  let current = { numerator: toDecimal(1), denominator: toDecimal(0) };
  let fraction = '';

  while (!divisor.isZero()) {
    const quotient = dividend.divToInt(divisor);
    const next = {
      numerator: quotient.times(current.numerator).plus(previous.numerator),
      denominator: quotient.times(current.denominator).plus(previous.denominator),
    };
    fraction = `[${next.numerator.toFixed()}/${next.denominator.toFixed()}]`;
    if (fraction.length > MAX_FRACTION_LENGTH) return null;

    [previous, current] = [current, next];
    [dividend, divisor] = [divisor, dividend.minus(quotient.times(divisor))];
  }
  const isNegative = toDecimal(value.numerator).isNeg() !== toDecimal(value.denominator).isNeg();
  return isNegative ? `-${fraction}` : fraction;
}
