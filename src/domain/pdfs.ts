import type { Slip } from '@/api/types';

import type { RouteView } from './routeView';

export interface PdfRecord {
  fileName: string;
  /** The slip's `updatedAt` when the download started. */
  version: string;
  /** The carrier's signature that the file shows, if any. */
  takenOverAt: string | null;
  downloadedAt: string;
}

export type PdfRecords = Record<string, PdfRecord>;

export function getPdfFileName({ readableId }: Slip): string {
  return `${readableId.replace(/[^\w-]/g, '_')}.pdf`;
}

export function isPdfCurrent(records: PdfRecords, slip: Slip): boolean {
  return records[slip.id]?.version === slip.updatedAt;
}

export function predatesSignature(record: PdfRecord, slip: Slip): boolean {
  return slip.takenOverAt !== null && record.takenOverAt !== slip.takenOverAt;
}

/** Orders `slips` for download: the vehicle's load, then stop by stop, then the rest. */
export function sortByPdfPriority(slips: readonly Slip[], { onBoard, stops }: RouteView): Slip[] {
  const prioritizedSlips = [...onBoard.vehicle.facilities, ...stops].flatMap(
    (group) => group.slips,
  );
  const ranksById = new Map(prioritizedSlips.map(({ id }, rank) => [id, rank]));
  const getRank = ({ id }: Slip) => ranksById.get(id) ?? ranksById.size;
  return [...slips].sort((left, right) => getRank(left) - getRank(right));
}
