import * as fc from 'fast-check';

import { evaluateExpression, insertExpression } from '@/calc';
import { type DeviceLocale, LANGUAGES } from '@/domain/language';

import { formatClipboardText, formatNumber } from './number';
import { resolveNumberFormat } from './numberFormat';
import { parsePastedText, type PasteResult } from './paste';
import { PROPERTY_OPTIONS, sumArbitrary } from '../../tests/support/arbitraries';
import { pressKeys } from '../../tests/support/keySequence';
import { serializeSum } from '../../tests/support/oracle';

const SWISS_DEVICE: DeviceLocale = {
  languageCode: 'de',
  regionCode: 'CH',
  decimalSeparator: '.',
  groupSeparator: '’',
  uses24HourClock: null,
};

const NUMBER_FORMATS = [
  ...LANGUAGES.map((language) =>
    resolveNumberFormat(language, { ...SWISS_DEVICE, languageCode: null }),
  ),
  resolveNumberFormat('de', SWISS_DEVICE),
];

/** Includes values with three decimals, which look like grouped integers. */
const resultArbitrary = fc
  .oneof(
    sumArbitrary.map(serializeSum),
    fc.integer({ min: -999_999, max: 999_999 }).map((value) => `${value}/1000`),
  )
  .map(evaluateExpression)
  .filter((evaluation) => evaluation.ok)
  .map(({ result }) => result);

function getReadings(paste: PasteResult): string[] {
  if (paste.kind === 'refused') return [];
  return paste.kind === 'expression'
    ? [paste.expression]
    : [paste.decimalReading, paste.groupedReading];
}

it('pastes a copied result back unchanged in every number format', () => {
  fc.assert(
    fc.property(resultArbitrary, (result) => {
      for (const numberFormat of NUMBER_FORMATS) {
        const paste = parsePastedText(formatClipboardText(result, numberFormat), numberFormat);

        expect(paste).toEqual({ kind: 'expression', expression: result });
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('offers the right reading of a number as the same format displays it', () => {
  fc.assert(
    fc.property(resultArbitrary, fc.constantFrom(...NUMBER_FORMATS), (result, numberFormat) => {
      const paste = parsePastedText(formatNumber(result, numberFormat), numberFormat);

      expect(getReadings(paste)).toContain(result);
    }),
    PROPERTY_OPTIONS,
  );
});

it('either refuses arbitrary text or inserts it as a well-formed expression', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0123456789'.repeat(3), ..."., '+-x/%()e€⁹=\n") }),
  );

  let insertionCount = 0;

  fc.assert(
    fc.property(textArbitrary, fc.constantFrom(...NUMBER_FORMATS), (text, numberFormat) => {
      for (const reading of getReadings(parsePastedText(text, numberFormat))) {
        const { state, outcome } = insertExpression(pressKeys('1.5'), reading);
        insertionCount += 1;

        expect(outcome).toBe('edited');
        expect(evaluateExpression(state.expression)).not.toMatchObject({ error: 'syntax' });
      }
    }),
    PROPERTY_OPTIONS,
  );
  expect(insertionCount).toBeGreaterThan(0);
});
