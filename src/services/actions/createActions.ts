import type { AppContext } from '@/services/appContext';
import { synchronizeNow } from '@/services/synchronization';
import type { Preferences } from '@/stores/preferences';
import type { Session } from '@/stores/session';

import { createDocumentActions, type DocumentActions } from './documentActions';
import { createQueueActions, type QueueActions } from './queueActions';
import { createRouteActions, type RouteActions } from './routeActions';
import { createSessionActions, type SessionActions } from './sessionActions';
import { createSigningActions, type SigningActions } from './signingActions';

/** Everything that a screen can do. A rejection is an error for `getErrorCode`. */
export interface Actions
  extends SessionActions, SigningActions, QueueActions, RouteActions, DocumentActions {
  updatePreferences(changes: Partial<Preferences>): void;
  dismissStorageProblems(): void;
  /** Also updates the position and retries the queue. Never rejects. */
  refreshRoute(): Promise<void>;
  measurePosition: AppContext['location']['measurePosition'];
}

export function createActions(context: AppContext, session: Session): Actions {
  return {
    ...createSessionActions(context, session),
    ...createSigningActions(context, session),
    ...createQueueActions(context, session),
    ...createRouteActions(context, session),
    ...createDocumentActions(context, session),
    updatePreferences: (changes) => void context.preferences.record(() => changes),
    dismissStorageProblems() {
      const { storageProblems } = context;
      storageProblems.dismissAll();
      void storageProblems.reportFailedWrite(
        session.requireAccount().queue.dismissUnreadableBatches(),
      );
    },
    refreshRoute: () => synchronizeNow(context, session),
    measurePosition: context.location.measurePosition,
  };
}
