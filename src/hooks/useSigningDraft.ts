import type { SigningDraft } from '@/domain/types';
import { EMPTY_DRAFT_STATE } from '@/stores/signingDraft';

import { useOptionalStore, useWorkspace } from './useSessionStores';

export function useSigningDraft(): SigningDraft | null {
  return useOptionalStore(useWorkspace()?.draft.store, EMPTY_DRAFT_STATE, ({ draft }) => draft);
}
