import { type CalculationError, MAX_EXPRESSION_LENGTH } from '@/domain/calculator';

import {
  addRationals,
  createRational,
  divideByHundred,
  divideRationals,
  multiplyRationals,
  negateRational,
  type Rational,
  sumRationals,
} from './rational';
import { MAX_EXPONENT } from './rounding';
import { classifyLiteral, splitTokens } from './tokenizer';

type ExactEvaluation = { ok: true; value: Rational } | { ok: false; error: CalculationError };

interface Parser {
  tokens: string[];
  index: number;
  error: CalculationError | null;
}

const RATIONAL_ONE = createRational('1');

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

  const parser: Parser = { tokens: splitTokens(expression), index: 0, error: null };
  const value = parseExpression(parser);
  if (parser.index < parser.tokens.length) recordError(parser, 'syntax');
  return parser.error === null ? { ok: true, value } : { ok: false, error: parser.error };
}

function parseExpression(parser: Parser): Rational {
  let terms = [parseTermTail(parser, parseFactor(parser))];
  for (;;) {
    const operator = parser.tokens[parser.index];
    if (operator !== '+' && operator !== '-') return sumRationals(terms);
    parser.index += 1;

    const factor = operator === '+' ? parseFactor(parser) : negateRational(parseFactor(parser));
    if (isAtEndOfPercentTerm(parser)) {
      // total * (1 + rate) uses the total once; total + total * rate squares its denominator.
      terms = [multiplyRationals(sumRationals(terms), addRationals(RATIONAL_ONE, factor))];
    } else {
      terms.push(parseTermTail(parser, factor));
    }
  }
}

/** True if the factor just parsed ends in "%" and no "*" or "/" continues its term. */
function isAtEndOfPercentTerm({ tokens, index }: Parser): boolean {
  return tokens[index - 1] === '%' && tokens[index] !== '*' && tokens[index] !== '/';
}

/** Parses the rest of a term whose first factor is already parsed. */
function parseTermTail(parser: Parser, firstFactor: Rational): Rational {
  let product = firstFactor;
  for (;;) {
    const operator = parser.tokens[parser.index];
    if (operator !== '*' && operator !== '/') return product;
    parser.index += 1;

    const factor = parseFactor(parser);
    product =
      operator === '*' ? multiplyRationals(product, factor) : divideOrFail(parser, product, factor);
  }
}

function parseFactor(parser: Parser): Rational {
  const isNegated = acceptToken(parser, '-');
  let value = parsePrimary(parser);
  while (acceptToken(parser, '%')) value = divideByHundred(value);
  return isNegated ? negateRational(value) : value;
}

function parsePrimary(parser: Parser): Rational {
  const token = parser.tokens[parser.index] ?? '';
  parser.index += 1;
  if (token === '(') {
    const value = parseExpression(parser);
    return acceptToken(parser, ')') ? value : recordError(parser, 'syntax');
  }

  switch (classifyLiteral(token)) {
    case 'number':
      return createRational(token);
    case 'scientific': {
      const [mantissa = '', exponentText] = token.split('e');
      const exponent = Number(exponentText);
      return Math.abs(exponent) > MAX_EXPONENT
        ? recordError(parser, 'syntax')
        : createRational(mantissa, exponent);
    }
    case 'fraction': {
      const [numerator = '', denominator = ''] = token.slice(1, -1).split('/');
      return divideOrFail(parser, createRational(numerator), createRational(denominator));
    }
    default:
      return recordError(parser, 'syntax');
  }
}

function divideOrFail(parser: Parser, dividend: Rational, divisor: Rational): Rational {
  return divideRationals(dividend, divisor) ?? recordError(parser, 'divByZero');
}

function acceptToken(parser: Parser, token: string): boolean {
  const isMatch = parser.tokens[parser.index] === token;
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
