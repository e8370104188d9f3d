import type { ReactElement } from 'react';

import type { Slip } from '@/api/types';
import { Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { getBlockers } from '@/domain/selection';

interface BlockerNoticesProps {
  slips: Slip[];
}

/** One notice per cause for which the platform would refuse some of `slips`. */
export function BlockerNotices({ slips }: BlockerNoticesProps): ReactElement[] {
  const { t } = useI18n();
  const blockers = slips.flatMap(getBlockers);

  return [...new Set(blockers)].map((blocker) => {
    const { title, action } = t.errors.blockers[blocker];
    const slipCount = blockers.filter((other) => other === blocker).length;
    return (
      <Notice
        key={blocker}
        tone="failed"
        icon="ban-outline"
        title={t.collect.blockedSlips(title, slipCount)}
        message={action}
      />
    );
  });
}
