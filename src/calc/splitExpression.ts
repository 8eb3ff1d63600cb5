import { isOperandEnd, isOperandStart, type Token, tokenize } from './tokenizer';

/** An expression split at the caret. */
export interface SplitExpression {
  before: string;
  after: string;
}

export function getFirstToken(text: string): Token | undefined {
  return tokenize(text)[0];
}

export function getLastToken(text: string): Token | undefined {
  return tokenize(text).pop();
}

/** Returns "*" if joining `left` and `right` would put two operands side by side, else "". */
export function getImplicitOperator(left: string, right: string): '*' | '' {
  return isOperandStart(getFirstToken(right)) && isOperandEnd(getLastToken(left)) ? '*' : '';
}

/** Inserts `text` before the caret, with a "*" on each side where it would touch an operand. */
export function insertSeparated({ before, after }: SplitExpression, text: string): SplitExpression {
  return {
    before: before + getImplicitOperator(before, text) + text,
    after: getImplicitOperator(text, after) + after,
  };
}

export function trimTrailingOperators(text: string): string {
  return text.replace(/[-+*/]+$/, '');
}

/** True if `before` ends where an expression or a group starts, so no left operand exists. */
export function isAtGroupStart(before: string): boolean {
  return before === '' || before.endsWith('(');
}
