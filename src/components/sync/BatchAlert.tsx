import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useBatchActions } from '@/components/pending/useBatchActions';
import { AppText, Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { BatchSummary } from '@/domain/types';
import { getFailureText } from '@/i18n/errorMessages';

interface BatchAlertProps {
  batch: BatchSummary;
}

export function BatchAlert({ batch }: BatchAlertProps): ReactElement {
  const { t } = useI18n();
  const { fix, alternatives, errorMessage } = useBatchActions(batch);
  const unsignedSlips = batch.slips.filter(({ state }) => state !== 'signed');
  const isPartlySigned = unsignedSlips.length < batch.slips.length;
  const showDetails = { label: t.sync.showDetails, onPress: () => router.push('/pending') };
  const lines = [
    t.sync.unsignedSlips(batch.pointName, unsignedSlips.length),
    ...(isPartlySigned ? unsignedSlips.map(({ slip }) => slip.readableId) : []),
  ];

  return (
    <Notice
      tone="failed"
      title={batch.failure ? getFailureText(t, batch.failure).title : t.errors.notSent}
      message={lines.join('\n')}
      actions={batch.status === 'codeRefused' ? [fix, ...alternatives] : [showDetails]}
    >
      {errorMessage !== null && (
        <AppText role="alert" variant="bodyStrong">
          {errorMessage}
        </AppText>
      )}
    </Notice>
  );
}
