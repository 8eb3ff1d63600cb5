import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  advanceTime,
  getHistoryRows,
  launchApp,
  longPressElement,
  performAccessibilityAction,
  pressButton,
  touchKeys,
} from './support/app';
import { FILL_ENTRY } from './support/entries';

/** The width inside the display at 390×844. The line of text is aligned to its right edge. */
const VIEWPORT_WIDTH = 318;

function layOutLine(lineWidth) {
  fireEvent(screen.getByTestId('expression-line'), 'layout', {
    nativeEvent: { layout: { width: lineWidth } },
  });
}

function tapExpression(offsetInLine, lineWidth) {
  layOutLine(lineWidth);
  const expression = screen.getByTestId('expression');
  fireEvent(expression, 'pressIn', {
    nativeEvent: { locationX: VIEWPORT_WIDTH - lineWidth + offsetInLine },
  });
  fireEvent.press(expression);
}

async function pasteText({ clipboard }, text, actionName = 'Paste') {
  await clipboard.writeText(text);
  await longPressElement(screen.getByTestId('expression'));
  await pressButton(actionName);
}

describe('caret', () => {
  it('changes only the tapped number of a restored row', async () => {
    await launchApp({ entries: [FILL_ENTRY], url: '/history' });
    fireEvent.press(getHistoryRows()[0]);
    tapExpression(57, 170);
    await touchKeys('<<52');

    expect(screen.getByTestId('expression')).toHaveTextContent('52×1.75');
  });

  it('stays beside the same digit as group separators come and go', async () => {
    await launchApp();
    await touchKeys('129');
    await performAccessibilityAction(screen.getByTestId('expression'), 'decrement');
    await touchKeys('3456<<<7');

    expect(screen.getByTestId('expression')).toHaveTextContent('12,379');
  });

  it('is scrolled into view at the end of a line that is wider than the display', async () => {
    await launchApp();
    await touchKeys('8'.repeat(40));
    layOutLine(800);
    await advanceTime(20);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      x: 800 - VIEWPORT_WIDTH,
      animated: false,
    });
  });

  it('tells a screen reader where it is', async () => {
    await launchApp();
    await touchKeys('40*25');
    await performAccessibilityAction(screen.getByTestId('expression'), 'decrement');

    expect(screen.getByTestId('expression')).toHaveAccessibilityValue({
      text: '40×25, cursor after 2',
    });
  });

  it('explains why backspace keeps the operator between two decimals', async () => {
    await launchApp();
    await touchKeys('1.5+2.');
    await performAccessibilityAction(screen.getByTestId('expression'), 'decrement');
    await performAccessibilityAction(screen.getByTestId('expression'), 'decrement');
    await touchKeys('<');

    expect(screen.getByText('Type another operator to replace this one')).toBeOnTheScreen();
  });

  it('goes to the tapped position of an evaluated expression', async () => {
    await launchApp();
    await touchKeys('40*2=');
    fireEvent(screen.getByTestId('expression'), 'pressIn', { nativeEvent: { locationX: 13 } });
    fireEvent.press(screen.getByTestId('expression'));
    await touchKeys('5');

    expect(screen.getByTestId('expression')).toHaveTextContent('450×2');
  });

  it('reopens an evaluated expression at its end on a click without a position', async () => {
    await launchApp();
    await touchKeys('40*2=');
    fireEvent.press(screen.getByTestId('expression'));
    await touchKeys('5');

    expect(screen.getByTestId('expression')).toHaveTextContent('40×25');
  });
});

describe('paste', () => {
  it('does not read the clipboard until Paste is chosen', async () => {
    const { clipboard } = await launchApp();
    await longPressElement(screen.getByTestId('expression'));
    await pressButton('Cancel');

    expect(clipboard.readText).not.toHaveBeenCalled();
  });

  it('inserts a price at the caret', async () => {
    const services = await launchApp();
    await touchKeys('2*');
    await pasteText(services, '$1,234.50');

    expect(screen.getByTestId('expression')).toHaveTextContent('2×1,234.50');
  });

  it('subtracts a pasted discount', async () => {
    const services = await launchApp();
    await touchKeys('70');
    await pasteText(services, '−5 %');

    expect(screen.getByTestId('preview')).toHaveTextContent('66.5');
  });

  it('keeps the second half of a double tap on Paste from the keys', async () => {
    await pasteText(await launchApp(), '1.75');
    expect(screen.getByTestId('touch-guard')).toHaveStyle({ pointerEvents: 'none' });

    await advanceTime(300);

    expect(screen.getByTestId('touch-guard')).not.toHaveStyle({ pointerEvents: 'none' });
  });

  it('reads 0.045 as 0,045 in Italian', async () => {
    const services = await launchApp({ settings: { language: 'it' } });
    await pasteText(services, '0.045', 'Incolla');

    expect(screen.getByTestId('expression')).toHaveTextContent('0,045');
  });

  it.each([
    [/^1,759,/, '1,759'],
    [/^1759,/, '1.759'],
  ])('offers for 1.759 in German the reading %s', async (optionName, expected) => {
    const services = await launchApp({ settings: { language: 'de' } });
    await pasteText(services, '1.759', 'Einfügen');
    await pressButton(optionName);

    expect(screen.getByTestId('expression')).toHaveTextContent(expected);
  });

  it.each([
    { cause: 'a word', text: 'about 40', message: /“about” is not a number/ },
    { cause: 'two decimal marks', text: '1.2.3', message: /“1.2.3” can't be read as one number/ },
    { cause: 'an open parenthesis', text: '2*(3', message: /isn't a calculation/ },
    { cause: 'an empty clipboard', text: '', message: /no number on the clipboard/ },
    { cause: '1 MB of digits', text: '1'.repeat(1_000_000), message: /too long/ },
  ])('names the cause when it refuses $cause', async ({ text, message }) => {
    await pasteText(await launchApp(), text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('leaves the expression as it was after a refusal', async () => {
    const services = await launchApp();
    await touchKeys('40*');
    await pasteText(services, 'about 40');
    fireEvent.press(screen.getByText('Close'));

    expect(screen.getByTestId('expression')).toHaveTextContent('40×');
  });

  it('says so when the clipboard cannot be read', async () => {
    const services = await launchApp();
    services.clipboard.readText.mockRejectedValue(new Error('Injected failure'));
    await pasteText(services, '40');

    expect(screen.getByText(/clipboard couldn't be read/)).toBeOnTheScreen();
  });
});
