import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, launchApp, pressButton, touchKeys } from './support/app';
import { FILL_ENTRY } from './support/entries';

/** The URL that the after-call notification opens. */
const CALCULATOR_URL = 'tanksum:///calculator';

describe('the after-call link', () => {
  const addLinkListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

  async function openLink(url) {
    const [, listener] = addLinkListener.mock.lastCall;
    await act(async () => listener({ url }));
    await advanceTime(0);
  }

  it.each([[[]], [['History']], [['Settings', 'Privacy policy']]])(
    'shows the one Calculator when the app was left after %j',
    async (buttons) => {
      await launchApp();
      for (const name of buttons) await pressButton(name);
      await openLink(CALCULATOR_URL);

      expect(screen.getByTestId('keypad')).toBeOnTheScreen();
      expect(router.canGoBack()).toBe(false);
    },
  );

  it('shows the Calculator when it launches the app', async () => {
    await launchApp({ url: '/calculator' });

    expect(screen.getByTestId('keypad')).toBeOnTheScreen();
  });
});

it('leads from an unknown link to the keypad', async () => {
  await launchApp({ url: '/no-such-screen' });
  expect(screen.getByText('This link leads nowhere')).toBeOnTheScreen();

  await pressButton('Go to keypad');

  expect(screen.getByTestId('keypad')).toBeOnTheScreen();
});

it('recovers from a render error on Try again, with the expression intact', async () => {
  await launchApp({ entries: [FILL_ENTRY] });
  await touchKeys('40*2');
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => undefined);
  // History formats dates while it renders.
  const getMonth = jest.spyOn(Date.prototype, 'getMonth').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await pressButton('History');
  getMonth.mockRestore();
  console.error.mockReset();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByTestId('expression', { includeHiddenElements: true })).toHaveTextContent(
    '40×2',
  );
});
