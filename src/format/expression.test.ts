import * as fc from 'fast-check';

import { formatExpression, segmentExpression } from './expression';
import { PROPERTY_OPTIONS } from '../../tests/support/arbitraries';
import { pressKeys } from '../../tests/support/keySequence';

const ENGLISH = { decimalSeparator: '.', groupSeparator: ',', usesIndianGrouping: false };
const GERMAN = { decimalSeparator: ',', groupSeparator: '.', usesIndianGrouping: false };

describe('segmentExpression', () => {
  it('appends a group separator to the digit before it', () => {
    const texts = segmentExpression('7000+700000', ENGLISH).map(({ text }) => text);

    expect(texts).toEqual(['7,', '0', '0', '0', '+', '7', '0', '0,', '0', '0', '0']);
  });

  it('distinguishes a binary minus from a sign and other symbols', () => {
    const operators = segmentExpression('(-5)%-', ENGLISH).filter(({ isOperator }) => isOperator);

    expect(operators).toMatchObject([{ startIndex: 5 }]);
  });

  it('returns one segment for a whole fraction or scientific literal', () => {
    expect(segmentExpression('[260/19]*1.5e-15', ENGLISH)).toEqual([
      { text: '13.6842105263…', isOperator: false, startIndex: 0, endIndex: 8 },
      { text: '×', isOperator: true, startIndex: 8, endIndex: 9 },
      { text: '1.5e−15', isOperator: false, startIndex: 9, endIndex: 16 },
    ]);
  });

  it('covers every character of any incomplete expression once', () => {
    const unit = fc.constantFrom(...'05.+-*/%()', '[1/3]', '[1/0]', '1e-15');

    fc.assert(
      fc.property(fc.string({ unit }), (expression) => {
        const slices = segmentExpression(expression, GERMAN).map(({ startIndex, endIndex }) =>
          expression.slice(startIndex, endIndex),
        );

        expect(slices.join('')).toBe(expression);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatExpression', () => {
  it.each([
    ['40*1.75', '40 × 1.75'],
    ['-4-9/(-3)+5%', '−4 − 9 ÷ (−3) + 5%'],
  ])('puts spaces around only the binary operators of %s', (expression, expected) => {
    expect(formatExpression(expression, ENGLISH)).toBe(expected);
  });

  it.each([
    ['2.75+0=', '2,75 + 0'],
    ['1234567.5+0', '1.234.567,5 + 0'],
  ])('shows the keys %s with German separators', (sequence, expected) => {
    expect(formatExpression(pressKeys(sequence).expression, GERMAN)).toBe(expected);
  });

  it.each([
    ['1234.', '1.234,'],
    ['1.500', '1,500'],
    ['05', '05'],
    ['.', ','],
  ])('keeps every typed character of %s visible', (expression, expected) => {
    expect(formatExpression(expression, GERMAN)).toBe(expected);
  });

  it('puts the ellipsis of a scientific fraction after its mantissa', () => {
    expect(formatExpression('[1/3000000000000]', ENGLISH)).toBe('3.3333333333…e−13');
  });
});
