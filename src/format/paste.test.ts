import { parsePastedText } from './paste';

const ENGLISH = { decimalSeparator: '.', groupSeparator: ',', usesIndianGrouping: false };
const GERMAN = { decimalSeparator: ',', groupSeparator: '.', usesIndianGrouping: false };

describe.each([
  ['English', ENGLISH],
  ['German', GERMAN],
])('in %s', (_, numberFormat) => {
  it.each([
    ['$1,234.50', '1234.50'],
    ['1.234,50 €', '1234.50'],
    ['1 234,50', '1234.50'],
    ['1\u00A0234\u202F567,5', '1234567.5'],
    ["1'234.50", '1234.50'],
    ['1’234', '1234'],
    ['12,34,567', '1234567'],
    ['1.234.567', '1234567'],
  ])('reads the separators of %j', (text, expression) => {
    expect(parsePastedText(text, numberFormat)).toEqual({ kind: 'expression', expression });
  });

  it.each([
    ['1.75', '1.75'],
    ['0.125', '0.125'],
    ['0.045', '0.045'],
    ['1234,567', '1234.567'],
    [',5', '0.5'],
    ['1.759e15', '1.759e15'],
  ])('reads the mark in %j as decimal, since it cannot be grouping', (text, expression) => {
    expect(parsePastedText(text, numberFormat)).toEqual({ kind: 'expression', expression });
  });

  it.each([
    ['R$ 5,79', '5.79'],
    ['6,49 zł', '6.49'],
    ['₹1,23,456.50', '123456.50'],
    ['Rs.50', '50'],
    ['￥170', '170'],
    ['170円', '170'],
    ['58,40 руб.', '58.40'],
    ['-$5.25', '-5.25'],
    ['EUR 70', '70'],
  ])('drops the currency of %j', (text, expression) => {
    expect(parsePastedText(text, numberFormat)).toEqual({ kind: 'expression', expression });
  });

  it.each([
    ['45,-', '45'],
    ['₹500/-', '500'],
    ['1.759,– €', '1759'],
    ['1,75⁹ €', '1.759'],
    ['$3.49⁹', '3.499'],
  ])('reads the price notation %j', (text, expression) => {
    expect(parsePastedText(text, numberFormat)).toEqual({ kind: 'expression', expression });
  });

  it.each([
    ['١٬٢٣٤٫٥', '1234.5'],
    ['١٫٧٥٩', '1.759'],
    ['۴۵', '45'],
    ['१२३.५', '123.5'],
    ['（４０＋２）＊１．５＝', '(40+2)*1.5'],
  ])('converts the digits of %j', (text, expression) => {
    expect(parsePastedText(text, numberFormat)).toEqual({ kind: 'expression', expression });
  });

  it.each([
    ['4 x -2', '4*-2'],
    ['40×1,75 − 5 %', '40*1.75-5%'],
    ['520 ÷ 38 – 1', '520/38-1'],
    ['× 2', '*2'],
    ['5/0', '5/0'],
    ['1.5E+3', '1.5e3'],
    ['4.5E-02', '4.5e-2'],
  ])('reads the expression %j', (text, expression) => {
    expect(parsePastedText(text, numberFormat)).toEqual({ kind: 'expression', expression });
  });

  it.each([
    [' 70\r\n', '70'],
    ['\u200F\u202A-5\u202C', '-5'],
    ['40*2 =', '40*2'],
    ['=40*2', '40*2'],
    ['1.75.', '1.75'],
  ])('drops what surrounds the value in %j', (text, expression) => {
    expect(parsePastedText(text, numberFormat)).toEqual({ kind: 'expression', expression });
  });

  it.each([
    '1.2.3',
    '12 34',
    '1,23,4',
    '1, 2',
    '1,234 567.5',
    '45,-3',
    '1e5 3',
    '10⁹',
    '(45.00)',
    '-.50',
  ])('refuses %j as an invalid number', (text) => {
    expect(parsePastedText(text, numberFormat)).toEqual({
      kind: 'refused',
      reason: 'invalidNumber',
      excerpt: text,
    });
  });

  it.each(['12\n345', '12\t345', '12\n-5', '1€500', '$12 $345', '12  345'])(
    'does not combine the two numbers in %j',
    (text) => {
      expect(parsePastedText(text, numberFormat).kind).toBe('refused');
    },
  );
});

describe('a number whose mark can be decimal or grouping', () => {
  it.each([
    ['1,759', GERMAN],
    ['1.759', ENGLISH],
  ])('reads %s as decimal where that is the local mark', (text, numberFormat) => {
    expect(parsePastedText(text, numberFormat)).toEqual({
      kind: 'expression',
      expression: '1.759',
    });
  });

  it.each([
    ['1.759', GERMAN],
    ['1,759', ENGLISH],
  ])('offers both readings of %s where the mark is foreign', (number, numberFormat) => {
    expect(parsePastedText(`40 x ${number} €`, numberFormat)).toEqual({
      kind: 'ambiguous',
      number,
      decimalReading: '40*1.759',
      groupedReading: '40*1759',
    });
  });

  it('offers both readings when another number contradicts the local mark', () => {
    expect(parsePastedText('1,234.50+1,000', GERMAN)).toEqual({
      kind: 'ambiguous',
      number: '1,000',
      decimalReading: '1234.50+1.000',
      groupedReading: '1234.50+1000',
    });
  });
});

describe('refusals', () => {
  it.each(['', ' \n', '\u200E'])('refuses %j as empty', (text) => {
    expect(parsePastedText(text, ENGLISH)).toMatchObject({ reason: 'empty', excerpt: '' });
  });

  it.each([
    ['about 40', 'about'],
    ['max 40', 'max'],
    ['1.75 €/L', 'L'],
    ['5²', '²'],
    ['6:42', ':'],
    ['1·75', '·'],
    ['€', '€'],
  ])('names the unsupported part of %j', (text, excerpt) => {
    expect(parsePastedText(text, ENGLISH)).toMatchObject({ reason: 'unsupportedText', excerpt });
  });

  it.each(['40*', '2(3)', '(1+2', '45-', '1e101'])(
    'refuses %j as an invalid expression',
    (text) => {
      expect(parsePastedText(text, ENGLISH)).toMatchObject({ reason: 'invalidExpression' });
    },
  );

  it.each([121, 1_000_000])('refuses %i digits as too long', (length) => {
    expect(parsePastedText('1'.repeat(length), ENGLISH)).toMatchObject({ reason: 'tooLong' });
  });

  it('applies the length limit after cleaning', () => {
    expect(parsePastedText(`$10${' + $1'.repeat(59)}`, ENGLISH).kind).toBe('expression');
  });

  it('shortens a long excerpt without splitting a character', () => {
    expect(parsePastedText('🚗'.repeat(30), ENGLISH)).toMatchObject({
      excerpt: `${'🚗'.repeat(15)}…`,
    });
  });
});
