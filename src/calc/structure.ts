import { isLiteral, tokenize } from './tokenizer';

/** Counts each "(" that no later ")" closes. */
export function countOpenGroups(expression: string): number {
  let openCount = 0;
  for (const character of expression) {
    if (character === '(') openCount += 1;
    if (character === ')' && openCount > 0) openCount -= 1;
  }
  return openCount;
}

/** Returns the literal that `expression` starts with, sign included, or null if there is none. */
export function getLeadingOperand(expression: string): string | null {
  const [firstToken, secondToken] = tokenize(expression);
  const token = firstToken?.kind === 'sign' ? secondToken : firstToken;
  return token && isLiteral(token) ? expression.slice(0, token.endIndex) : null;
}

/** Compares whole operands: "705*2" and "70.5" do not start with "70". */
export function startsWithOperand(expression: string, operand: string): boolean {
  return getLeadingOperand(expression) === operand;
}

/** True for one number divided by another, and nothing else. */
export function isSingleDivision(expression: string): boolean {
  const tokens = tokenize(expression).filter((token) => token.kind !== 'sign');
  const [dividend, operator, divisor] = tokens;
  return tokens.length === 3 && isLiteral(dividend) && operator?.text === '/' && isLiteral(divisor);
}
