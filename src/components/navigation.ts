import { router } from 'expo-router';

/** Returns to the Calculator at the bottom of the stack, without opening a second one. */
export function openCalculator(): void {
  router.dismissTo('/');
}

export function openPrivacyPolicy(): void {
  router.navigate('/privacy');
}
