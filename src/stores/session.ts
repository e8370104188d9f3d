import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Environment } from '@/api/types';
import { openAccount, type Account } from '@/services/account';
import type { AppContext } from '@/services/appContext';
import { coalesceTask } from '@/services/concurrency';
import type { Workspace } from '@/services/route/workspace';
import { getAccountPath, type AccountId } from '@/services/storage/keys';

import type { Login } from './identity';

export type SessionStatus = 'loading' | 'signedOut' | 'choosingCompany' | 'ready' | 'expired';

export interface SessionState {
  status: SessionStatus;
  env: Environment;
  login: Login | null;
  account: Account | null;
  workspace: Workspace | null;
}

/** The stored identity, with its account and workspace loaded. */
export interface Session {
  store: StoreApi<SessionState>;
  /** Resolves once the store matches the identity. */
  followIdentity(): Promise<void>;
  requireAccount(): Account;
  requireWorkspace(): Workspace;
}

function getStatus(login: Login | null): SessionStatus {
  if (!login) return 'signedOut';
  if (login.isExpired) return 'expired';
  return login.company ? 'ready' : 'choosingCompany';
}

export function createSession(context: AppContext): Session {
  const store = createStore<SessionState>(() => ({
    status: 'loading',
    env: 'prod',
    login: null,
    account: null,
    workspace: null,
  }));
  // Kept after a sign-out: a reply that arrives late still reaches the one queue of its user.
  const accounts = new Map<string, Account>();

  async function getAccount(accountId: AccountId): Promise<Account> {
    const refreshRoute = () => void store.getState().workspace?.route.refresh();
    const account =
      accounts.get(getAccountPath(accountId)) ??
      (await openAccount(context, accountId, refreshRoute));
    accounts.set(account.path, account);
    return account;
  }

  const followIdentity = coalesceTask(async () => {
    const { env, logins } = context.identity.store.getState();
    const login = logins[env];
    const account = login && (await getAccount({ env, userId: login.user.id }));
    const workspace =
      account && login.company ? await account.getWorkspace(login.company.orgId) : null;
    const previousWorkspace = store.getState().workspace;
    if (previousWorkspace !== workspace) previousWorkspace?.draft.setDraft(null);
    store.setState({ status: getStatus(login), env, login, account, workspace });
  });

  return {
    store,
    followIdentity,
    requireAccount() {
      const { account } = store.getState();
      if (!account) throw new Error('This action needs a signed-in user');
      return account;
    },
    requireWorkspace() {
      const { workspace } = store.getState();
      if (!workspace) throw new Error('This action needs a selected company');
      return workspace;
    },
  };
}
