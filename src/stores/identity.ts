import type { Company, Environment, UserProfile } from '@/api/types';

import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceContext,
} from './persistedStore';

export interface Login {
  user: UserProfile;
  company: Company | null;
  isExpired: boolean;
}

/** Who is signed in. It holds no token, so the app can open while the keychain is locked. */
export interface Identity {
  env: Environment;
  logins: Record<Environment, Login | null>;
}

export function createIdentity(context: PersistenceContext): PersistedStore<Identity> {
  return createPersistedStore<Identity>(context, {
    key: 'identity',
    version: 1,
    initialState: { env: 'prod', logins: { prod: null, sandbox: null } },
  });
}

export function replaceLogin(
  identity: Identity,
  env: Environment,
  login: Login | null,
): Partial<Identity> {
  return { logins: { ...identity.logins, [env]: login } };
}
