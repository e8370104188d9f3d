import { retainDropOffs } from '@/domain/overlay';
import type { AppContext } from '@/services/appContext';
import type { Authorizer } from '@/services/auth/authorizer';
import type { Unsubscribe } from '@/services/device/types';
import type { BatchQueue } from '@/services/queue/batchQueue';
import { createLocalData } from '@/stores/localData';
import { createRouteViewStore, type RouteViewStore } from '@/stores/routeView';
import { createDraftStore, type DraftStore } from '@/stores/signingDraft';

import { createPdfSync, type PdfSync } from './pdfSync';
import { createRouteSync, type RouteSync } from './routeSync';
import { createSiteEditSender } from './siteEditSender';
import type { WorkspaceScope } from './workspaceScope';

/** One user's data for one company in one environment. */
export interface Workspace extends Pick<
  WorkspaceScope,
  'company' | 'path' | 'localData' | 'authorize'
> {
  route: RouteSync;
  view: RouteViewStore;
  pdfs: PdfSync;
  draft: DraftStore;
  sendSiteEdits(): Promise<void>;
  /** Polls, listens for live updates and downloads PDFs until the returned function is called. */
  start(): Unsubscribe;
}

export interface WorkspaceOptions {
  accountPath: string;
  company: string;
  authorizer: Authorizer;
  queue: BatchQueue;
  /** Called when a refresh succeeds after the server was unreachable. */
  onServerReachable(): void;
}

export async function openWorkspace(
  context: AppContext,
  { accountPath, company, authorizer, queue, onServerReachable }: WorkspaceOptions,
): Promise<Workspace> {
  const path = `${accountPath}/${company}`;
  const localData = createLocalData(context, path);
  const authorize: WorkspaceScope['authorize'] = (request) =>
    authorizer.authorize((credentials) => request({ ...credentials, company }));
  const scope: WorkspaceScope = { ...context, company, path, queue, localData, authorize };
  let isStarted = false;

  const sendSiteEdits = createSiteEditSender(scope);
  const route = createRouteSync(scope, async ({ wasOffline }) => {
    const slips = [...view.store.getState().slipsById.values()];
    await localData.record(({ dropOffs }) => ({ dropOffs: retainDropOffs(dropOffs, slips) }));
    if (wasOffline) onServerReachable();
    void sendSiteEdits();
    void pdfs.synchronize();
  });
  const pdfs = createPdfSync(scope, {
    getDownloadedSlips: () => route.store.getState().snapshot?.route.slips ?? [],
    getView: () => view.store.getState(),
    isActive: () => isStarted,
  });
  await Promise.all([localData.load(), route.load(), pdfs.load()]);
  const view = createRouteViewStore(scope, route.store);
  const draft = createDraftStore();

  function start(): Unsubscribe {
    isStarted = true;
    const stopPolling = route.startPolling();
    const stopLiveUpdates = context.services.live.subscribe({
      getCredentials: async () => ({ ...(await authorizer.getCredentials()), company }),
      onRouteChanged: () => void route.refresh(),
    });
    return () => {
      isStarted = false;
      stopPolling();
      stopLiveUpdates();
      pdfs.cancelRetry();
    };
  }

  return { company, path, localData, authorize, route, view, pdfs, draft, sendSiteEdits, start };
}
