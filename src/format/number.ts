import type { NumberFormat } from './numberFormat';

export const MINUS_SIGN = '\u2212';

/** Localizes a canonical number for display. It works on the text, so no digit is lost. */
export function formatNumber(canonical: string, numberFormat: NumberFormat): string {
  const isNegative = canonical.startsWith('-');
  const magnitude = isNegative ? canonical.slice(1) : canonical;
  return (isNegative ? MINUS_SIGN : '') + localizeCharacters(magnitude, numberFormat).join('');
}

/** Keeps the ASCII minus and omits group separators, so that other apps can parse the text. */
export function formatClipboardText(canonical: string, numberFormat: NumberFormat): string {
  return canonical.replace('.', numberFormat.decimalSeparator);
}

/**
 * Returns the display text of each character of the unsigned canonical number `magnitude`. A group
 * separator is appended to the digit before it.
 */
export function localizeCharacters(magnitude: string, numberFormat: NumberFormat): string[] {
  const integerLength = magnitude.search(/\D|$/);
  return magnitude.split('').map((character, index) => {
    if (character === '.') return numberFormat.decimalSeparator;
    if (character === '-') return MINUS_SIGN;
    return isGroupBoundary(integerLength - index - 1, numberFormat)
      ? character + numberFormat.groupSeparator
      : character;
  });
}

function isGroupBoundary(remainingDigitCount: number, numberFormat: NumberFormat): boolean {
  const groupSize = numberFormat.usesIndianGrouping ? 2 : 3;
  return remainingDigitCount >= 3 && (remainingDigitCount - 3) % groupSize === 0;
}
