import type { TokenReply } from '@/api/types';
import type { Credentials } from '@/services/api/types';
import type { AppContext } from '@/services/appContext';
import { AppError, getErrorStatus } from '@/services/errors';
import type { AccountId } from '@/services/storage/keys';
import { replaceLogin } from '@/stores/identity';

/** Makes requests as one user, and as nobody else. */
export interface Authorizer {
  /** True while this user is signed in, with a session that has not expired. */
  isActive(): boolean;
  getCredentials(): Promise<Credentials>;
  /** Runs `request`, and once more with a new access token after a 401. */
  authorize<Result>(request: (credentials: Credentials) => Promise<Result>): Promise<Result>;
}

function createExpiryError(): AppError {
  return new AppError('SESSION_EXPIRED', 'The user must sign in again');
}

export function createAuthorizer(context: AppContext, { env, userId }: AccountId): Authorizer {
  const { services, identity, tokenStorage, network } = context;
  let pendingRenewal: Promise<void> | null = null;

  function isActive(): boolean {
    const login = identity.store.getState().logins[env];
    return login?.user.id === userId && !login.isExpired;
  }

  /** Ends the session of `refusedTokens`, unless a sign-in has replaced it since. */
  async function expireSession(refusedTokens: TokenReply | null): Promise<never> {
    const storedTokens = await tokenStorage.read(env);
    await identity.record((state) => {
      const login = state.logins[env];
      const isReplaced = storedTokens?.refreshToken !== refusedTokens?.refreshToken;
      if (isReplaced || login?.user.id !== userId) return {};
      return replaceLogin(state, env, { ...login, isExpired: true });
    });
    throw createExpiryError();
  }

  async function readTokens(): Promise<TokenReply> {
    if (!isActive()) throw createExpiryError();
    const tokens = await tokenStorage.read(env);
    return tokens?.user.id === userId ? tokens : expireSession(tokens);
  }

  async function expireOnRefusal<Result>(
    tokens: TokenReply,
    request: Promise<Result>,
  ): Promise<Result> {
    try {
      return await network.observeRequest(request);
    } catch (error) {
      if (getErrorStatus(error) === 401) return expireSession(tokens);
      throw error;
    }
  }

  /** Stores the new tokens before any request uses them: their first use revokes the old ones. */
  async function renewTokens(refusedTokens: TokenReply): Promise<void> {
    const tokens = await readTokens();
    if (tokens.accessToken !== refusedTokens.accessToken) return;
    const reply = await expireOnRefusal(tokens, services.api.refreshSession(tokens.refreshToken));
    await tokenStorage.replace(tokens, reply);
  }

  function toCredentials({ accessToken }: TokenReply): Credentials {
    return { accessToken, env };
  }

  return {
    isActive,
    getCredentials: async () => toCredentials(await readTokens()),
    async authorize(request) {
      const tokens = await readTokens();
      try {
        return await network.observeRequest(request(toCredentials(tokens)));
      } catch (error) {
        if (getErrorStatus(error) !== 401) throw error;
      }
      pendingRenewal ??= renewTokens(tokens).finally(() => (pendingRenewal = null));
      await pendingRenewal;
      const renewedTokens = await readTokens();
      return expireOnRefusal(renewedTokens, request(toCredentials(renewedTokens)));
    },
  };
}
