import type { Digit, Key, Operator } from '@/domain/calculator';

import {
  getFirstToken,
  getImplicitOperator,
  getLastToken,
  insertSeparated,
  isAtGroupStart,
  type SplitExpression,
  trimTrailingOperators,
} from './splitExpression';
import { countOpenGroups } from './structure';
import { isAtomicLiteral, isOperandEnd } from './tokenizer';

type EditingKey = Exclude<Key, '=' | 'clear'>;

/** Applies `key` at the caret. Returns null if the key has no effect there. */
export function editWithKey(split: SplitExpression, key: EditingKey): SplitExpression | null {
  switch (key) {
    case '+':
    case '-':
    case '*':
    case '/':
      return insertOperator(split, key);
    case '.':
      return insertDecimalMark(split);
    case '%':
      return isOperandEnd(getLastToken(split.before)) ? insertSeparated(split, '%') : null;
    case 'parenthesis':
      return insertSeparated(split, canCloseGroup(split) ? ')' : '(');
    case 'backspace':
      return deleteBackward(split);
    default:
      return insertDigit(split, key);
  }
}

function insertDigit(split: SplitExpression, digit: Digit): SplitExpression | null {
  const number = getNumberAtCaret(split);
  const isLeadingDigit = /^0*$/.test(number.before);
  if (!isLeadingDigit) return replaceNumberPrefix(split, number, number.before + digit);

  const isRedundantZero = digit === '0' && /^\d/.test(number.before + number.after);
  return isRedundantZero ? null : replaceNumberPrefix(split, number, digit);
}

function insertDecimalMark(split: SplitExpression): SplitExpression | null {
  const number = getNumberAtCaret(split);
  if ((number.before + number.after).includes('.')) return null;
  return replaceNumberPrefix(split, number, `${number.before || '0'}.`);
}

/**
 * An operator after the caret stays: typing "*2" after the 5 of "5+3" must give "5*2+3", and
 * replacing the "+" would give "5*23".
 */
function insertOperator(split: SplitExpression, operator: Operator): SplitExpression | null {
  const before = trimTrailingOperators(split.before);
  const isNewSign = operator === '-' && !split.after.startsWith('-');
  if (isAtGroupStart(before) && !isNewSign) return null;
  return { before: before + operator, after: split.after };
}

function canCloseGroup({ before, after }: SplitExpression): boolean {
  return (
    isOperandEnd(getLastToken(before)) &&
    countOpenGroups(`${before})${after}`) < countOpenGroups(before + after)
  );
}

/** An operator stays if the operands on its two sides cannot form one number, as in "1.5+2.5". */
function deleteBackward({ before, after }: SplitExpression): SplitExpression | null {
  const token = getLastToken(before);
  if (!token) return null;

  const edited = { before: before.slice(0, isAtomicLiteral(token) ? token.startIndex : -1), after };
  const joinsOperands = getImplicitOperator(edited.before, after) !== '';
  return joinsOperands && !isInsideValidNumber(edited) ? null : edited;
}

function isInsideValidNumber(split: SplitExpression): boolean {
  const { before, after } = getNumberAtCaret(split);
  return before !== '' && after !== '' && !(before.includes('.') && after.includes('.'));
}

/** Returns the editable number that touches the caret on each side, or "" where none does. */
function getNumberAtCaret({ before, after }: SplitExpression): SplitExpression {
  const previousToken = getLastToken(before);
  const nextToken = getFirstToken(after);
  return {
    before: previousToken?.kind === 'number' ? previousToken.text : '',
    after: nextToken?.kind === 'number' ? nextToken.text : '',
  };
}

/** Replaces `number.before` with `prefix`, adding a "*" beside any operand other than `number`. */
function replaceNumberPrefix(
  { before, after }: SplitExpression,
  number: SplitExpression,
  prefix: string,
): SplitExpression {
  const leadingText =
    number.before === ''
      ? before + getImplicitOperator(before, prefix)
      : before.slice(0, -number.before.length);
  return {
    before: leadingText + prefix,
    after: number.after === '' ? getImplicitOperator(prefix, after) + after : after,
  };
}
