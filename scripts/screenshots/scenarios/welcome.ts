import { pressButton } from '../actions';
import type { Scenario } from '../scenario';

/** Starts at the intro step, with the language and consent already chosen. */
function createStepScenario(
  name: string,
  query: string,
  buttons: ('continue' | 'allow' | 'turnOn' | 'notNow')[],
): Scenario {
  return {
    name: `welcome-${name}`,
    url: `/?${query}`,
    settings: { onboardingDone: false },
    async run(page, { common, permissions }) {
      for (const button of buttons) {
        await pressButton(page, button === 'continue' ? common.continue : permissions[button]);
      }
    },
  };
}

const NO_PERMISSIONS = 'notifications=notApplicable&phone=notApplicable&home=notApplicable';

export const WELCOME_SCENARIOS: Scenario[] = [
  {
    name: 'welcome-language',
    settings: { onboardingDone: false, language: null, adConsent: 'unknown' },
  },
  { name: 'welcome-ad-consent', settings: { onboardingDone: false, adConsent: 'unknown' } },
  createStepScenario('intro', 'home=granted', []),
  createStepScenario('intro-no-permissions', NO_PERMISSIONS, []),
  createStepScenario('notifications', '', ['continue']),
  createStepScenario('request-pending', '', ['continue', 'allow']),
  createStepScenario('already-granted', 'notifications=granted', ['continue']),
  createStepScenario('denied', 'notifications=denied', ['continue']),
  createStepScenario('blocked', 'phone=blocked', ['continue', 'notNow']),
  createStepScenario('phone', 'notifications=granted', ['continue', 'turnOn']),
  createStepScenario('home', 'phone=granted', ['continue', 'notNow', 'turnOn']),
  createStepScenario('finish', 'notifications=granted', ['continue', 'turnOn', 'notNow']),
  createStepScenario('finish-no-permissions', NO_PERMISSIONS, ['continue']),
];
