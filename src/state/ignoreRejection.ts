/** For optional effects (ads, key feedback) whose failure must never reach the user. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
