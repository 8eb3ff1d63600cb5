import { applyKey, type EditorState, EMPTY_EDITOR_STATE, moveCaret, openExpression } from '@/calc';
import type { Key } from '@/domain/calculator';

export const ALL_KEYS: Key[] = [
  ...(['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const),
  ...(['.', '+', '-', '*', '/', '%', '=', 'parenthesis', 'backspace', 'clear'] as const),
];

const NAMED_KEYS: Record<string, Key> = {
  '(': 'parenthesis',
  ')': 'parenthesis',
  '⌫': 'backspace',
  C: 'clear',
};

/** Reads one key per character: "(" and ")" are the parenthesis key, "⌫" backspace, "C" clear. */
function parseKeySequence(sequence: string): Key[] {
  return [...sequence].map((character) => {
    const key = NAMED_KEYS[character] ?? ALL_KEYS.find((candidate) => candidate === character);
    if (!key) throw new Error(`No key for "${character}" in sequence "${sequence}"`);
    return key;
  });
}

export function pressKeys(sequence: string, initialState = EMPTY_EDITOR_STATE): EditorState {
  return parseKeySequence(sequence).reduce(
    (state, key) => applyKey(state, key).state,
    initialState,
  );
}

/** Opens an expression in which "|" marks the caret. */
export function openAtCaret(markedExpression: string): EditorState {
  return moveCaret(
    openExpression(markedExpression.replace('|', '')),
    markedExpression.indexOf('|'),
  );
}

/** Returns the expression with "|" at the caret. */
export function markCaret({ expression, caretIndex }: EditorState): string {
  return `${expression.slice(0, caretIndex)}|${expression.slice(caretIndex)}`;
}
