import { advanceTime, answerDialog, launchApp, pressButton } from './app';

/** Longer than the time for which a new step ignores touches. */
export const STEP_DELAY_MS = 350;

export async function launchFirstRun(options = {}) {
  return launchApp({ settings: null, ...options });
}

export async function pressStepButtons(...names) {
  for (const name of names) {
    await advanceTime(STEP_DELAY_MS);
    await pressButton(name);
  }
}

export async function launchAtNotificationPrimer(options = {}) {
  const services = await launchFirstRun(options);
  await pressStepButtons('Continue', 'Non-personalised ads', 'Continue');
  return services;
}

export async function allowAndAnswer(services, status) {
  await pressStepButtons('Allow');
  await answerDialog(services, status);
}
