import { evaluateExpression, startsWithBinaryOperator } from '@/calc';
import { MAX_EXPRESSION_LENGTH } from '@/domain/calculator';

import { getOppositeMark, type NumberFormat } from './numberFormat';
import { normalizeCharacters, removeDecorations } from './pastedCharacters';
import { NUMBER_CANDIDATE_PATTERN, readNumber } from './pastedNumber';

type RefusalReason =
  'empty' | 'tooLong' | 'unsupportedText' | 'invalidNumber' | 'invalidExpression';

export type PasteResult =
  | { kind: 'expression'; expression: string }
  /** `number` keeps its pasted separator. Each reading is a whole canonical expression. */
  | { kind: 'ambiguous'; number: string; decimalReading: string; groupedReading: string }
  /** `excerpt` is the offending part of the text, or "" if no part is at fault. */
  | { kind: 'refused'; reason: RefusalReason; excerpt: string };

/** Longer text is refused unread. It leaves ample room for separators and currency signs. */
const MAX_RAW_LENGTH = 10 * MAX_EXPRESSION_LENGTH;
const MAX_EXCERPT_LENGTH = 16;

const CELL_SEPARATOR_PATTERN = /[\t\n\v\f\r\u2028\u2029]/;
/** Latin x and Cyrillic ha, which Russian keyboards offer in its place. */
const TIMES_LETTER_PATTERN = /[xX\u0445\u0425]/g;
/** (45.00) is negative in accounts, and -.50 is positive on a Swiss price tag. */
const AMBIGUOUS_SIGN_PATTERN = /^\([\d.,' ]*\d *\)$|^-[.,]\d\d$/;

/** Cleans clipboard text into a canonical expression. It refuses or asks, and never guesses. */
export function parsePastedText(text: string, numberFormat: NumberFormat): PasteResult {
  if (text.length > MAX_RAW_LENGTH) return createRefusal('tooLong');

  const normalizedText = normalizeCharacters(text);
  if (normalizedText === '') return createRefusal('empty');
  const cleanText = removeDecorations(normalizedText);
  if (cleanText === '') return createRefusal('unsupportedText', normalizedText);

  const textRefusal = validateText(cleanText);
  if (textRefusal) return textRefusal;

  const { decimalSeparator } = numberFormat;
  const number = findAmbiguousNumber(cleanText, decimalSeparator);
  // The decimal reading of an ambiguous number is the longer one, so it is the one to validate.
  const decimalMark = number?.match(/[.,]/)?.[0] ?? decimalSeparator;
  const expression = convertToCanonical(cleanText, decimalMark);
  if (expression.length > MAX_EXPRESSION_LENGTH) return createRefusal('tooLong');
  if (!isWellFormed(expression)) return createRefusal('invalidExpression', cleanText);
  if (number === undefined) return { kind: 'expression', expression };

  const groupedReading = convertToCanonical(cleanText, getOppositeMark(decimalMark));
  return { kind: 'ambiguous', number, decimalReading: expression, groupedReading };
}

/** Returns a refusal unless `text` is one line of valid numbers and operators. */
function validateText(text: string): PasteResult | null {
  const words = text.replace(NUMBER_CANDIDATE_PATTERN, ' ').match(/[^-+*/%()\s]+/g) ?? [];
  const unsupportedWord = words.find((word) => word.replace(TIMES_LETTER_PATTERN, '*') !== '*');
  if (unsupportedWord !== undefined) return createRefusal('unsupportedText', unsupportedWord);

  if (CELL_SEPARATOR_PATTERN.test(text)) return createRefusal('invalidExpression', text);
  if (AMBIGUOUS_SIGN_PATTERN.test(text)) return createRefusal('invalidNumber', text);

  const invalidNumber = findCandidates(text).find(
    (candidate) => readNumber(candidate, '.') === null && readNumber(candidate, ',') === null,
  );
  return invalidNumber === undefined ? null : createRefusal('invalidNumber', invalidNumber);
}

/**
 * Finds a number such as 1.759, whose one mark can be decimal or grouping. `localMark` is trusted
 * to be decimal unless another number in `text` is valid only with the opposite convention.
 */
function findAmbiguousNumber(text: string, localMark: string): string | undefined {
  const foreignMark = getOppositeMark(localMark);
  const candidates = findCandidates(text);
  const hasForeignNumber = candidates.some((number) => readNumber(number, localMark) === null);
  return candidates.find((number) => {
    const localReading = readNumber(number, localMark);
    const foreignReading = readNumber(number, foreignMark);
    const hasTwoReadings =
      localReading !== null && foreignReading !== null && localReading !== foreignReading;
    return hasTwoReadings && (hasForeignNumber || number.includes(foreignMark));
  });
}

/** Reads each number with `decimalMark` where that is valid, else with the opposite mark. */
function convertToCanonical(text: string, decimalMark: string): string {
  const oppositeMark = getOppositeMark(decimalMark);
  return text
    .replace(
      NUMBER_CANDIDATE_PATTERN,
      (number) => readNumber(number, decimalMark) ?? readNumber(number, oppositeMark) ?? number,
    )
    .replace(TIMES_LETTER_PATTERN, '*')
    .replace(/ /g, '');
}

function findCandidates(text: string): string[] {
  return text.match(NUMBER_CANDIDATE_PATTERN) ?? [];
}

/** A leading binary operator is allowed, because it continues the expression being edited. */
function isWellFormed(expression: string): boolean {
  const operatorLength = startsWithBinaryOperator(expression) ? 1 : 0;
  const evaluation = evaluateExpression(expression.slice(operatorLength));
  return evaluation.ok || evaluation.error !== 'syntax';
}

function createRefusal(reason: RefusalReason, offendingText = ''): PasteResult {
  // Splitting by code point keeps a surrogate pair whole.
  const characters = Array.from(offendingText.trim().replace(/\s+/g, ' '));
  const isTruncated = characters.length > MAX_EXCERPT_LENGTH;
  const excerpt = isTruncated ? [...characters.slice(0, MAX_EXCERPT_LENGTH - 1), '…'] : characters;
  return { kind: 'refused', reason, excerpt: excerpt.join('') };
}
