import { evaluateExpression, type Token, tokenize } from '@/calc';

import { formatNumber, localizeCharacters, MINUS_SIGN } from './number';
import type { NumberFormat } from './numberFormat';

/** The display text between two adjacent caret indices. */
export interface ExpressionSegment {
  text: string;
  /** True for a binary operator, and false for a sign. */
  isOperator: boolean;
  /** An index into the canonical expression. */
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

const DISPLAY_SYMBOLS: Record<string, string> = { '-': MINUS_SIGN, '*': '×', '/': '÷' };

/** Returns one segment for each character, and one for a whole fraction or scientific literal. */
export function segmentExpression(
  expression: string,
  numberFormat: NumberFormat,
): ExpressionSegment[] {
  return tokenize(expression).flatMap((token) => segmentToken(token, numberFormat));
}

/** Localizes a canonical expression as one string, with spaces around binary operators. */
export function formatExpression(expression: string, numberFormat: NumberFormat): string {
  return segmentExpression(expression, numberFormat)
    .map(({ isOperator, text }) => (isOperator ? ` ${text} ` : text))
    .join('')
    .trim();
}

function segmentToken(token: Token, numberFormat: NumberFormat): ExpressionSegment[] {
  const { kind, text, startIndex, endIndex } = token;
  switch (kind) {
    case 'number':
      return localizeCharacters(text, numberFormat).map((characterText, offset) => ({
        text: characterText,
        isOperator: false,
        startIndex: startIndex + offset,
        endIndex: startIndex + offset + 1,
      }));
    case 'scientific':
      return [{ text: formatNumber(text, numberFormat), isOperator: false, startIndex, endIndex }];
    case 'fraction':
      return [
        { text: formatFraction(text, numberFormat), isOperator: false, startIndex, endIndex },
      ];
    default: {
      const isOperator = kind === 'operator';
      return [{ text: DISPLAY_SYMBOLS[text] ?? text, isOperator, startIndex, endIndex }];
    }
  }
}

/** Shows the rounded value with an ellipsis after its last digit: 0.3333333333… or 3.33…e−13. */
function formatFraction(fraction: string, numberFormat: NumberFormat): string {
  const evaluation = evaluateExpression(fraction);
  if (!evaluation.ok) return fraction;
  const [mantissa, exponent] = formatNumber(evaluation.result, numberFormat).split('e');
  return exponent === undefined ? `${mantissa}…` : `${mantissa}…e${exponent}`;
}
