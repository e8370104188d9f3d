import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmDialog, ErrorNotice, Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { BatchSummary } from '@/domain/types';
import { useActions } from '@/hooks/useActions';

interface DiscardDialogProps {
  batch: BatchSummary;
  onClose(): void;
}

export function DiscardDialog({ batch, onClose }: DiscardDialogProps): ReactElement {
  const texts = useI18n().t.pending.discard;
  const { discardBatch } = useActions();
  const discard = useMutation({ mutationFn: () => discardBatch(batch.id), onSuccess: onClose });
  const lostSlipCount = batch.slips.filter(({ state }) => state !== 'signed').length;

  return (
    <ConfirmDialog
      isDestructive
      title={texts.title}
      message={texts.message(batch.pointName, lostSlipCount)}
      confirmLabel={texts.confirm}
      cancelLabel={texts.cancel}
      onConfirm={() => discard.mutate()}
      onCancel={onClose}
    >
      <Notice tone="pending" message={texts.warning} />
      <ErrorNotice error={discard.error} />
    </ConfirmDialog>
  );
}
