import {
  getFirstToken,
  insertSeparated,
  isAtGroupStart,
  type SplitExpression,
  trimTrailingOperators,
} from './splitExpression';
import { getLeadingOperand } from './structure';

/** False for a leading "-", so that a negative number pasted after "=" starts a new expression. */
export function startsWithBinaryOperator(text: string): boolean {
  return getFirstToken(text)?.kind === 'operator';
}

/** Inserts canonical `text` at the caret without merging it into a neighbouring number. */
export function insertText(split: SplitExpression, text: string): SplitExpression {
  if (startsWithBinaryOperator(text)) return insertContinuation(split, text);

  // After an operand, a leading "-" subtracts, as in a pasted discount.
  const needsParentheses =
    text.startsWith('-') && trimTrailingOperators(split.before) !== split.before;
  return insertSeparated(split, needsParentheses ? parenthesizeLeadingOperand(text) : text);
}

/** Replaces the number that `expression` starts with, or puts `operand` in front as a factor. */
export function replaceLeadingOperand(expression: string, operand: string): string {
  const leadingOperand = getLeadingOperand(expression);
  if (leadingOperand !== null) return operand + expression.slice(leadingOperand.length);
  if (expression === '' || startsWithBinaryOperator(expression)) return operand + expression;
  return `${operand}*${expression}`;
}

/** The operator that starts `text` replaces one before the caret, as its key would. */
function insertContinuation(split: SplitExpression, text: string): SplitExpression {
  const before = trimTrailingOperators(split.before);
  if (isAtGroupStart(before) && text.startsWith('+')) return insertText(split, text.slice(1));
  return insertSeparated({ before, after: split.after }, text);
}

function parenthesizeLeadingOperand(text: string): string {
  const operand = getLeadingOperand(text) ?? text;
  return `(${operand})${text.slice(operand.length)}`;
}
