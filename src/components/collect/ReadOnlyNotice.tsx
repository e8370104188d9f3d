import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useSession } from '@/hooks/useSession';

export function ReadOnlyNotice(): ReactElement | null {
  const { t } = useI18n();
  const { company } = useSession();

  if (!company || company.canSign) return null;
  return (
    <Notice
      tone="pending"
      icon="eye-outline"
      title={t.collect.readOnly}
      message={t.errors.api.READ_ONLY_ROLE}
    />
  );
}
