import type { Language } from '@/domain/language';

import { SCREEN_SIZES, type ScreenSizeName } from '../../screenSizes';
import type { Scenario } from '../scenario';
import { CALCULATOR_SCENARIOS } from './calculator';
import { FAULT_SCENARIOS } from './faults';
import { HISTORY_SCENARIOS } from './history';
import { SETTINGS_SCENARIOS } from './settings';
import { WELCOME_SCENARIOS } from './welcome';

const STATES = [
  ...CALCULATOR_SCENARIOS,
  ...WELCOME_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...FAULT_SCENARIOS,
];

/** The states whose layout depends most on the window's size. */
const LAYOUT_STATES = [
  'calculator-cost',
  'calculator-result',
  'calculator-divide-by-zero',
  'welcome-language',
  'welcome-phone',
  'history-all',
  'settings-default',
  'settings-primer',
];

/** One state of every screen and sheet. */
const TEXT_STATES = [
  ...LAYOUT_STATES,
  'calculator-paste-ambiguous',
  'welcome-ad-consent',
  'welcome-intro',
  'welcome-notifications',
  'welcome-blocked',
  'welcome-home',
  'welcome-finish',
  'history-swipe-and-undo',
  'history-entry-actions',
  'history-clear-all',
  'history-empty-range',
  'settings-blocked',
  'settings-ads',
  'privacy-policy',
  'fault-history-write',
  'fault-not-found',
];

const NARROW_STATES = [
  'calculator-cost',
  'calculator-result',
  'calculator-reused-fill',
  'calculator-divide-by-zero',
];

/** The longest words, and each script other than Latin. */
const SAMPLE_LANGUAGES: Language[] = ['de', 'ru', 'hi', 'ja', 'ar'];

function varyStates(
  directory: string,
  stateNames: string[],
  overrides: Partial<Scenario>,
): Scenario[] {
  return STATES.filter(({ name }) => stateNames.includes(name)).map((state) => ({
    ...state,
    ...overrides,
    name: `${directory}/${state.name}`,
  }));
}

export const SCENARIOS: Scenario[] = [
  ...STATES.map((state) => ({ ...state, name: `states/${state.name}` })),
  ...(Object.keys(SCREEN_SIZES) as ScreenSizeName[]).flatMap((size) =>
    varyStates(`sizes/${size}`, LAYOUT_STATES, { size }),
  ),
  ...varyStates('large-text/360x640', TEXT_STATES, { size: '360x640', textScale: 2 }),
  ...varyStates('large-text/352x339', LAYOUT_STATES, { size: '352x339', textScale: 2 }),
  ...SAMPLE_LANGUAGES.flatMap((language) => [
    ...varyStates(`languages/${language}/360x640`, TEXT_STATES, { language, size: '360x640' }),
    ...varyStates(`languages/${language}/280x653`, NARROW_STATES, { language, size: '280x653' }),
  ]),
  ...varyStates('languages/de/352x339', TEXT_STATES, {
    language: 'de',
    size: '352x339',
  }),
];
