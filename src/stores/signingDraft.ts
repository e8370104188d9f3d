import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SigningDraft, SlipLoad } from '@/domain/types';

export interface DraftState {
  draft: SigningDraft | null;
}

export const EMPTY_DRAFT_STATE: DraftState = { draft: null };

export interface ProducerSignature {
  signerName: string;
  code: string;
  isSignedByEcoOrganisme: boolean;
}

/** The producer code stays outside `store`, where no screen can read it back. */
export interface DraftStore {
  store: StoreApi<DraftState>;
  setDraft(draft: SigningDraft | null): void;
  setProducerSignature(signature: ProducerSignature): void;
  clearProducerCode(): void;
  correctSlip(slipId: string, correction: Partial<SlipLoad>): void;
  getCode(): string | null;
  /** Forgets the code once the queue holds it. The draft stays for the screens that show it. */
  releaseCode(): void;
}

export function createDraftStore(): DraftStore {
  const store = createStore<DraftState>(() => EMPTY_DRAFT_STATE);
  let producerCode: string | null = null;

  function updateDraft(update: (draft: SigningDraft) => Partial<SigningDraft>): void {
    store.setState(({ draft }) => ({ draft: draft && { ...draft, ...update(draft) } }));
  }

  return {
    store,
    setDraft(draft) {
      producerCode = null;
      store.setState({ draft });
    },
    setProducerSignature({ signerName, code, isSignedByEcoOrganisme }) {
      producerCode = code;
      updateDraft(() => ({ signerName: signerName.trim(), isSignedByEcoOrganisme }));
    },
    clearProducerCode() {
      producerCode = null;
    },
    correctSlip(slipId, correction) {
      updateDraft(({ slips, loads }) => {
        const load = loads[slipId];
        const isEditable = slips.find(({ id }) => id === slipId)?.isLoadEditable;
        if (!load || !isEditable) return {};
        return { loads: { ...loads, [slipId]: { ...load, ...correction } } };
      });
    },
    getCode: () => producerCode,
    releaseCode() {
      producerCode = null;
    },
  };
}
