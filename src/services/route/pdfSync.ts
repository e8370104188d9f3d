import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Slip } from '@/api/types';
import { getPdfFileName, isPdfCurrent, sortByPdfPriority, type PdfRecords } from '@/domain/pdfs';
import type { RouteView } from '@/domain/routeView';
import { coalesceTask, createTimer } from '@/services/concurrency';
import {
  AppError,
  getErrorCode,
  getRetryAfterMs,
  guardStorage,
  isServerUnreachable,
} from '@/services/errors';
import { createPersistedStore } from '@/stores/persistedStore';

import type { WorkspaceScope } from './workspaceScope';

const CONCURRENT_DOWNLOAD_COUNT = 4;
const RETRY_DELAY_MS = 60_000;

export interface PdfIndex {
  records: PdfRecords;
}

export interface PdfActivity {
  isDownloading: boolean;
  failedCount: number;
}

export const EMPTY_PDF_INDEX: PdfIndex = { records: {} };
export const IDLE_PDF_ACTIVITY: PdfActivity = { isDownloading: false, failedCount: 0 };

export interface PdfSync {
  index: StoreApi<PdfIndex>;
  activity: StoreApi<PdfActivity>;
  load(): Promise<void>;
  /** Deletes the PDFs that are no longer needed and downloads those that are due. Never rejects. */
  synchronize(): Promise<void>;
  cancelRetry(): void;
  /** Throws NOT_FOUND when the slip has no stored PDF. */
  getPath(slipId: string): string;
}

export interface PdfSources {
  /** The slips as the server last listed them. */
  getDownloadedSlips(): readonly Slip[];
  getView(): RouteView;
  isActive(): boolean;
}

export function createPdfSync(scope: WorkspaceScope, sources: PdfSources): PdfSync {
  const { services, storageProblems, clock } = scope;
  const directory = `${scope.path}/pdfs`;
  const index = createPersistedStore(scope, {
    key: `pdf-index/${scope.path}`,
    version: 1,
    initialState: EMPTY_PDF_INDEX,
  });
  const activity = createStore<PdfActivity>(() => IDLE_PDF_ACTIVITY);
  let pausedUntil = 0;
  const retryTimer = createTimer(() => {
    pausedUntil = 0;
    void synchronize();
  });

  /** Keeps the files of listed slips, and the records whose file exists. */
  async function removeUnneededFiles(): Promise<void> {
    const { slipsById } = sources.getView();
    const neededNames = new Set([...slipsById.values()].map(getPdfFileName));
    const fileNames = new Set(await services.files.listFileNames(directory));
    await index.record(({ records }) => ({
      records: Object.fromEntries(
        Object.entries(records).filter(
          ([, { fileName }]) => neededNames.has(fileName) && fileNames.has(fileName),
        ),
      ),
    }));
    for (const fileName of fileNames) {
      if (!neededNames.has(fileName)) await services.files.remove(`${directory}/${fileName}`);
    }
  }

  /** Resolves to the error of each slip whose download failed. */
  async function downloadPdfs(slips: readonly Slip[]): Promise<Map<string, unknown>> {
    const newRecords: PdfRecords = {};
    const errorsBySlipId = new Map<string, unknown>();
    async function downloadPdf(slip: Slip): Promise<void> {
      const content = await scope.authorize((credentials) =>
        services.api.getSlipPdf(credentials, slip.id),
      );
      const fileName = getPdfFileName(slip);
      await guardStorage(services.files.write(`${directory}/${fileName}`, content));
      newRecords[slip.id] = {
        fileName,
        version: slip.updatedAt,
        takenOverAt: slip.takenOverAt,
        downloadedAt: clock.getNow().toISOString(),
      };
    }
    await Promise.all(
      slips.map((slip) => downloadPdf(slip).catch((error) => errorsBySlipId.set(slip.id, error))),
    );
    await index.record(({ records }) => ({ records: { ...records, ...newRecords } }));
    return errorsBySlipId;
  }

  /** Picks each group anew, so that a slip signed in the meantime goes first. */
  async function downloadDuePdfs(): Promise<void> {
    const failedSlipIds = new Set<string>();
    while (sources.isActive()) {
      const { records } = index.store.getState();
      const dueSlips = sources
        .getDownloadedSlips()
        .filter((slip) => !isPdfCurrent(records, slip) && !failedSlipIds.has(slip.id));
      if (dueSlips.length === 0) return;

      activity.setState({ isDownloading: true, failedCount: failedSlipIds.size });
      const slips = sortByPdfPriority(dueSlips, sources.getView());
      const errorsBySlipId = await downloadPdfs(slips.slice(0, CONCURRENT_DOWNLOAD_COUNT));
      const errors = [...errorsBySlipId.values()];
      const retryAfterMs = Math.max(0, ...errors.map((error) => getRetryAfterMs(error) ?? 0));
      if (retryAfterMs > 0) {
        pausedUntil = Date.now() + retryAfterMs;
        return retryTimer.schedule(retryAfterMs);
      }
      if (errors.some((error) => getErrorCode(error) === 'STORAGE_FAILED')) {
        return storageProblems.report('WRITE_FAILED');
      }
      if (errors.some(isServerUnreachable)) return retryTimer.schedule(RETRY_DELAY_MS);
      errorsBySlipId.forEach((_, slipId) => failedSlipIds.add(slipId));
      activity.setState({ failedCount: failedSlipIds.size });
    }
  }

  const synchronize = coalesceTask(async () => {
    if (Date.now() < pausedUntil) return retryTimer.schedule(pausedUntil - Date.now());
    activity.setState(IDLE_PDF_ACTIVITY);
    await storageProblems.reportFailedWrite(removeUnneededFiles());
    await downloadDuePdfs();
    activity.setState({ isDownloading: false });
  });

  return {
    index: index.store,
    activity,
    load: index.load,
    synchronize,
    cancelRetry: retryTimer.cancel,
    getPath(slipId) {
      const record = index.store.getState().records[slipId];
      if (!record) throw new AppError('NOT_FOUND', `No PDF is stored for slip ${slipId}`);
      return `${directory}/${record.fileName}`;
    },
  };
}
