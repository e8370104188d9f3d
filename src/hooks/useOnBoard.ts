import type { LoadScope, OnBoardView } from '@/domain/routeView';

import { useOptionalStore, useRouteView, useWorkspace } from './useSessionStores';

/** Without `scope`, follows the switch on On board. */
export function useOnBoard(scope?: LoadScope): OnBoardView {
  const scopeStore = useWorkspace()?.view.loadScope;
  const chosenScope = useOptionalStore(scopeStore, 'vehicle', (state) => state);
  return useRouteView(({ onBoard }) => onBoard[scope ?? chosenScope]);
}
