const NUMBER_PART = /(?:\d[eE][-+]?\d|[.,]-+|[\d.,'\u066B⁹])+/.source;

/**
 * Matches a candidate number. Parts with only spaces between them are one candidate, so "12 34" is
 * validated, and refused, as a whole.
 */
export const NUMBER_CANDIDATE_PATTERN = new RegExp(`${NUMBER_PART}(?: +${NUMBER_PART})*`, 'g');

const ARABIC_DECIMAL_SEPARATOR = '\u066B';
const SCIENTIFIC_PATTERN = /^(\d+|\d*[.,\u066B]\d+)e\+?(-?)0*(\d+)$/i;
const UNGROUPED_PATTERN = /^\d*$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/;
const INDIAN_PATTERN = /^[1-9]\d?(?:,\d\d)+,\d{3}$/;

/** Returns the canonical form of `candidate`, or null if it is no number with that `decimalMark`. */
export function readNumber(candidate: string, decimalMark: string): string | null {
  const [, mantissa, exponentSign, exponent] = SCIENTIFIC_PATTERN.exec(candidate) ?? [];
  if (mantissa === undefined) return readDecimal(candidate, decimalMark);

  // A mantissa is never grouped, so its one mark is decimal whatever `decimalMark` is.
  return `${mantissa.replace(/\D/, '.')}e${exponentSign}${exponent}`;
}

function readDecimal(candidate: string, decimalMark: string): string | null {
  const parts = candidate.replace(ARABIC_DECIMAL_SEPARATOR, decimalMark).split(decimalMark);
  if (parts.length > 2) return null;

  const [integerText = '', fractionText] = parts;
  const integerPart = readIntegerPart(integerText);
  if (integerPart === null || fractionText === undefined) return integerPart;

  const isWholeAmount = integerText !== '' && /^-+$/.test(fractionText); // As in "45,-"
  if (isWholeAmount) return integerPart;

  // A pump price raises its third decimal: 1.75⁹.
  const fractionPart = fractionText.replace(/^(\d\d)⁹$/, (_, digits: string) => `${digits}9`);
  return /^\d+$/.test(fractionPart) ? `${integerPart}.${fractionPart}` : null;
}

function readIntegerPart(text: string): string | null {
  if (UNGROUPED_PATTERN.test(text)) return text.replace(/^0+/, '') || '0';
  const isGrouped = THOUSANDS_PATTERN.test(text) || INDIAN_PATTERN.test(text);
  return isGrouped ? text.replace(/\D/g, '') : null;
}
