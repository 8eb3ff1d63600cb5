import { screen, within } from '@testing-library/react-native';

import { createStores } from '@/state/stores';

import {
  advanceTime,
  launchApp,
  longPressElement,
  mountStores,
  performGesture,
  pressButton,
  resizeWindow,
  touchKeys,
} from './support/app';
import { HISTORY_KEY } from './support/memoryStorage';
import { createTestServices } from './support/testServices';

describe('display', () => {
  it('shows a zero before anything is typed', async () => {
    await launchApp();

    expect(screen.getByTestId('expression')).toHaveTextContent('0');
  });

  it('groups numbers while they are typed', async () => {
    await launchApp();
    await touchKeys('7000+700000');

    expect(screen.getByTestId('expression')).toHaveTextContent('7,000+700,000');
  });

  it('shows no preview or message after = on an incomplete expression', async () => {
    await launchApp();
    await touchKeys('40*=');

    expect(screen.getByTestId('preview')).toBeEmptyElement();
  });

  it('reports a result that is too large', async () => {
    await launchApp();
    await touchKeys(`${'9'.repeat(101)}=`);

    expect(screen.getByText('Result is too large')).toBeOnTheScreen();
  });

  it('lets the next key clear an error and continue the expression', async () => {
    await launchApp();
    await touchKeys('5/0=.5');

    expect(screen.queryByText("Can't divide by zero")).toBeNull();
    expect(screen.getByTestId('preview')).toHaveTextContent('10');
  });

  it('continues exactly from a rounded result', async () => {
    await launchApp();
    await touchKeys('520/38=*38=');

    expect(screen.getByTestId('expression')).toHaveTextContent('13.6842105263…×38');
    expect(screen.getByTestId('result')).toHaveTextContent('520');
  });

  it('explains the length limit for a moment', async () => {
    await launchApp();
    await touchKeys('1'.repeat(121));
    expect(screen.getByText('The limit is 120 characters')).toBeOnTheScreen();

    await advanceTime(3000);

    expect(screen.queryByText('The limit is 120 characters')).toBeNull();
  });

  it('saves one row when = is pressed twice', async () => {
    const { storage } = await launchApp();
    await touchKeys('2+2==');

    expect(storage.getDocument(HISTORY_KEY)).toMatchObject([{ tag: 'Plain', result: '4' }]);
  });
});

describe('keys', () => {
  it('counts the open groups on the parenthesis key', async () => {
    await launchApp();
    await touchKeys('((');

    expect(within(screen.getByTestId('key-parenthesis')).getByText('2')).toBeOnTheScreen();
  });

  it('clears the expression on a long press of backspace', async () => {
    await launchApp();
    await touchKeys('123+4');
    await performGesture('key-backspace-long-press');

    expect(screen.getByTestId('expression')).toHaveTextContent('0');
  });

  it('keeps the mode on C', async () => {
    await launchApp();
    await pressButton('Fill');
    await touchKeys('40C');

    expect(screen.getByTestId('mode-fill')).toBeSelected();
  });
});

describe('copy', () => {
  it.each([
    ['Result', '2480+0.5='],
    ['Preview', '2480+0.5'],
  ])('copies a long-pressed %s without group separators', async (name, keys) => {
    const { clipboard } = await launchApp();
    await touchKeys(keys);
    await longPressElement(screen.getByLabelText(`${name}: 2,480.5`));

    expect(clipboard.writeText).toHaveBeenCalledWith('2480.5');
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  it('says so when the clipboard rejects the text', async () => {
    const { clipboard } = await launchApp();
    clipboard.writeText.mockRejectedValue(new Error('Injected failure'));
    await touchKeys('2+2=');
    await longPressElement(screen.getByLabelText('Result: 4'));

    expect(screen.getByText("Couldn't copy. Try again.")).toBeOnTheScreen();
  });
});

describe('rotation and folding', () => {
  it.each([
    [844, 390],
    [352, 339],
    [673, 841],
  ])('continues an expression after the window becomes %i×%i', async (width, height) => {
    await launchApp();
    await touchKeys('40*1.');
    await resizeWindow(width, height);
    await touchKeys('75');

    expect(screen.getByTestId('preview')).toHaveTextContent('70');
  });

  it('keeps the expression when the root component remounts', async () => {
    const stores = createStores(createTestServices());
    await mountStores(stores);
    await touchKeys('40*1.');
    screen.unmount();
    await mountStores(stores);

    expect(screen.getByTestId('expression')).toHaveTextContent('40×1.');
  });
});
