import type { Page } from 'playwright-core';

import type { Language } from '@/domain/language';
import type { Settings } from '@/domain/settings';
import type { Translation } from '@/i18n/locales/en';

import type { ScreenSizeName } from '../screenSizes';

/** One state of the app. It is captured in both themes. */
export interface Scenario {
  name: string;
  /** A path, with the launch parameters that select the fakes' modes. */
  url?: string;
  size?: ScreenSizeName;
  language?: Language;
  textScale?: number;
  /** Overrides the settings of a user who has finished the welcome flow. */
  settings?: Partial<Settings>;
  /** Raw text by storage key. It replaces the sample history or the settings. */
  storedText?: Record<string, string>;
  /** Makes one storage operation fail for one key. */
  storageFailure?: { method: 'getItem' | 'setItem'; key: string };
  /** The one console error that this scenario causes on purpose. */
  expectedError?: string;
  /** How long to wait for animations before the capture. */
  captureDelayMs?: number;
  /** Drives the app into the state, as a user would. */
  run?: (page: Page, translation: Translation) => Promise<unknown>;
}
