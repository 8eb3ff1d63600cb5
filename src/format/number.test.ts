import { formatClipboardText, formatNumber } from './number';

const ENGLISH = { decimalSeparator: '.', groupSeparator: ',', usesIndianGrouping: false };
const GERMAN = { decimalSeparator: ',', groupSeparator: '.', usesIndianGrouping: false };

describe('formatNumber', () => {
  it.each([
    ['999', '999'],
    ['1000', '1,000'],
    ['123456.789012', '123,456.789012'],
  ])('groups only the integer digits of %s', (canonical, expected) => {
    expect(formatNumber(canonical, ENGLISH)).toBe(expected);
  });

  it('keeps every digit of the longest result', () => {
    expect(formatNumber('999999999999999.9999999999', GERMAN)).toBe(
      '999.999.999.999.999,9999999999',
    );
  });

  it('puts a true minus sign before a negative number', () => {
    expect(formatNumber('-123456', ENGLISH)).toBe('−123,456');
  });

  it.each([
    ['1.5e15', '1,5e15'],
    ['1e100', '1e100'],
    ['-3.25e-13', '−3,25e−13'],
  ])('localizes the scientific number %s', (canonical, expected) => {
    expect(formatNumber(canonical, GERMAN)).toBe(expected);
  });
});

describe('formatClipboardText', () => {
  it('omits group separators', () => {
    expect(formatClipboardText('2480.5', ENGLISH)).toBe('2480.5');
  });

  it('uses the decimal mark of the locale', () => {
    expect(formatClipboardText('2480.5', GERMAN)).toBe('2480,5');
  });

  it('keeps the ASCII minus', () => {
    expect(formatClipboardText('-1.5e-13', ENGLISH)).toBe('-1.5e-13');
  });
});
