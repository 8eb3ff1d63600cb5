import { applyKey } from './editor';
import { EMPTY_EDITOR_STATE, openExpression } from './editorState';
import { markCaret, pressKeys } from '../../tests/support/keySequence';

describe('preview', () => {
  it.each([
    ['12.5*1.8', '22.5'],
    ['5%', '0.05'],
    ['5/0.5', '10'],
  ])('shows the value of %s', (sequence, expected) => {
    expect(pressKeys(sequence).preview).toBe(expected);
  });

  it.each(['5+', '2*(3+5', '42', '-42', '[1/3]', '5/0', '1e100*2'])(
    'is blank, without an error, for %s',
    (expression) => {
      expect(openExpression(expression)).toMatchObject({ preview: null, error: 'none' });
    },
  );
});

describe('equals', () => {
  it('keeps the expression and sets the result', () => {
    expect(applyKey(pressKeys('40*1.75'), '=')).toEqual({
      outcome: 'evaluated',
      state: {
        expression: '40*1.75',
        caretIndex: 7,
        preview: null,
        lastResult: '70',
        error: 'none',
      },
    });
  });

  it.each([
    ['5+', 'syntax'],
    ['5/0', 'divByZero'],
    ['1e100*2', 'overflow'],
  ])('fails on %s with %s', (expression, error) => {
    expect(applyKey(openExpression(expression), '=')).toMatchObject({
      outcome: 'failed',
      state: { expression, lastResult: null, error },
    });
  });

  it.each(['', '2+3='])('is ignored after "%s"', (sequence) => {
    const state = pressKeys(sequence);

    expect(applyKey(state, '=')).toEqual({ state, outcome: 'ignored' });
  });
});

describe('after an error', () => {
  it('keeps the expression editable', () => {
    expect(pressKeys('5/0=.5=').lastResult).toBe('10');
  });

  it.each(['.', '⌫', '0'])('clears the error on the key %s', (key) => {
    expect(pressKeys(`5/0=${key}`).error).toBe('none');
  });
});

describe('after a result', () => {
  it.each([
    ['2+3=7', '7'],
    ['2+3=.', '0.'],
    ['2+3=(', '('],
  ])('starts a new expression on %s', (sequence, expected) => {
    expect(pressKeys(sequence).expression).toBe(expected);
  });

  it.each([
    ['2+3=*', '5*'],
    ['2+3=-', '5-'],
    ['2+3=%', '5%'],
    ['4-9=*2', '-5*2'],
    ['520/38=*38', '[260/19]*38'],
  ])('continues from the result on %s', (sequence, expected) => {
    expect(pressKeys(sequence).expression).toBe(expected);
  });

  it.each([
    ['520/38=*38=', '520'],
    ['1/3=*3=', '1'],
    ['-1/3=/7=*21=', '-1'],
  ])('continues exactly on %s', (sequence, expected) => {
    expect(pressKeys(sequence).lastResult).toBe(expected);
  });

  it('reopens the whole expression on backspace', () => {
    expect(pressKeys('2+3=⌫')).toEqual(pressKeys('2+3'));
  });
});

describe('length limit', () => {
  it('accepts the 120th character', () => {
    expect(pressKeys('1'.repeat(120)).expression).toHaveLength(120);
  });

  it('refuses the 121st character', () => {
    const state = openExpression('1'.repeat(120));

    expect(applyKey(state, '1')).toEqual({ state, outcome: 'tooLong' });
  });

  it('counts an inserted multiplication', () => {
    expect(applyKey(openExpression('1'.repeat(119)), 'parenthesis').outcome).toBe('tooLong');
  });

  it('replaces an operator in a full expression', () => {
    const digits = '1'.repeat(119);

    expect(markCaret(pressKeys('*', openExpression(`${digits}+`)))).toBe(`${digits}*|`);
  });
});

it.each(['2+3', '2+3=', '5/0='])('clears everything after %s', (sequence) => {
  expect(pressKeys(`${sequence}C`)).toEqual(EMPTY_EDITOR_STATE);
});

it.each(['5', '%', '='] as const)(
  'returns only the editor fields of a larger state on the key %s',
  (key) => {
    const storeState = { ...pressKeys('2+'), mode: 'Fill' };

    expect(applyKey(storeState, key).state).not.toHaveProperty('mode');
  },
);
