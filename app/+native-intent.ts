/** Matches paraphe://auth, and the address that Expo Go gives the same path. */
const AUTH_REDIRECT_PATTERN = /(:\/\/\/?|\/--\/)auth\/?([?#]|$)/;

/**
 * On Android the sign-in redirect reaches the router as well as the browser session that waits for
 * it. Returning null leaves the current screen as it is.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!AUTH_REDIRECT_PATTERN.test(path)) return path;
  return initial ? '/' : null;
}
