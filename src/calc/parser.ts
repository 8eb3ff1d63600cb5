import { type CalculationError, MAX_EXPRESSION_LENGTH } from '@/domain/calculator';

import {
  addRationals,
  createRational,
  ExactDecimal,
  invertRational,
  multiplyRationals,
  negateRational,
  ONE,
  type Rational,
} from './rational';
import { MAX_EXPONENT } from './rounding';
import { type Token, tokenize } from './tokenizer';

type ExactEvaluation = { ok: true; value: Rational } | { ok: false; error: CalculationError };

interface Parser {
  tokens: Token[];
  index: number;
  error: CalculationError | null;
}

const RATIONAL_ONE = createRational(ONE);
const ONE_PERCENT = createRational(new ExactDecimal('0.01'));

/**
 * Computes the exact value of `expression` by recursive descent:
 *
 *     expression = term { ("+" | "-") term }
 *     term       = factor { ("*" | "/") factor }
 *     factor     = [ "-" ] primary { "%" }
 *     primary    = number | fraction | "(" expression ")"
 *     number     = ( digits [ "." [ digits ] ] | "." digits ) [ "e" [ "-" ] digits ]
 *     fraction   = "[" digits "/" digits "]"
 */
export function computeExactValue(expression: string): ExactEvaluation {
  // The length limit also bounds the recursion depth and the digit count of every value.
  if (expression.length > MAX_EXPRESSION_LENGTH) return { ok: false, error: 'syntax' };

  const parser: Parser = { tokens: tokenize(expression), index: 0, error: null };
  const value = parseExpression(parser);
  if (parser.index < parser.tokens.length) recordError(parser, 'syntax');
  return parser.error === null ? { ok: true, value } : { ok: false, error: parser.error };
}

function parseExpression(parser: Parser): Rational {
  let total = parseTerm(parser).value;
  for (let operator = peekText(parser); operator === '+' || operator === '-';) {
    parser.index += 1;
    const { value, isPercentage } = parseTerm(parser);
    const change = operator === '+' ? value : negateRational(value);
    // total * (1 + change) uses `total` once; total + total * change squares its denominator.
    total = isPercentage
      ? multiplyRationals(total, addRationals(RATIONAL_ONE, change))
      : addRationals(total, change);
    operator = peekText(parser);
  }
  return total;
}

/** `isPercentage` is true when the whole term is one factor that ends in "%". */
function parseTerm(parser: Parser): { value: Rational; isPercentage: boolean } {
  let value = parseFactor(parser);
  let isPercentage = parser.tokens[parser.index - 1]?.kind === 'percent';
  for (let operator = peekText(parser); operator === '*' || operator === '/';) {
    parser.index += 1;
    const factor = parseFactor(parser);
    value =
      operator === '*' ? multiplyRationals(value, factor) : divideOrFail(parser, value, factor);
    isPercentage = false;
    operator = peekText(parser);
  }
  return { value, isPercentage };
}

function parseFactor(parser: Parser): Rational {
  const isNegated = acceptToken(parser, '-');
  let value = parsePrimary(parser);
  while (acceptToken(parser, '%')) value = multiplyRationals(value, ONE_PERCENT);
  return isNegated ? negateRational(value) : value;
}

function parsePrimary(parser: Parser): Rational {
  const token = parser.tokens[parser.index];
  parser.index += 1;
  switch (token?.kind) {
    case 'number':
      return token.text === '.' ? recordError(parser, 'syntax') : parseNumber(token.text);
    case 'scientific': {
      const exponent = Number(token.text.split('e')[1]);
      return Math.abs(exponent) > MAX_EXPONENT
        ? recordError(parser, 'syntax')
        : parseNumber(token.text);
    }
    case 'fraction': {
      const [numerator = '', denominator = ''] = token.text.slice(1, -1).split('/');
      return divideOrFail(parser, parseNumber(numerator), parseNumber(denominator));
    }
    case 'open': {
      const value = parseExpression(parser);
      return acceptToken(parser, ')') ? value : recordError(parser, 'syntax');
    }
    default:
      return recordError(parser, 'syntax');
  }
}

function parseNumber(text: string): Rational {
  return createRational(new ExactDecimal(text));
}

function divideOrFail(parser: Parser, dividend: Rational, divisor: Rational): Rational {
  return divisor.numerator.isZero()
    ? recordError(parser, 'divByZero')
    : multiplyRationals(dividend, invertRational(divisor));
}

function peekText(parser: Parser): string | undefined {
  return parser.tokens[parser.index]?.text;
}

function acceptToken(parser: Parser, text: string): boolean {
  const isMatch = peekText(parser) === text;
  if (isMatch) parser.index += 1;
  return isMatch;
}

/**
 * Returns a placeholder value so that parsing continues: a syntax error takes precedence wherever
 * it occurs, which makes "5/0+" an incomplete expression and not a division by zero.
 */
function recordError(parser: Parser, error: CalculationError): Rational {
  if (parser.error !== 'syntax') parser.error = error;
  return RATIONAL_ONE;
}
