import type { Session, SessionState } from '@/stores/session';

import type { AppContext } from './appContext';
import type { Unsubscribe } from './device/types';

/** Sends what is waiting and downloads the route. Resolves with the route, and never rejects. */
export async function synchronizeNow({ location }: AppContext, session: Session): Promise<void> {
  const { account, workspace } = session.store.getState();
  void location.refresh();
  void account?.sender.resume();
  await workspace?.route.refresh();
}

function startSession({ status, account, workspace }: SessionState): Unsubscribe {
  if (!account || status === 'expired') return () => undefined;
  const stopWorkspace = workspace?.start();
  void account.sender.resume();
  return () => {
    stopWorkspace?.();
    account.sender.cancelRetry();
  };
}

/** Keeps the current session in step with the server until the returned function is called. */
export function startSynchronization(context: AppContext, session: Session): Unsubscribe {
  const { services, network } = context;
  let stopSession = startSession(session.store.getState());

  const unsubscribers = [
    session.store.subscribe((state, previous) => {
      const { status, account, workspace } = previous;
      if (state.status === status && state.account === account && state.workspace === workspace) {
        return;
      }
      stopSession();
      // Without a session, no request would correct the effect of an earlier failure.
      if (!state.account)
        network.store.setState({ isOnline: network.store.getState().isDeviceOnline });
      stopSession = startSession(state);
    }),
    services.connectivity.subscribe((isDeviceOnline) => {
      if (isDeviceOnline === network.store.getState().isDeviceOnline) return;
      network.store.setState({ isDeviceOnline, isOnline: isDeviceOnline });
      if (isDeviceOnline) void synchronizeNow(context, session);
    }),
    services.lifecycle.subscribe((isForeground) => {
      if (isForeground) void synchronizeNow(context, session);
    }),
  ];

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    stopSession();
  };
}
