import { segmentExpression } from '@/format';

import { findCaretIndex, mergeSegments, truncateStart } from './expressionLayout';

const NUMBER_FORMAT = { decimalSeparator: '.', groupSeparator: ',', usesIndianGrouping: false };

function getSegments(expression) {
  return segmentExpression(expression, NUMBER_FORMAT);
}

it.each([
  [-2, 0],
  [0.15, 1],
  [0.5, 3],
  [0.85, 5],
  [1.1, 6],
])('maps the position %d in 888,888 to the caret index %i', (position, caretIndex) => {
  expect(findCaretIndex(getSegments('888888'), position)).toBe(caretIndex);
});

it.each([
  [0.3, 0],
  [0.7, 8],
])('maps the position %d in a carried fraction to its edge at %i', (position, caretIndex) => {
  expect(findCaretIndex(getSegments('[260/19]'), position)).toBe(caretIndex);
});

it('starts a new run of text at each binary operator', () => {
  const runs = mergeSegments(getSegments('1250*(-3)'));

  expect(runs.map(({ text }) => text)).toEqual(['1,250', '×', '(−3)']);
});

it('keeps the end of an expression that is too wide', () => {
  const segments = truncateStart(getSegments('888+999+555'), 3.5);

  expect(segments.map(({ text }) => text).join('')).toBe('…+555');
});
