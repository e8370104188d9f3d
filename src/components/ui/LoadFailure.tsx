import type { ReactElement } from 'react';

import { useI18n } from '@/contexts/LanguageContext';
import type { AppErrorCode } from '@/domain/types';

import { EmptyState } from './EmptyState';

interface LoadFailureProps {
  title: string;
  errorCode: AppErrorCode;
  onRetry(): Promise<unknown>;
}

/** Fills a screen whose data could not be loaded. */
export function LoadFailure({ title, errorCode, onRetry }: LoadFailureProps): ReactElement {
  const { t } = useI18n();
  const isOffline = errorCode === 'NETWORK_UNREACHABLE';

  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'pending' : 'failed'}
      title={title}
      message={t.errors.api[errorCode]}
      action={{ label: t.common.retry, icon: 'refresh', onPress: onRetry }}
    />
  );
}
