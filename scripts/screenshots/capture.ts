import type { Browser, Page } from 'playwright-core';

import { INITIAL_SETTINGS, type Settings } from '@/domain/settings';
import { TRANSLATIONS } from '@/i18n/translations';
import { serializeDocument } from '@/storage/documentFormat';
import { SETTINGS_FORMAT } from '@/storage/settingsFormat';

import { SCREEN_SIZES } from '../screenSizes';
import { emulateTextScaling, findClippedText } from './phoneText';
import { SAMPLE_HISTORY } from './sampleData';
import type { Scenario } from './scenario';

const ANIMATION_TIMEOUT_MS = 450;
const LAYOUT_TIMEOUT_MS = 60;

export interface CaptureJob {
  scenario: Scenario;
  colorScheme: 'light' | 'dark';
  outputPath: string;
}

async function prepareStorage(page: Page, scenario: Scenario): Promise<void> {
  const settings: Settings = {
    ...INITIAL_SETTINGS,
    language: scenario.language ?? 'en',
    adConsent: 'nonPersonalised',
    onboardingDone: true,
    ...scenario.settings,
  };
  const items = {
    'tanksum.settings': serializeDocument(settings, SETTINGS_FORMAT),
    ...SAMPLE_HISTORY,
    ...scenario.storedText,
  };

  await page.addInitScript(
    ([storedItems, failure]) => {
      Object.assign(localStorage, storedItems);
      if (!failure) return;
      Storage.prototype[failure.method] = new Proxy(Storage.prototype[failure.method], {
        apply(method, storage, parameters) {
          if (parameters[0] === failure.key) throw new Error(`Injected ${failure.method} failure`);
          return Reflect.apply(method, storage, parameters);
        },
      }) as Storage['getItem'];
    },
    [items, scenario.storageFailure] as const,
  );
}

/** Writes one screenshot, and returns the problems seen: console errors and clipped text. */
export async function captureScenario(
  browser: Browser,
  baseURL: string,
  { scenario, colorScheme, outputPath }: CaptureJob,
): Promise<string[]> {
  const {
    url = '/?ad=noFill',
    size = '390x844',
    language = 'en',
    textScale = 1,
    expectedError,
  } = scenario;
  const { insets, ...viewport } = SCREEN_SIZES[size];
  const page = await browser.newPage({
    baseURL,
    viewport,
    colorScheme,
    locale: language,
    deviceScaleFactor: 2,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const problems: string[] = [];
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  page.on('pageerror', (error) => problems.push(error.message));

  try {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await prepareStorage(page, scenario);
    await page.goto(url);
    await page.getByRole('button').first().waitFor();
    await scenario.run?.(page, TRANSLATIONS[language]);
    await page.waitForTimeout(scenario.captureDelayMs ?? ANIMATION_TIMEOUT_MS);
    await page.evaluate(emulateTextScaling, textScale);
    await page.waitForTimeout(LAYOUT_TIMEOUT_MS);
    await page.screenshot({ path: outputPath });
    for (const text of await page.evaluate(findClippedText)) problems.push(`Clipped text: ${text}`);
  } catch (error) {
    problems.push(String(error));
  }
  await page.close();
  return problems.filter(
    (problem) => expectedError === undefined || !problem.includes(expectedError),
  );
}
