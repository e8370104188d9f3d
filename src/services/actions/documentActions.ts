import type { AlertSettings, SiteImportCounts, SiteImportPreview } from '@/api/types';
import type { CompanyCredentials } from '@/services/api/types';
import type { AppContext } from '@/services/appContext';
import { AppError, guardStorage } from '@/services/errors';
import type { Session } from '@/stores/session';

const MAX_IMPORT_SIZE_BYTES = 5 * 1024 * 1024;

export interface DocumentActions {
  openSlipPdf(slipId: string): Promise<void>;
  shareSlipPdf(slipId: string): Promise<void>;
  exportPickups(): Promise<void>;
  exportSites(): Promise<void>;
  /** Opens the file picker. Resolves to null when the user cancels. */
  previewSiteImport(): Promise<{ fileName: string; preview: SiteImportPreview } | null>;
  confirmSiteImport(importId: string): Promise<SiteImportCounts>;
  saveAlertSettings(settings: AlertSettings): Promise<void>;
}

export function createDocumentActions(context: AppContext, session: Session): DocumentActions {
  const { api, documents, files } = context.services;
  const getPdfPath = (slipId: string) => session.requireWorkspace().pdfs.getPath(slipId);

  async function shareExport(
    name: string,
    download: (credentials: CompanyCredentials) => Promise<Uint8Array>,
  ): Promise<void> {
    const { authorize, company, path } = session.requireWorkspace();
    const filePath = `${path}/exports/${name}-${company}.csv`;
    await guardStorage(files.write(filePath, await authorize(download)));
    await documents.shareFile(filePath, 'text/csv');
  }

  return {
    openSlipPdf: async (slipId) => documents.openPdf(getPdfPath(slipId)),
    shareSlipPdf: async (slipId) => documents.shareFile(getPdfPath(slipId), 'application/pdf'),
    exportPickups: () => shareExport('pickups', (credentials) => api.exportPickups(credentials)),
    exportSites: () => shareExport('sites', (credentials) => api.exportSites(credentials)),

    async previewSiteImport() {
      const file = await documents.pickFile();
      if (!file) return null;
      if (file.sizeBytes > MAX_IMPORT_SIZE_BYTES) {
        const message = `File has ${file.sizeBytes} bytes; the limit is ${MAX_IMPORT_SIZE_BYTES}`;
        throw new AppError('REQUEST_TOO_LARGE', message);
      }
      const { authorize } = session.requireWorkspace();
      const preview = await authorize((credentials) => api.previewSiteImport(credentials, file));
      return { fileName: file.name, preview };
    },

    async confirmSiteImport(importId) {
      const { authorize, route } = session.requireWorkspace();
      const counts = await authorize((credentials) => api.confirmSiteImport(credentials, importId));
      void route.refresh();
      return counts;
    },

    async saveAlertSettings(settings) {
      const { authorize, path } = session.requireWorkspace();
      const saved = await authorize((credentials) => api.saveAlertSettings(credentials, settings));
      context.queryClient.setQueryData([path, 'alertSettings'], saved);
    },
  };
}
