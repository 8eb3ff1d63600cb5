import { markCaret, openAtCaret, pressKeys } from '../../tests/support/keySequence';

describe('at the end of the expression', () => {
  it.each([
    ['.', '0.'],
    ['5+.', '5+0.'],
  ])('puts a 0 before the decimal mark in %s', (sequence, expected) => {
    expect(pressKeys(sequence).expression).toBe(expected);
  });

  it.each([
    ['1.2.3', '1.23'],
    ['1..', '1.'],
  ])('ignores the second decimal mark in %s', (sequence, expected) => {
    expect(pressKeys(sequence).expression).toBe(expected);
  });

  it.each([
    ['007', '7'],
    ['5+00', '5+0'],
    ['100.007', '100.007'],
  ])('drops only the leading zeros of %s', (sequence, expected) => {
    expect(pressKeys(sequence).expression).toBe(expected);
  });

  it.each([
    ['5+*', '5*'],
    ['5*-', '5-'],
  ])('replaces the previous operator in %s', (sequence, expected) => {
    expect(pressKeys(sequence).expression).toBe(expected);
  });

  it.each([
    ['5%+', '5%+'],
    ['5+%', '5+'],
  ])('neither replaces a percent sign nor replaces with one in %s', (sequence, expected) => {
    expect(pressKeys(sequence).expression).toBe(expected);
  });

  it.each([
    ['-3', '-3'],
    ['3*(-3)', '3*(-3)'],
  ])('enters a sign at the start of the expression or a group in %s', (sequence, expected) => {
    expect(pressKeys(sequence).expression).toBe(expected);
  });

  it.each([
    ['+*/%5', '5'],
    ['(*%', '('],
    ['-*', '-'],
  ])(
    'ignores other operators at the start of the expression or a group in %s',
    (sequence, expected) => {
      expect(pressKeys(sequence).expression).toBe(expected);
    },
  );

  it.each([
    ['(((', '((('],
    ['(1+(', '(1+('],
    ['(1+2(', '(1+2)'],
    ['(5%(', '(5%)'],
  ])('closes a group only when one is open and an operand precedes in %s', (sequence, expected) => {
    expect(pressKeys(sequence).expression).toBe(expected);
  });

  it.each([
    ['(2)3', '(2)*3'],
    ['5%2', '5%*2'],
    ['5%.', '5%*0.'],
    ['2(', '2*('],
    ['(2)(', '(2)*('],
  ])('inserts a visible multiplication in %s', (sequence, expected) => {
    expect(pressKeys(sequence).expression).toBe(expected);
  });

  it.each([
    ['1.75⌫', '1.7'],
    ['12+⌫⌫', '1'],
    ['⌫5', '5'],
  ])('deletes one character for each backspace in %s', (sequence, expected) => {
    expect(pressKeys(sequence).expression).toBe(expected);
  });
});

describe('at the caret', () => {
  it.each([
    ['4|*1.75', '5', '45|*1.75'],
    ['1|75', '.', '1.|75'],
    ['|5', '.', '0.|5'],
    ['12|34', '+', '12+|34'],
    ['|5', '-', '-|5'],
  ])('inserts into %s', (initial, sequence, expected) => {
    expect(markCaret(pressKeys(sequence, openAtCaret(initial)))).toBe(expected);
  });

  it.each([
    ['4|0*1.75', '⌫5', '5|0*1.75'],
    ['1|005', '⌫2', '2|005'],
  ])('keeps the zeros after the caret in %s', (initial, sequence, expected) => {
    expect(markCaret(pressKeys(sequence, openAtCaret(initial)))).toBe(expected);
  });

  it.each([
    ['0|.5', '7', '7|.5'],
    ['|5', '0', '|5'],
  ])('adds no leading zero to %s', (initial, sequence, expected) => {
    expect(markCaret(pressKeys(sequence, openAtCaret(initial)))).toBe(expected);
  });

  it.each([
    ['|1.5', '.', '|1.5'],
    ['1|2.5', '.', '1|2.5'],
  ])('ignores a decimal mark in %s, whose number has one', (initial, sequence, expected) => {
    expect(markCaret(pressKeys(sequence, openAtCaret(initial)))).toBe(expected);
  });

  it.each([
    ['12+|34', '⌫', '12|34'],
    ['1.5+|2', '⌫', '1.5|2'],
  ])('joins two numbers when the operator in %s is deleted', (initial, sequence, expected) => {
    expect(markCaret(pressKeys(sequence, openAtCaret(initial)))).toBe(expected);
  });

  it.each([
    ['1.5+|2.5', '⌫', '1.5+|2.5'],
    ['1e15+|2', '⌫', '1e15+|2'],
    ['2+|1e15', '⌫', '2+|1e15'],
    ['[1/3]*|3', '⌫', '[1/3]*|3'],
    ['2+|(3)', '⌫', '2+|(3)'],
    ['5%+|2', '⌫', '5%+|2'],
  ])(
    'keeps the operator in %s, whose operands cannot form one number',
    (initial, sequence, expected) => {
      expect(markCaret(pressKeys(sequence, openAtCaret(initial)))).toBe(expected);
    },
  );

  it.each([
    ['1.5+|2.5', '⌫*', '1.5*|2.5'],
    ['4*-|2', '+', '4+|2'],
  ])('replaces the operator before the caret in %s', (initial, sequence, expected) => {
    expect(markCaret(pressKeys(sequence, openAtCaret(initial)))).toBe(expected);
  });

  it.each([
    ['5|+3', '*2', '5*2|+3'],
    ['5|-3', '*2', '5*2|-3'],
  ])('keeps the operator after the caret in %s', (initial, sequence, expected) => {
    expect(markCaret(pressKeys(sequence, openAtCaret(initial)))).toBe(expected);
  });

  it.each([
    ['1e15|', '2', '1e15*2|'],
    ['|1e15', '23', '23|*1e15'],
    ['[1/3]|', '.', '[1/3]*0.|'],
    ['|(3)', '2', '2|*(3)'],
    ['1|2', '%', '1%|*2'],
    ['(1|2', ')', '(1)|*2'],
  ])('separates the new text in %s from a neighbouring operand', (initial, sequence, expected) => {
    expect(markCaret(pressKeys(sequence, openAtCaret(initial)))).toBe(expected);
  });

  it.each([
    ['2*[260/19]|', '⌫', '2*|'],
    ['1.5e-15|*2', '⌫', '|*2'],
  ])('deletes the fraction or scientific literal in %s whole', (initial, sequence, expected) => {
    expect(markCaret(pressKeys(sequence, openAtCaret(initial)))).toBe(expected);
  });

  it.each([
    ['(1+2|)*3', '(', '(1+2*(|)*3'],
    ['(1|)*(2', '(', '(1*(|)*(2'],
  ])(
    'opens a group in %s, whose enclosing group is already closed',
    (initial, sequence, expected) => {
      expect(markCaret(pressKeys(sequence, openAtCaret(initial)))).toBe(expected);
    },
  );

  it.each([
    ['|-5', '-', '|-5'],
    ['-|5', '-', '-|5'],
  ])('adds no second sign to %s', (initial, sequence, expected) => {
    expect(markCaret(pressKeys(sequence, openAtCaret(initial)))).toBe(expected);
  });
});
