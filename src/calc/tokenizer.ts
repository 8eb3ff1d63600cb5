type TokenKind =
  | 'number'
  | 'scientific'
  | 'fraction'
  | 'operator'
  | 'sign'
  | 'percent'
  | 'open'
  | 'close'
  | 'unknown';

export interface Token {
  kind: TokenKind;
  text: string;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Matches a number with an optional exponent, a fraction, or any one other character. */
const TOKEN_PATTERN = /(?:\d+\.?\d*|\.\d+)(?:e-?\d+)?|\[\d+\/\d+\]|[\s\S]/g;

/** Splits any text into token texts that cover all of it. */
export function splitTokens(expression: string): string[] {
  return expression.match(TOKEN_PATTERN) ?? [];
}

/**
 * Adds the kind and indices of each token, for the editor and the display. It rejects nothing,
 * because both handle incomplete expressions: a lone "." is a number here.
 */
export function tokenize(expression: string): Token[] {
  const tokens: Token[] = [];
  let previousToken: Token | undefined;
  for (const text of splitTokens(expression)) {
    const kind = classifyToken(text, previousToken);
    const startIndex = previousToken?.endIndex ?? 0;
    previousToken = { kind, text, startIndex, endIndex: startIndex + text.length };
    tokens.push(previousToken);
  }
  return tokens;
}

function classifyToken(text: string, previousToken: Token | undefined): TokenKind {
  switch (text) {
    case '+':
    case '*':
    case '/':
      return 'operator';
    case '-':
      return isOperandEnd(previousToken) ? 'operator' : 'sign';
    case '%':
      return 'percent';
    case '(':
      return 'open';
    case ')':
      return 'close';
    case '.':
      return 'number';
    default:
      return classifyLiteral(text) ?? 'unknown';
  }
}

/** `text` is one item of `splitTokens`. Returns null if it is no complete literal. */
export function classifyLiteral(text: string): 'number' | 'scientific' | 'fraction' | null {
  // Only a literal is longer than one character.
  if (text.length <= 1) return text >= '0' && text <= '9' ? 'number' : null;
  if (text[0] === '[') return 'fraction';
  return text.includes('e') ? 'scientific' : 'number';
}

/** An atomic literal is edited as a whole: the caret never enters it. */
export function isAtomicLiteral(token: Token | undefined): boolean {
  return token?.kind === 'fraction' || token?.kind === 'scientific';
}

export function isLiteral(token: Token | undefined): boolean {
  return token?.kind === 'number' || isAtomicLiteral(token);
}

export function isOperandStart(token: Token | undefined): boolean {
  return isLiteral(token) || token?.kind === 'open';
}

export function isOperandEnd(token: Token | undefined): boolean {
  return isLiteral(token) || token?.kind === 'close' || token?.kind === 'percent';
}
