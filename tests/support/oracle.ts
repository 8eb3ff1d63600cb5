// A reference for the engine that shares no code or method with it: BigInt fractions, computed
// from a syntax tree and not from text.

export interface Factor {
  isNegated: boolean;
  /** A literal's text, or a parenthesized sum. */
  primary: string | Sum;
  percentCount: number;
}

export interface Term {
  first: Factor;
  rest: ['*' | '/', Factor][];
}

export interface Sum {
  first: Term;
  rest: ['+' | '-', Term][];
}

type Fraction = [numerator: bigint, denominator: bigint];
type Evaluation = { ok: true; result: string } | { ok: false; error: 'divByZero' | 'overflow' };

class DivisionByZeroError extends Error {}

export function serializeSum({ first, rest }: Sum): string {
  return (
    serializeTerm(first) + rest.map(([operator, term]) => operator + serializeTerm(term)).join('')
  );
}

function serializeTerm({ first, rest }: Term): string {
  return (
    serializeFactor(first) +
    rest.map(([operator, factor]) => operator + serializeFactor(factor)).join('')
  );
}

function serializeFactor({ isNegated, primary, percentCount }: Factor): string {
  const text = typeof primary === 'string' ? primary : `(${serializeSum(primary)})`;
  return (isNegated ? '-' : '') + text + '%'.repeat(percentCount);
}

export function evaluateWithOracle(sum: Sum): Evaluation {
  try {
    return roundFraction(computeSum(sum));
  } catch (error) {
    if (error instanceof DivisionByZeroError) return { ok: false, error: 'divByZero' };
    throw error;
  }
}

function computeSum({ first, rest }: Sum): Fraction {
  return rest.reduce((total, [operator, term]) => {
    const isPercentage = term.rest.length === 0 && term.first.percentCount > 0;
    const [numerator, denominator] = multiplyFractions(
      computeTerm(term),
      isPercentage ? total : [1n, 1n],
    );
    const change = operator === '+' ? numerator : -numerator;
    return [total[0] * denominator + change * total[1], total[1] * denominator];
  }, computeTerm(first));
}

function computeTerm({ first, rest }: Term): Fraction {
  return rest.reduce(
    (product, [operator, factor]) =>
      (operator === '*' ? multiplyFractions : divideFractions)(product, computeFactor(factor)),
    computeFactor(first),
  );
}

function computeFactor({ isNegated, primary, percentCount }: Factor): Fraction {
  const value = typeof primary === 'string' ? parseLiteral(primary) : computeSum(primary);
  return multiplyFractions(value, [isNegated ? -1n : 1n, 100n ** BigInt(percentCount)]);
}

function parseLiteral(text: string): Fraction {
  if (text.startsWith('[')) {
    const [numerator = '', denominator = ''] = text.match(/\d+/g) ?? [];
    return divideFractions([BigInt(numerator), 1n], [BigInt(denominator), 1n]);
  }
  const [mantissa = '', exponent = '0'] = text.split('e');
  const [integerPart = '', fractionPart = ''] = mantissa.split('.');
  return scaleFraction(
    [BigInt(integerPart + fractionPart), 1n],
    Number(exponent) - fractionPart.length,
  );
}

function multiplyFractions(left: Fraction, right: Fraction): Fraction {
  return [left[0] * right[0], left[1] * right[1]];
}

function divideFractions(dividend: Fraction, [numerator, denominator]: Fraction): Fraction {
  if (numerator === 0n) throw new DivisionByZeroError();
  return multiplyFractions(
    dividend,
    numerator < 0n ? [-denominator, -numerator] : [denominator, numerator],
  );
}

function scaleFraction(value: Fraction, exponent: number): Fraction {
  const power = 10n ** BigInt(Math.abs(exponent));
  return multiplyFractions(value, exponent < 0 ? [1n, power] : [power, 1n]);
}

/** The sign of the result is that of `magnitude` - 10^exponent. */
function compareToPowerOfTen(magnitude: Fraction, exponent: number): bigint {
  const [numerator, denominator] = scaleFraction(magnitude, -exponent);
  return numerator - denominator;
}

function roundFraction([numerator, denominator]: Fraction): Evaluation {
  const sign = numerator < 0n ? '-' : '';
  const magnitude: Fraction = [numerator < 0n ? -numerator : numerator, denominator];
  if (compareToPowerOfTen(magnitude, 100) > 0n) return { ok: false, error: 'overflow' };
  if (compareToPowerOfTen(magnitude, -100) < 0n) return { ok: true, result: '0' };

  const fixed = formatTenPlaces(magnitude);
  if (fixed !== '0' && !/^\d{16}/.test(fixed)) return { ok: true, result: sign + fixed };

  let exponent = 100;
  while (compareToPowerOfTen(magnitude, exponent) < 0n) exponent -= 1;
  const mantissa = formatTenPlaces(scaleFraction(magnitude, -exponent));
  const scientific = mantissa === '10' ? `1e${exponent + 1}` : `${mantissa}e${exponent}`;
  return { ok: true, result: sign + scientific };
}

function formatTenPlaces(magnitude: Fraction): string {
  const [numerator, denominator] = scaleFraction(magnitude, 10);
  const quotient = numerator / denominator;
  const excess = 2n * (numerator % denominator) - denominator;
  const roundsUp = excess > 0n || (excess === 0n && quotient % 2n === 1n);
  const digits = String(roundsUp ? quotient + 1n : quotient).padStart(11, '0');
  return `${digits.slice(0, -10)}.${digits.slice(-10)}`.replace(/0+$/, '').replace(/\.$/, '');
}
