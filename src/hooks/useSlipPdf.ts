import { predatesSignature } from '@/domain/pdfs';
import { EMPTY_PDF_INDEX } from '@/services/route/pdfSync';

import { useOptionalStore, useWorkspace } from './useSessionStores';
import { useSlip } from './useSlip';

export interface SlipPdf {
  downloadedAt: string;
  predatesSignature: boolean;
}

/** Returns null when the slip has no stored PDF. */
export function useSlipPdf(slipId: string): SlipPdf | null {
  const slip = useSlip(slipId);
  const index = useWorkspace()?.pdfs.index;
  const record = useOptionalStore(index, EMPTY_PDF_INDEX, ({ records }) => records[slipId]);
  if (!slip || !record) return null;
  return { downloadedAt: record.downloadedAt, predatesSignature: predatesSignature(record, slip) };
}
