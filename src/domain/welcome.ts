import { isHomeAccessNeeded, PERMISSION_KINDS, type PermissionState } from './permissions';
import type { Settings } from './settings';

const STEP_ORDER = ['language', 'adConsent', 'intro', ...PERMISSION_KINDS, 'finish'] as const;

export type WelcomeStep = (typeof STEP_ORDER)[number];

function isStepShown(step: WelcomeStep, permissions: PermissionState): boolean {
  switch (step) {
    case 'notifications':
    case 'phone':
      return permissions[step] !== undefined;
    case 'home':
      return isHomeAccessNeeded(permissions);
    default:
      return true;
  }
}

/** The steps for this device. `currentStep` stays listed even if its permission was just granted. */
export function listWelcomeSteps(
  currentStep: WelcomeStep,
  permissions: PermissionState,
): WelcomeStep[] {
  return STEP_ORDER.filter((step) => step === currentStep || isStepShown(step, permissions));
}

/** Returns the next (1) or previous (-1) step, or `currentStep` at either end of the flow. */
export function getAdjacentStep(
  currentStep: WelcomeStep,
  offset: 1 | -1,
  permissions: PermissionState,
): WelcomeStep {
  const steps = listWelcomeSteps(currentStep, permissions);
  return steps[steps.indexOf(currentStep) + offset] ?? currentStep;
}

/** An interrupted first run resumes after the required choices that it already saved. */
export function getInitialStep({ language, adConsent }: Settings): WelcomeStep {
  if (language === null) return 'language';
  return adConsent === 'unknown' ? 'adConsent' : 'intro';
}
