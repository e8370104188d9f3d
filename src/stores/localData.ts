import { foldText } from '@/domain/text';
import type { DropOff, LocalSiteEdit, Skip } from '@/domain/types';

import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceContext,
} from './persistedStore';

const MAX_SIGNER_COUNT_PER_SITE = 3;
const MAX_RECENT_SIGNER_COUNT = 500;

export interface RecentSigner {
  pointId: string;
  name: string;
}

/** What one user did on this phone for one company, apart from signing. */
export interface LocalData {
  refreshedAt: string | null;
  plates: string[];
  dropOffs: DropOff[];
  skips: Skip[];
  siteEdits: LocalSiteEdit[];
  /** Newest first. */
  recentSigners: RecentSigner[];
}

export const EMPTY_LOCAL_DATA: LocalData = {
  refreshedAt: null,
  plates: [],
  dropOffs: [],
  skips: [],
  siteEdits: [],
  recentSigners: [],
};

export function createLocalData(
  context: PersistenceContext,
  workspacePath: string,
): PersistedStore<LocalData> {
  return createPersistedStore(context, {
    key: `local/${workspacePath}`,
    version: 1,
    initialState: EMPTY_LOCAL_DATA,
  });
}

export function addRecentSigner(signers: RecentSigner[], signer: RecentSigner): RecentSigner[] {
  const siteSigners = signers
    .filter(({ pointId }) => pointId === signer.pointId)
    .filter(({ name }) => foldText(name) !== foldText(signer.name))
    .slice(0, MAX_SIGNER_COUNT_PER_SITE - 1);
  const otherSigners = signers.filter(({ pointId }) => pointId !== signer.pointId);
  return [signer, ...siteSigners, ...otherSigners].slice(0, MAX_RECENT_SIGNER_COUNT);
}
