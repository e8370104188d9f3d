import { createBatchContent } from '@/domain/batchCreation';
import { createDraft, validateDraft, type CarrierSignature } from '@/domain/draft';
import type { SigningDraft } from '@/domain/types';
import { normalizePlates } from '@/domain/validation';
import type { AppContext } from '@/services/appContext';
import { AppError } from '@/services/errors';
import { addRecentSigner } from '@/stores/localData';
import type { Session } from '@/stores/session';
import type { DraftStore } from '@/stores/signingDraft';

export interface SigningActions extends Pick<
  DraftStore,
  'setProducerSignature' | 'clearProducerCode' | 'correctSlip'
> {
  startDraft(pointId: string, slipIds: readonly string[]): SigningDraft;
  /** Resolves to the batch id once the batch is written. One draft makes one batch at most. */
  submitDraft(signature: CarrierSignature): Promise<string>;
}

export function createSigningActions(context: AppContext, session: Session): SigningActions {
  const { services, clock, location } = context;
  const getDraftStore = () => session.store.getState().workspace?.draft;

  return {
    startDraft(pointId, slipIds) {
      const workspace = session.requireWorkspace();
      const stop = workspace.view.store.getState().stops.find(({ id }) => id === pointId);
      if (!stop) throw new Error(`pointId ${pointId} is not on the route`);
      const draft = createDraft(services.crypto.createUuid(), stop, slipIds);
      workspace.draft.setDraft(draft);
      // The fix usually arrives while the producer signs, and records the site's position.
      void location.refresh();
      return draft;
    },
    setProducerSignature: (signature) => getDraftStore()?.setProducerSignature(signature),
    clearProducerCode: () => getDraftStore()?.clearProducerCode(),
    correctSlip: (slipId, correction) => getDraftStore()?.correctSlip(slipId, correction),

    async submitDraft({ driverName, plates }) {
      const { queue, sender } = session.requireAccount();
      const workspace = session.requireWorkspace();
      const { draft } = workspace.draft.store.getState();
      if (!draft) throw new Error('submitDraft needs a draft: call startDraft first');
      if (queue.getBatch(draft.batchId)) return draft.batchId;

      const signature = { driverName: driverName.trim(), plates: normalizePlates(plates) };
      const code = draft.codeHolder && workspace.draft.getCode();
      const validationCode = validateDraft(draft, code, signature);
      if (validationCode) throw new AppError('INVALID_REQUEST', `Invalid draft: ${validationCode}`);
      const content = createBatchContent(draft, {
        ...signature,
        company: workspace.company,
        signedAt: clock.getNow().toISOString(),
        position: location.getSitePosition(),
      });
      await queue.add(content, code);
      workspace.draft.releaseCode();
      void sender.send();

      const signer = { pointId: draft.stop.id, name: draft.signerName };
      await workspace.localData.record(({ plates: vehiclePlates, recentSigners }) => ({
        plates: signature.plates.length > 0 ? signature.plates : vehiclePlates,
        recentSigners: draft.codeHolder ? addRecentSigner(recentSigners, signer) : recentSigners,
      }));
      return draft.batchId;
    },
  };
}
