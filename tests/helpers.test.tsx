import { fireEvent, screen } from '@testing-library/react-native';

import { getHistoryRows, launchApp, pressButton, touchKeys } from './support/app';
import { COST_ENTRY, FILL_ENTRY, RANGE_ENTRY } from './support/entries';
import { HISTORY_KEY } from './support/memoryStorage';

async function launchWithReusedFill(entries = [FILL_ENTRY]) {
  const services = await launchApp({ entries });
  await pressButton('Cost');
  await pressButton('Use last fill');
  return services;
}

function getNewestEntry({ storage }) {
  return storage.getDocument(HISTORY_KEY)[0];
}

describe('chips and hints', () => {
  it.each([
    [[], 'Pick a helper to tag your result'],
    [['Fill'], 'volume × unit price'],
    [['Range'], 'distance ÷ fuel used'],
    [['Cost'], 'distance × cost per distance'],
    [['Fill', 'Fill'], 'Pick a helper to tag your result'],
  ])('shows after the chips %j the hint "%s"', async (chips, hint) => {
    await launchApp();
    for (const chip of chips) await pressButton(chip);

    expect(screen.getByText(hint)).toBeOnTheScreen();
  });

  it.each([
    ['520/38=', '× tank size = how far a tank goes'],
    ['520/38', 'distance ÷ fuel used'],
    ['38/520*100=', 'distance ÷ fuel used'],
  ])('shows on Range after %s the hint "%s"', async (keys, hint) => {
    await launchApp();
    await pressButton('Range');
    await touchKeys(keys);

    expect(screen.getByText(hint)).toBeOnTheScreen();
  });

  it('keeps the expression when a chip is tapped', async () => {
    await launchApp();
    await touchKeys('40*2');
    await pressButton('Fill');

    expect(screen.getByTestId('expression')).toHaveTextContent('40×2');
  });

  it('never retags a saved result', async () => {
    const services = await launchApp();
    await pressButton('Fill');
    await touchKeys('40*2=');
    await pressButton('Range');

    expect(screen.getByText('Saved as Fill')).toBeOnTheScreen();
    expect(getNewestEntry(services).tag).toBe('Fill');
  });
});

describe('Use last fill', () => {
  it('is disabled without a Fill row', async () => {
    await launchApp({ entries: [RANGE_ENTRY] });
    await pressButton('Cost');

    expect(screen.getByRole('button', { name: 'Use last fill' })).toBeDisabled();
  });

  it('takes the most recent Fill row', async () => {
    await launchWithReusedFill([
      RANGE_ENTRY,
      { ...FILL_ENTRY, id: 'newer', expression: '30*2', result: '60' },
      FILL_ENTRY,
    ]);

    expect(screen.getByTestId('expression')).toHaveTextContent('60');
  });

  it('gives way to its own hint while the expression starts with the fill', async () => {
    await launchWithReusedFill();

    expect(screen.queryByRole('button', { name: 'Use last fill' })).toBeNull();
    expect(screen.getByText('fill total ÷ its distance × trip distance')).toBeOnTheScreen();
  });

  it('starts a second trip after the first is finished', async () => {
    await launchWithReusedFill();
    await touchKeys('/4=');
    await pressButton('Use last fill');

    expect(screen.getByTestId('expression')).toHaveTextContent('70');
  });

  it('shrinks to its icon when the hint leaves too little width', async () => {
    await launchApp({ entries: [FILL_ENTRY] });
    await pressButton('Cost');
    const button = screen.getByRole('button', { name: 'Use last fill' });
    fireEvent(button, 'layout', { nativeEvent: { layout: { width: 112 } } });
    fireEvent(screen.getByTestId('last-fill-slot'), 'layout', {
      nativeEvent: { layout: { width: 60 } },
    });

    expect(button).not.toHaveTextContent(/Use last fill/);
  });

  it('links the saved Cost row to the Fill row', async () => {
    const services = await launchWithReusedFill();
    await touchKeys('/4=');

    expect(getNewestEntry(services)).toMatchObject({ tag: 'Cost', sourceEntryId: FILL_ENTRY.id });
  });

  it.each([
    ['the operand is edited', '5/4='],
    ['the same number is retyped', 'C70/4='],
    ['the result is continued', '*1=/4='],
  ])('saves no link when %s', async (_, keys) => {
    const services = await launchWithReusedFill();
    await touchKeys(keys);

    expect(getNewestEntry(services)).toMatchObject({ tag: 'Cost', sourceEntryId: null });
  });

  it('saves no link on a row of another tag', async () => {
    const services = await launchWithReusedFill();
    await pressButton('Range');
    await touchKeys('/4=');

    expect(getNewestEntry(services)).toMatchObject({ tag: 'Range', sourceEntryId: null });
  });

  it('keeps the link when a restored Cost row is changed after its first operand', async () => {
    const services = await launchApp({ entries: [COST_ENTRY, FILL_ENTRY], url: '/history' });
    fireEvent.press(getHistoryRows()[0]);
    await touchKeys('<5=');

    expect(getNewestEntry(services)).toMatchObject({ result: '14', sourceEntryId: FILL_ENTRY.id });
  });
});
