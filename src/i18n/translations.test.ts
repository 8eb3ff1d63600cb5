import { LANGUAGES, type Language } from '@/domain/language';

import { getTextDirection } from './index';
import { TRANSLATIONS } from './translations';

interface Message {
  key: string;
  text: string;
}

const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');
const RTL_LANGUAGES = LANGUAGES.filter((language) => getTextDirection(language) === 'rtl');

const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;
const NON_LATIN_DIGIT_PATTERN = /(?![0-9])\p{Nd}/u;
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const LATIN_FIRST_LETTER_PATTERN = /^\P{L}*\p{Script=Latin}/u;
const LTR_ISOLATE_PATTERN = /\u2066.*?\u2069/g;
const LTR_PLACEHOLDER_PATTERN = /\{\{(number|excerpt|value|expression|precedingText)\}\}/;

function flattenMessages(node: object, keyPrefix = ''): Message[] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: `${keyPrefix}${name}`, text: value }]
      : flattenMessages(value, `${keyPrefix}${name}.`),
  );
}

function getMessages(language: Language): Message[] {
  return flattenMessages(TRANSLATIONS[language]);
}

function getSortedKeys(language: Language): string[] {
  return getMessages(language)
    .map(({ key }) => key)
    .sort();
}

function getPlaceholdersByKey(language: Language): Record<string, string[]> {
  return Object.fromEntries(
    getMessages(language).map(({ key, text }) => [
      key,
      text.match(PLACEHOLDER_PATTERN)?.sort() ?? [],
    ]),
  );
}

it.each(TRANSLATED_LANGUAGES)('maps %s to text other than English', (language) => {
  expect(TRANSLATIONS[language]).not.toEqual(TRANSLATIONS.en);
});

it.each(TRANSLATED_LANGUAGES)('has the same keys in %s as in English', (language) => {
  expect(getSortedKeys(language)).toEqual(getSortedKeys('en'));
});

it.each(TRANSLATED_LANGUAGES)('has the English placeholders of each key in %s', (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

it.each(LANGUAGES)('has no empty string in %s', (language) => {
  const violations = getMessages(language).filter(({ text }) => text.trim() === '');

  expect(violations).toEqual([]);
});

it.each(LANGUAGES)('uses only Latin digits in %s', (language) => {
  const violations = getMessages(language).filter(({ text }) => NON_LATIN_DIGIT_PATTERN.test(text));

  expect(violations).toEqual([]);
});

// i18next resolves plural suffixes with Intl.PluralRules, which Hermes lacks.
it.each(LANGUAGES)('has no key with a plural suffix in %s', (language) => {
  const violations = getMessages(language).filter(({ key }) => PLURAL_SUFFIX_PATTERN.test(key));

  expect(violations).toEqual([]);
});

// Android takes the paragraph direction from the first strong character.
it.each(RTL_LANGUAGES)('starts no string with a Latin word or a placeholder in %s', (language) => {
  const violations = getMessages(language).filter(({ text }) =>
    LATIN_FIRST_LETTER_PATTERN.test(text),
  );

  expect(violations).toEqual([]);
});

it.each(RTL_LANGUAGES)('isolates number and expression placeholders in %s', (language) => {
  const violations = getMessages(language).filter(({ text }) =>
    LTR_PLACEHOLDER_PATTERN.test(text.replace(LTR_ISOLATE_PATTERN, '')),
  );

  expect(violations).toEqual([]);
});
