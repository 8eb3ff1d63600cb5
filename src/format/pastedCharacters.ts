/** Direction marks and zero-width characters. */
const INVISIBLE_PATTERN = /[\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Each block is a contiguous copy of the ASCII characters from `asciiStart` on. */
const ASCII_EQUIVALENT_BLOCKS = [
  { pattern: /[\u0660-\u0669]/g, blockStart: 0x0660, asciiStart: 0x30 }, // Arabic-Indic digits
  { pattern: /[\u06F0-\u06F9]/g, blockStart: 0x06f0, asciiStart: 0x30 }, // Persian and Urdu digits
  { pattern: /[\u0966-\u096F]/g, blockStart: 0x0966, asciiStart: 0x30 }, // Devanagari digits
  { pattern: /[\uFF01-\uFF5E]/g, blockStart: 0xff01, asciiStart: 0x21 }, // Full-width forms
];

/** "·" and ":" are absent on purpose: 1·75 can be a decimal number, and 6:42 a time. */
const SYMBOL_REPLACEMENTS: [RegExp, string][] = [
  [/[\u00A0\u2000-\u200A\u202F\u3000]/g, ' '],
  [/[\u2010-\u2014\u2212]/g, '-'], // Hyphens, dashes and the minus sign
  [/[×✕∗⋅]/g, '*'],
  [/[÷∕]/g, '/'],
  [/[’‘ʼ\u066C]/g, "'"], // U+066C, the Arabic thousands separator, is never a decimal mark
  [/\u066A/g, '%'], // Arabic percent sign
];

const CURRENCY_PATTERN = new RegExp(
  [
    /(?:R|US|CA?|AU?|NZ|MX)?\$/,
    /[¢£¤¥\u20A0-\u20CF\uFDFC\uFFE0\uFFE1\uFFE5\uFFE6円元]/,
    /USD|EUR|GBP|CHF|CAD|AUD|MXN|BRL|PLN|TRY|RUB|INR|JPY|SAR|AED|EGP/,
    /zł|Kč|TL|(?:kr|Fr|Rs|руб|रु)\.?/,
    /(?:\u0631\.\u0633|\u062F\.\u0625|\u062C\.\u0645)\.?/, // Saudi riyal, dirham, Egyptian pound
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);

/**
 * Maps digits, operators and spaces to ASCII and drops invisible characters. Unicode's NFKC is no
 * substitute: it would turn 5² into 52.
 */
export function normalizeCharacters(text: string): string {
  let normalized = text.replace(INVISIBLE_PATTERN, '');
  for (const { pattern, blockStart, asciiStart } of ASCII_EQUIVALENT_BLOCKS) {
    normalized = normalized.replace(pattern, (character) =>
      String.fromCharCode(character.charCodeAt(0) - blockStart + asciiStart),
    );
  }
  for (const [pattern, replacement] of SYMBOL_REPLACEMENTS) {
    normalized = normalized.replace(pattern, replacement);
  }
  return normalized.trim();
}

/** Drops currency signs, an "=" at either end, and a final ".", "," or "/-" (as in ₹500/-). */
export function removeDecorations(text: string): string {
  // Two spaces are never a group separator, so 1€500 cannot be read as one number.
  return text
    .replace(CURRENCY_PATTERN, '  ')
    .replace(/^\s*=|=\s*$/g, '')
    .replace(/(\d)\s*(?:[.,]|\/-)$/, '$1')
    .trim();
}
