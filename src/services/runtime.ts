import { createSession, type Session } from '@/stores/session';

import { createActions, type Actions } from './actions/createActions';
import { createAppContext, type AppContext } from './appContext';
import type { Unsubscribe } from './device/types';
import { startSynchronization } from './synchronization';
import type { Services } from './types';

/** The whole app below its screens. */
export interface Runtime extends AppContext {
  session: Session;
  actions: Actions;
  /** Reads the stored state, once. It needs no network and no secure storage. */
  load(): Promise<void>;
  /** Loads, then synchronizes with the server until the returned function is called. */
  start(): Unsubscribe;
  /** Sends what is waiting. It works without `start`, when the system runs the app with no screen. */
  runBackgroundTask(): Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const context = createAppContext(services);
  const session = createSession(context);
  let loading: Promise<void> | null = null;

  async function readStoredState(): Promise<void> {
    const { preferences, identity, clock } = context;
    await Promise.all([preferences.load(), identity.load(), clock.load()]);
    services.api.subscribeToClockOffset(clock.recordOffset);
    identity.store.subscribe(() => void session.followIdentity());
    await session.followIdentity();
  }

  const load = () => (loading ??= readStoredState());

  return {
    ...context,
    session,
    actions: createActions(context, session),
    load,
    start() {
      void load();
      return startSynchronization(context, session);
    },
    async runBackgroundTask() {
      await load();
      const { account, workspace } = session.store.getState();
      await account?.sender.resume();
      await workspace?.sendSiteEdits();
    },
  };
}
