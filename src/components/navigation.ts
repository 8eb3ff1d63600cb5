import { router } from 'expo-router';

/** Returns to the Calculator at the bottom of the stack, without opening a second one. */
export function openCalculator(): void {
  router.dismissTo('/');
}

/** A screen opened by a deep link may have nothing below it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else openCalculator();
}

export function openPrivacyPolicy(): void {
  router.navigate('/privacy');
}
