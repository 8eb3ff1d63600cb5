import { screen, within } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl, touchKeys } from './support/app';
import { FILL_ENTRY } from './support/entries';
import { HISTORY_KEY } from './support/memoryStorage';
import { US_LOCALE } from './support/testServices';

async function switchLanguage(languageName) {
  await pressButton('Settings');
  await pressButton('Language, English');
  await pressControl('radio', languageName);
}

it('shows a German result with a comma and stores it with a point', async () => {
  const { storage } = await launchApp({ settings: { language: 'de' } });
  await touchKeys('2.75+0=');

  expect(screen.getByTestId('result')).toHaveTextContent('2,75');
  expect(storage.getDocument(HISTORY_KEY)).toMatchObject([
    { expression: '2.75+0', result: '2.75' },
  ]);
});

it("labels the decimal key with the language's mark", async () => {
  await launchApp({ settings: { language: 'fr' } });

  expect(screen.getByTestId('key-decimal')).toHaveTextContent(',');
});

it("uses the device's regional separators for the device's own language", async () => {
  await launchApp({
    deviceLocale: { ...US_LOCALE, regionCode: 'DE', decimalSeparator: ',', groupSeparator: '.' },
  });
  await touchKeys('1234567.5');

  expect(screen.getByTestId('expression')).toHaveTextContent('1.234.567,5');
});

it('groups in the Indian way in Hindi', async () => {
  await launchApp({ settings: { language: 'hi' } });
  await touchKeys('1234567.5');

  expect(screen.getByTestId('expression')).toHaveTextContent('12,34,567.5');
});

it('continues an expression after the language changes', async () => {
  await launchApp();
  await touchKeys('1250*1.');
  await switchLanguage('Deutsch');
  await pressButton('Zurück');
  await touchKeys('75');

  expect(screen.getByTestId('expression')).toHaveTextContent('1.250×1,75');
});

it.each([
  [false, '6:42 PM'],
  [true, '18:42'],
])('writes the time of a row, when uses24HourClock is %s, as %s', async (uses24HourClock, time) => {
  await launchApp({
    entries: [FILL_ENTRY],
    url: '/history',
    deviceLocale: { ...US_LOCALE, uses24HourClock },
  });

  expect(screen.getByText(time)).toBeOnTheScreen();
});

describe('Arabic', () => {
  it('mirrors the screens without a restart', async () => {
    await launchApp();
    await switchLanguage('العربية');

    expect(screen.getByTestId('layout-root')).toHaveStyle({ direction: 'rtl' });
  });

  it.each(['keypad', 'display'])('keeps the %s left to right', async (testId) => {
    await launchApp({ settings: { language: 'ar' } });

    expect(screen.getByTestId(testId)).toHaveStyle({ direction: 'ltr' });
  });

  it('puts the sign of −5 on the left in both Calculator and History', async () => {
    const leftToRight = { direction: 'ltr', writingDirection: 'ltr' };
    await launchApp({ settings: { language: 'ar' } });
    await touchKeys('4-9=');
    expect(within(screen.getByTestId('result')).getByText('−5')).toHaveStyle(leftToRight);

    await pressButton('السجل');

    expect(within(screen.getByTestId('history-entry')).getByText('−5')).toHaveStyle(leftToRight);
  });
});
