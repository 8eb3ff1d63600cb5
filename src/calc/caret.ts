import { createEditorState, type EditorState } from './editorState';
import { isAtomicLiteral, type Token, tokenize } from './tokenizer';

/** Moves the caret to the valid index nearest to `caretIndex`. Reopens a finished expression. */
export function moveCaret({ expression }: EditorState, caretIndex: number): EditorState {
  const index = Math.min(Math.max(caretIndex, 0), expression.length);
  const literal = findEnclosingLiteral(expression, index);
  if (!literal) return createEditorState(expression, index);

  const isNearerStart = index - literal.startIndex < literal.endIndex - index;
  return createEditorState(expression, isNearerStart ? literal.startIndex : literal.endIndex);
}

/** Moves the caret over one character, or over one whole fraction or scientific literal. */
export function stepCaret(state: EditorState, direction: -1 | 1): EditorState {
  const index = state.caretIndex + direction;
  const literal = findEnclosingLiteral(state.expression, index);
  if (!literal) return moveCaret(state, index);
  return moveCaret(state, direction === -1 ? literal.startIndex : literal.endIndex);
}

function findEnclosingLiteral(expression: string, index: number): Token | undefined {
  return tokenize(expression).find(
    (token) => isAtomicLiteral(token) && token.startIndex < index && index < token.endIndex,
  );
}
