import type { CollectionPoint, Position } from '@/api/types';

import { listSlipIds } from './batchState';
import { groupBy, indexById } from './collections';
import { isSameDay } from './dates';
import { computeDistanceKm } from './distance';
import { getSignedSlip } from './overlay';
import { sumGrams } from './quantities';
import { sortByName } from './text';
import type {
  DaySummary,
  LocalSiteEdit,
  QueuedBatch,
  RouteSlip,
  Skip,
  Stop,
  SyncState,
} from './types';

export interface StopSources {
  points: readonly CollectionPoint[];
  slips: readonly RouteSlip[];
  batches: readonly QueuedBatch[];
  skips: readonly Skip[];
  siteEdits: readonly LocalSiteEdit[];
  devicePosition: Position | null;
  now: Date;
}

function getWorstSyncState(items: readonly { syncState: SyncState }[]): SyncState {
  if (items.some(({ syncState }) => syncState === 'failed')) return 'failed';
  return items.some(({ syncState }) => syncState === 'pending') ? 'pending' : 'synced';
}

/** Reads the batches, not the route, which drops a slip once the facility receives it. */
function listSlipsCollectedToday({ batches, now }: StopSources): RouteSlip[] {
  return batches
    .filter(({ payload }) => isSameDay(payload.signedAt, now))
    .flatMap((batch) => {
      const slipIds = listSlipIds(batch, 'pending', 'signed');
      return batch.slips
        .filter(({ id }) => slipIds.includes(id))
        .map((slip) => getSignedSlip(batch, slip));
    });
}

function applySiteEdit(point: CollectionPoint, { edit }: LocalSiteEdit): CollectionPoint {
  return {
    ...point,
    position: edit.position ?? point.position,
    accessNote: (edit.accessNote ?? point.accessNote) || null,
  };
}

function sortStops(stops: Stop[]): Stop[] {
  const getSortDistance = (stop: Stop) => stop.distanceKm ?? Number.MAX_SAFE_INTEGER;
  return sortByName(stops, ({ name }) => name).sort(
    (left, right) => getSortDistance(left) - getSortDistance(right),
  );
}

/** Groups the slips by point, nearest first. Points with no distance follow, by name. */
export function buildStops(sources: StopSources): Stop[] {
  const { batches, skips, siteEdits, devicePosition, now } = sources;
  const getPointId = ({ pointId }: { pointId: string }) => pointId;
  const slipsToCollect = sources.slips.filter(({ placement }) => placement === 'toCollect');
  const allCollectedSlips = listSlipsCollectedToday(sources);
  const slipsByPoint = groupBy(slipsToCollect, getPointId);
  const collectedSlipsByPoint = groupBy(allCollectedSlips, getPointId);
  const editsByPoint = groupBy(siteEdits, getPointId);
  const pointsById = indexById([...batches.map(({ point }) => point), ...sources.points]);
  const originsByPoint = new Map(
    [...allCollectedSlips, ...slipsToCollect].map(({ pointId, origin }) => [pointId, origin]),
  );

  const stops = [...originsByPoint].map(([id, origin]): Stop => {
    const edits = editsByPoint.get(id) ?? [];
    const storedPoint = pointsById.get(id) ?? { id, origin, position: null, accessNote: null };
    const point = edits.reduce(applySiteEdit, storedPoint);
    const slips = slipsByPoint.get(id) ?? [];
    const collectedSlips = collectedSlipsByPoint.get(id) ?? [];
    const skip = skips.find(
      ({ pointId, skippedAt }) => pointId === id && isSameDay(skippedAt, now),
    );
    const unfinishedStatus = skip ? 'skipped' : 'open';
    return {
      id,
      origin: point.origin,
      position: point.position,
      accessNote: point.accessNote,
      name: point.origin.siteName || point.origin.name,
      status: slips.length === 0 ? 'done' : unfinishedStatus,
      skipReason: skip && slips.length > 0 ? skip.reason : null,
      slips,
      totalGrams: sumGrams(slips),
      collectedSlips,
      collectedGrams: sumGrams(collectedSlips),
      syncState: getWorstSyncState([...slips, ...collectedSlips]),
      siteSyncState: getWorstSyncState(edits),
      distanceKm:
        devicePosition && point.position && computeDistanceKm(devicePosition, point.position),
    };
  });
  return sortStops(stops);
}

/** Orders `stops` as `orderedIds`. The other stops follow, in their own order. */
export function applyStopOrder(stops: readonly Stop[], orderedIds: readonly string[]): Stop[] {
  const indexesById = new Map(orderedIds.map((id, index) => [id, index]));
  const getIndex = ({ id }: Stop) => indexesById.get(id) ?? orderedIds.length;
  return [...stops].sort((left, right) => getIndex(left) - getIndex(right));
}

export function summarizeDay(stops: readonly Stop[]): DaySummary {
  const stopsByStatus = groupBy(stops, ({ status }) => status);
  const openStops = stopsByStatus.get('open') ?? [];
  return {
    doneStopCount: stopsByStatus.get('done')?.length ?? 0,
    openStopCount: openStops.length,
    skippedStopCount: stopsByStatus.get('skipped')?.length ?? 0,
    remainingGrams: sumGrams(openStops.flatMap(({ slips }) => slips)),
    collectedGrams: sumGrams(stops.flatMap(({ collectedSlips }) => collectedSlips)),
  };
}
