import { moveCaret, stepCaret } from './caret';
import { openExpression } from './editorState';
import { markCaret, openAtCaret, pressKeys } from '../../tests/support/keySequence';

describe('moveCaret', () => {
  it.each([
    [-1, '|40'],
    [1, '4|0'],
    [9, '40|'],
  ])('keeps index %i within the expression', (index, expected) => {
    expect(markCaret(moveCaret(openExpression('40'), index))).toBe(expected);
  });

  it.each([
    ['2*[2|60/19]', '2*|[260/19]'],
    ['2*[260/1|9]', '2*[260/19]|'],
    ['1.5e-|15', '1.5e-15|'],
  ])('snaps out of the literal in %s to its nearer edge', (target, expected) => {
    expect(markCaret(openAtCaret(target))).toBe(expected);
  });

  it('reopens a finished expression', () => {
    expect(moveCaret(pressKeys('40*1.75='), 1)).toEqual({ ...pressKeys('40*1.75'), caretIndex: 1 });
  });
});

describe('stepCaret', () => {
  it.each([
    ['40|', '4|0'],
    ['2*[1/3]|', '2*|[1/3]'],
    ['|40', '|40'],
  ])('steps left from %s to %s', (initial, expected) => {
    expect(markCaret(stepCaret(openAtCaret(initial), -1))).toBe(expected);
  });

  it.each([
    ['|40', '4|0'],
    ['|1e15*2', '1e15|*2'],
    ['40|', '40|'],
  ])('steps right from %s to %s', (initial, expected) => {
    expect(markCaret(stepCaret(openAtCaret(initial), 1))).toBe(expected);
  });
});
