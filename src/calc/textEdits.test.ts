import { insertExpression, setLeadingOperand } from './editor';
import { openExpression } from './editorState';
import { markCaret, openAtCaret, pressKeys } from '../../tests/support/keySequence';

describe('insertExpression', () => {
  it.each([
    ['|', '40*1.75', '40*1.75|'],
    ['70+|', '64.5', '70+64.5|'],
    ['|*1.75', '40', '40|*1.75'],
  ])('inserts at the caret of %s', (initial, text, expected) => {
    expect(markCaret(insertExpression(openAtCaret(initial), text).state)).toBe(expected);
  });

  it.each([
    ['12|', '5', '12*5|'],
    ['|12', '5', '5|*12'],
    ['12|34', '5', '12*5|*34'],
    ['1e15|', '2', '1e15*2|'],
    ['(2)|', '(3)', '(2)*(3)|'],
  ])('separates the text from a neighbouring operand in %s', (initial, text, expected) => {
    expect(markCaret(insertExpression(openAtCaret(initial), text).state)).toBe(expected);
  });

  it.each([
    ['|', '-5', '-5|'],
    ['(|', '-5', '(-5|'],
    ['3|', '-5', '3-5|'],
    ['3*|', '-5', '3*(-5)|'],
    ['3-|', '-[1/3]', '3-(-[1/3])|'],
    ['-|', '-5+2', '-(-5)+2|'],
  ])('keeps a negative value negative in %s', (initial, text, expected) => {
    expect(markCaret(insertExpression(openAtCaret(initial), text).state)).toBe(expected);
  });

  it.each([
    ['5|', '*2', '5*2|'],
    ['5+|', '*2', '5*2|'],
  ])('continues %s with text that starts with an operator', (initial, text, expected) => {
    expect(markCaret(insertExpression(openAtCaret(initial), text).state)).toBe(expected);
  });

  it.each([
    ['|', '+5', '5|'],
    ['-|', '+5', '-5|'],
  ])('drops a leading plus in %s, where no operand precedes', (initial, text, expected) => {
    expect(markCaret(insertExpression(openAtCaret(initial), text).state)).toBe(expected);
  });

  it.each(['7', '-7'])('starts anew with %s after a result', (text) => {
    expect(insertExpression(pressKeys('2+3='), text).state).toEqual(openExpression(text));
  });

  it('continues exactly from a result when the text starts with an operator', () => {
    expect(insertExpression(pressKeys('1/3='), '*3').state.preview).toBe('1');
  });

  it('refuses text that would exceed the length limit', () => {
    const state = pressKeys('2+');

    expect(insertExpression(state, '1'.repeat(119))).toEqual({ state, outcome: 'tooLong' });
  });

  it('ignores empty text', () => {
    const state = pressKeys('2+3=');

    expect(insertExpression(state, '')).toEqual({ state, outcome: 'ignored' });
  });
});

describe('setLeadingOperand', () => {
  it.each(['', '2+3='])('starts a new expression after "%s"', (sequence) => {
    expect(setLeadingOperand(pressKeys(sequence), '70').state).toEqual(openExpression('70'));
  });

  it.each(['12.5/520', '-3/520', '[1/3]/520', '/520'])(
    'replaces the leading number of %s',
    (expression) => {
      expect(markCaret(setLeadingOperand(openExpression(expression), '70').state)).toBe('70/520|');
    },
  );

  it('goes in front of a group with a multiplication', () => {
    expect(setLeadingOperand(pressKeys('(1+2)'), '70').state.expression).toBe('70*(1+2)');
  });

  it('refuses an operand that would exceed the length limit', () => {
    const state = openExpression(`1+${'1'.repeat(118)}`);

    expect(setLeadingOperand(state, '70')).toEqual({ state, outcome: 'tooLong' });
  });
});
