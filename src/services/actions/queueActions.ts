import type { SignatureBatch } from '@/api/types';
import { createReplacementContent } from '@/domain/batchCreation';
import {
  closeSlips,
  discardBatch,
  isUnsent,
  listSlipIds,
  needsReplacement,
  requeueBatch,
} from '@/domain/batchState';
import type { QueuedBatch } from '@/domain/types';
import { validateProducerCode } from '@/domain/validation';
import type { AppContext } from '@/services/appContext';
import { createMutex } from '@/services/concurrency';
import { AppError } from '@/services/errors';
import type { Session } from '@/stores/session';
import type { ProducerSignature } from '@/stores/signingDraft';

export interface QueueActions {
  /** Resolves to the id under which the batch is sent, which is new after a refusal. */
  retryBatch(batchId: string): Promise<string>;
  /** Queues the refused slips again with a new code, and resolves to the new batch's id. */
  resubmitCode(batchId: string, signature: Omit<ProducerSignature, 'signerName'>): Promise<string>;
  /** Has no effect on a batch that is being sent. */
  discardBatch(batchId: string): Promise<void>;
  dismissConflicts(batchId: string): Promise<void>;
}

export function createQueueActions({ services }: AppContext, session: Session): QueueActions {
  const runExclusive = createMutex();

  function requireBatch(batchId: string): QueuedBatch {
    const batch = session.requireAccount().queue.getBatch(batchId);
    if (!batch) throw new AppError('NOT_FOUND', `batchId ${batchId} is not in the queue`);
    return batch;
  }

  /** After a double tap, the second call finds the first one's replacement. */
  function replaceBatch(
    batchId: string,
    changes: Partial<SignatureBatch>,
    code: string | null,
  ): Promise<string> {
    return runExclusive(async () => {
      const { queue, sender } = session.requireAccount();
      const batch = requireBatch(batchId);
      if (batch.state !== 'refused') return findReplacementId(batchId);
      const id = services.crypto.createUuid();
      await queue.add(createReplacementContent(batch, { ...changes, id }), code);
      void sender.send();
      return id;
    });
  }

  function findReplacementId(batchId: string): string {
    const { batches } = session.requireAccount().queue.store.getState();
    return (
      batches.find(({ payload }) => payload.replacesBatchId === batchId)?.payload.id ?? batchId
    );
  }

  function getRetryPlates({ failure, payload }: QueuedBatch): string[] {
    const { plates } = session.requireWorkspace().localData.store.getState();
    const isPlateFailure = failure === 'PLATE_MISSING' || failure === 'PLATE_INVALID';
    return isPlateFailure && plates.length > 0 ? plates : payload.plates;
  }

  return {
    async retryBatch(batchId) {
      const { queue, sender } = session.requireAccount();
      const batch = requireBatch(batchId);
      if (needsReplacement(batch)) {
        return replaceBatch(
          batchId,
          { plates: getRetryPlates(batch) },
          await queue.readCode(batch),
        );
      }
      await queue.save(batchId, (current) =>
        current.state === 'exhausted' || current.state === 'refused'
          ? requeueBatch(current)
          : current,
      );
      void sender.send();
      return findReplacementId(batchId);
    },

    async resubmitCode(batchId, { code, isSignedByEcoOrganisme }) {
      const validationCode = validateProducerCode(code);
      if (validationCode) throw new AppError('INVALID_REQUEST', `Invalid code: ${validationCode}`);
      return replaceBatch(batchId, { isSignedByEcoOrganisme }, code);
    },

    async discardBatch(batchId) {
      const { queue, sender } = session.requireAccount();
      await queue.save(batchId, (batch) =>
        batch.state !== 'sending' && isUnsent(batch) ? discardBatch(batch) : batch,
      );
      void sender.send();
    },

    dismissConflicts: (batchId) =>
      session
        .requireAccount()
        .queue.save(batchId, (batch) => closeSlips(batch, listSlipIds(batch, 'conflict'))),
  };
}
