import type { Environment, TokenReply } from '@/api/types';
import { AppError } from '@/services/errors';
import type { Services } from '@/services/types';

/** Runs the authorization code flow with PKCE in the system browser. */
export async function requestTokens(
  { api, authBrowser, crypto }: Services,
  env: Environment,
): Promise<TokenReply | 'cancelled' | 'refused'> {
  const { verifier, challenge } = await crypto.createPkcePair();
  const state = crypto.createUuid();
  const redirectUrl = await authBrowser.openAuthSession(
    api.buildAuthorizeUrl({
      env,
      state,
      code_challenge: challenge,
      redirect_uri: authBrowser.redirectUri,
    }),
  );
  if (redirectUrl === null) return 'cancelled';

  const parameters = new URL(redirectUrl).searchParams;
  if (parameters.get('state') !== state) {
    throw new AppError('INVALID_GRANT', 'The redirect has the state of another sign-in');
  }
  if (parameters.get('error') === 'access_denied') return 'refused';
  const code = parameters.get('code');
  if (!code) throw new AppError('PLATFORM_UNAVAILABLE', 'The redirect has no authorization code');
  return api.exchangeCode({ code, codeVerifier: verifier });
}
