import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from './types';

export function createAuthBrowser(): AuthBrowser {
  const redirectUri = createURL('auth');
  return {
    redirectUri,
    async openAuthSession(url) {
      // Drivers share phones: on iOS, the platform's cookie must not outlive the sign-in.
      const result = await openAuthSessionAsync(url, redirectUri, { preferEphemeralSession: true });
      return result.type === 'success' ? result.url : null;
    },
  };
}
