import { countOpenGroups, isSingleDivision, startsWithOperand } from './structure';

describe('countOpenGroups', () => {
  it.each([
    ['(1+2)', 0],
    ['((1+2)*(', 2],
    ['1)*(2', 1],
  ])('counts the unclosed groups of %s as %i', (expression, expected) => {
    expect(countOpenGroups(expression)).toBe(expected);
  });
});

describe('startsWithOperand', () => {
  it.each([
    ['70', '70'],
    ['70/520*340', '70'],
    ['-[1/3]*2', '-[1/3]'],
  ])('finds that %s starts with %s', (expression, operand) => {
    expect(startsWithOperand(expression, operand)).toBe(true);
  });

  it.each(['705*2', '70.5', '70e2', '-70', '2*70', ''])(
    'finds that "%s" does not start with 70',
    (expression) => {
      expect(startsWithOperand(expression, '70')).toBe(false);
    },
  );
});

describe('isSingleDivision', () => {
  it.each(['520/38', '-5.5/2', '[260/19]/2'])('accepts %s', (expression) => {
    expect(isSingleDivision(expression)).toBe(true);
  });

  it.each(['520/', '520*38', '520/38*50', '80/10%', '[260/19]'])('rejects %s', (expression) => {
    expect(isSingleDivision(expression)).toBe(false);
  });
});
