import type { SiteEdit } from '@/api/types';
import { isSameDay } from '@/domain/dates';
import { getLegKey, retainDropOffs } from '@/domain/overlay';
import type { LoadScope } from '@/domain/routeView';
import type { LocalSiteEdit, SkipReason } from '@/domain/types';
import { normalizePlates } from '@/domain/validation';
import type { AppContext } from '@/services/appContext';
import { AppError } from '@/services/errors';
import type { Session } from '@/stores/session';

/** These actions work offline, and resolve once they are written. */
export interface RouteActions {
  saveVehicle(plates: readonly string[]): Promise<void>;
  setLoadScope(scope: LoadScope): void;
  skipStop(pointId: string, reason: SkipReason): Promise<void>;
  undoSkip(pointId: string): Promise<void>;
  /** A null value keeps the stored one. An empty note deletes it. */
  editSite(pointId: string, changes: Pick<SiteEdit, 'position' | 'accessNote'>): Promise<void>;
  /** Resolves to the id of the drop-off. */
  dropOffSlips(slipIds: readonly string[], handedOverAt: Date): Promise<string>;
  undoDropOff(slipIds: readonly string[]): Promise<void>;
}

export function createRouteActions(
  { services, clock }: AppContext,
  session: Session,
): RouteActions {
  const getLocalData = () => session.requireWorkspace().localData;
  const getView = () => session.requireWorkspace().view.store.getState();

  return {
    saveVehicle: (plates) => getLocalData().save(() => ({ plates: normalizePlates(plates) })),

    setLoadScope: (scope) => session.requireWorkspace().view.loadScope.setState(scope),

    skipStop(pointId, reason) {
      const now = clock.getNow();
      return getLocalData().save(({ skips }) => ({
        skips: [
          ...skips.filter((skip) => skip.pointId !== pointId && isSameDay(skip.skippedAt, now)),
          { pointId, reason, skippedAt: now.toISOString() },
        ],
      }));
    },

    undoSkip: (pointId) =>
      getLocalData().save(({ skips }) => ({
        skips: skips.filter((skip) => skip.pointId !== pointId),
      })),

    async editSite(pointId, { position, accessNote }) {
      const workspace = session.requireWorkspace();
      const origin = getView().stops.find(({ id }) => id === pointId)?.origin;
      if (!origin?.address) throw new AppError('NOT_FOUND', `pointId ${pointId} has no address`);
      const siteEdit: LocalSiteEdit = {
        id: services.crypto.createUuid(),
        pointId,
        syncState: 'pending',
        edit: {
          orgId: origin.orgId,
          address: origin.address,
          position: position && { latitude: position.latitude, longitude: position.longitude },
          accessNote: accessNote?.trim() ?? null,
          editedAt: clock.getNow().toISOString(),
        },
      };
      await workspace.localData.save(({ siteEdits }) => ({
        siteEdits: [
          ...siteEdits.filter((item) => item.pointId !== pointId || item.syncState !== 'failed'),
          siteEdit,
        ],
      }));
      void workspace.sendSiteEdits();
    },

    async dropOffSlips(slipIds, handedOverAt) {
      const dropOff = {
        id: services.crypto.createUuid(),
        legKeys: slipIds.flatMap((id) => getView().slipsById.get(id) ?? []).map(getLegKey),
        handedOverAt: handedOverAt.toISOString(),
      };
      await getLocalData().save(({ dropOffs }) => ({ dropOffs: [...dropOffs, dropOff] }));
      return dropOff.id;
    },

    undoDropOff(slipIds) {
      const slips = [...getView().slipsById.values()].filter(({ id }) => !slipIds.includes(id));
      return getLocalData().save(({ dropOffs }) => ({ dropOffs: retainDropOffs(dropOffs, slips) }));
    },
  };
}
