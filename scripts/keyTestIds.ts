const KEY_NAMES: Record<string, string> = {
  '.': 'decimal',
  '+': 'add',
  '-': 'subtract',
  '*': 'multiply',
  '/': 'divide',
  '%': 'percent',
  '(': 'parenthesis',
  ')': 'parenthesis',
  '=': 'equals',
  '<': 'backspace',
  C: 'clear',
};

/** `character` is canonical text, or "C" for clear, or "<" for backspace. */
export function getKeyTestId(character: string): string {
  return `key-${KEY_NAMES[character] ?? character}`;
}
