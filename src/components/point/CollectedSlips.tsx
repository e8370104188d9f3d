import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SlipRow } from '@/components/slip/SlipRow';
import { SyncChip } from '@/components/slip/SyncChip';
import { RowGroup, SectionLabel } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { RouteSlip } from '@/domain/types';

interface CollectedSlipsProps {
  slips: RouteSlip[];
}

export function CollectedSlips({ slips }: CollectedSlipsProps): ReactElement | null {
  const { t } = useI18n();

  if (slips.length === 0) return null;
  return (
    <>
      <SectionLabel label={t.point.collected} />
      <RowGroup>
        {slips.map((slip) => (
          <SlipRow key={slip.id} slip={slip} onPress={() => router.navigate(`/slip/${slip.id}`)}>
            <SyncChip syncState={slip.syncState} />
          </SlipRow>
        ))}
      </RowGroup>
    </>
  );
}
