import type { ReactElement } from 'react';

import { ActionButton, Notice } from '@/components/ui';
import type { BatchSummary } from '@/domain/types';

import { useBatchActions } from './useBatchActions';

interface BatchFixButtonProps {
  batch: BatchSummary;
}

export function BatchFixButton({ batch }: BatchFixButtonProps): ReactElement {
  const { fix, errorMessage } = useBatchActions(batch);
  return (
    <>
      {errorMessage !== null && <Notice tone="failed" message={errorMessage} />}
      <ActionButton size="lg" {...fix} />
    </>
  );
}
