import type { Company, Environment } from '@/api/types';
import { isUnsent } from '@/domain/batchState';
import type { AppContext } from '@/services/appContext';
import { requestTokens } from '@/services/auth/authorizationFlow';
import { replaceLogin, type Identity } from '@/stores/identity';
import type { Session } from '@/stores/session';

export interface SessionActions {
  signIn(): Promise<'signedIn' | 'cancelled' | 'refused'>;
  /** Works offline, and keeps the user's queue and stored data. */
  signOut(): Promise<void>;
  selectCompany(company: Company): Promise<void>;
  switchEnvironment(env: Environment): Promise<'switched' | 'queueNotEmpty'>;
}

export function createSessionActions(context: AppContext, session: Session): SessionActions {
  const { services, identity, tokenStorage } = context;

  async function saveIdentity(update: (state: Identity) => Partial<Identity>): Promise<void> {
    await identity.save(update);
    await session.followIdentity();
  }

  return {
    async signIn() {
      const { env } = identity.store.getState();
      const tokens = await requestTokens(services, env);
      if (typeof tokens === 'string') return tokens;
      await tokenStorage.write(env, tokens);
      await saveIdentity((state) => {
        const previous = state.logins[env];
        const company = previous?.user.id === tokens.user.id ? previous.company : null;
        return replaceLogin(state, env, { user: tokens.user, company, isExpired: false });
      });
      return 'signedIn';
    },

    async signOut() {
      const { env } = identity.store.getState();
      // A damaged Android keystore entry never becomes readable, and only a new sign-in replaces it.
      const tokens = await tokenStorage.read(env).catch(() => null);
      await saveIdentity((state) => replaceLogin(state, env, null));
      await tokenStorage.write(env, null);
      // Offline, the server's session lasts until it expires, and the phone no longer has its tokens.
      if (tokens) services.api.revokeSession(tokens.refreshToken).catch(() => undefined);
    },

    selectCompany: (company) =>
      saveIdentity((state) => {
        const login = state.logins[state.env];
        return replaceLogin(state, state.env, login && { ...login, company });
      }),

    async switchEnvironment(env) {
      const current = session.store.getState();
      const hasUnsentBatch = current.account?.queue.store.getState().batches.some(isUnsent);
      if (env !== current.env && hasUnsentBatch) return 'queueNotEmpty';
      await saveIdentity(() => ({ env }));
      return 'switched';
    },
  };
}
