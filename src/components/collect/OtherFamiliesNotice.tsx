import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useRouteStatus } from '@/hooks/useRouteStatus';

export function OtherFamiliesNotice(): ReactElement | null {
  const { t } = useI18n();
  const { otherFamilyCounts } = useRouteStatus();
  const slipCount = otherFamilyCounts.reduce((total, { count }) => total + count, 0);
  const families = otherFamilyCounts.map(
    ({ family, count }) => `${t.slip.families[family]} (${count})`,
  );

  if (slipCount === 0) return null;
  return (
    <Notice
      tone="brand"
      icon="documents-outline"
      title={t.collect.otherFamilies.title(slipCount)}
      message={t.collect.otherFamilies.message(families.join(', '))}
    />
  );
}
