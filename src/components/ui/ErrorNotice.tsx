import type { ReactElement } from 'react';

import { useI18n } from '@/contexts/LanguageContext';
import { getErrorMessage } from '@/i18n/errorMessages';

import { Notice } from './Notice';

interface ErrorNoticeProps {
  /** The error of a query or a mutation. Nothing is shown while it is null. */
  error: Error | null;
}

export function ErrorNotice({ error }: ErrorNoticeProps): ReactElement | null {
  const { t } = useI18n();
  return error && <Notice tone="failed" message={getErrorMessage(t, error)} />;
}
