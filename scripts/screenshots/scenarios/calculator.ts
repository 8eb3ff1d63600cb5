import type { Page } from 'playwright-core';

import type { Translation } from '@/i18n/locales/en';

import { longPress, pressButton, pressKeys } from '../actions';
import { LONGEST_EXPRESSION, LONGEST_RESULT_EXPRESSION, storeHistory } from '../sampleData';
import type { Scenario } from '../scenario';

async function typeInMode(page: Page, mode: string, keys: string): Promise<void> {
  await page.getByTestId(`mode-${mode}`).click();
  await pressKeys(page, keys);
}

async function pasteText(page: Page, translation: Translation, text: string): Promise<void> {
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await longPress(page.getByTestId('expression'));
  await pressButton(page, translation.paste.action);
}

export const CALCULATOR_SCENARIOS: Scenario[] = [
  { name: 'calculator-empty' },
  { name: 'calculator-typing', run: (page) => pressKeys(page, '1250*(3+') },
  { name: 'calculator-preview', run: (page) => typeInMode(page, 'fill', '40*1.75') },
  {
    name: 'calculator-result',
    url: '/?ad=ok',
    run: (page) => typeInMode(page, 'range', '520/38='),
  },
  { name: 'calculator-continued', run: (page) => typeInMode(page, 'range', '520/38=*38') },
  { name: 'calculator-cost', run: (page) => typeInMode(page, 'cost', '312*0.13') },
  {
    name: 'calculator-no-last-fill',
    storedText: storeHistory([]),
    run: (page) => typeInMode(page, 'cost', ''),
  },
  {
    name: 'calculator-reused-fill',
    async run(page, translation) {
      await typeInMode(page, 'cost', '');
      await pressButton(page, translation.calculator.useLastFill);
      await pressKeys(page, '/520*312');
    },
  },
  { name: 'calculator-divide-by-zero', run: (page) => pressKeys(page, '5/0=') },
  {
    name: 'calculator-overflow',
    async run(page, translation) {
      await pasteText(page, translation, '1e100');
      await page.getByTestId('key-multiply').click();
      await pressKeys(page, '9=');
    },
  },
  { name: 'calculator-shake', captureDelayMs: 0, run: (page) => pressKeys(page, '40*=') },
  { name: 'calculator-length-limit', run: (page) => pressKeys(page, `${LONGEST_EXPRESSION}9`) },
  {
    name: 'calculator-longest-result',
    run: (page) => pressKeys(page, `${LONGEST_RESULT_EXPRESSION}=`),
  },
  {
    name: 'calculator-caret',
    async run(page) {
      await typeInMode(page, 'fill', '40*1.75');
      await page
        .getByTestId('expression')
        .getByText('×')
        .click({ force: true, position: { x: 1, y: 9 } });
    },
  },
  {
    name: 'calculator-copied',
    async run(page) {
      await pressKeys(page, '2480+0.5=');
      await longPress(page.getByTestId('result'));
    },
  },
  { name: 'calculator-paste-offer', run: (page) => longPress(page.getByTestId('expression')) },
  {
    name: 'calculator-paste-ambiguous',
    async run(page, translation) {
      const decimalMark = await page.getByTestId('key-decimal').innerText();
      await pasteText(page, translation, decimalMark === '.' ? '1,759' : '1.759');
    },
  },
  {
    name: 'calculator-paste-refused',
    run: (page, translation) => pasteText(page, translation, 'about 40'),
  },
];
