import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { HazardLabel } from '@/components/slip/HazardLabel';
import { SlipSummary } from '@/components/slip/SlipSummary';
import { SyncChip } from '@/components/slip/SyncChip';
import { AppText, Card, ChipRow, Notice, StatusChip, type IconName } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { getBlockers } from '@/domain/selection';
import type { RouteSlip } from '@/domain/types';
import { getFailureText } from '@/i18n/errorMessages';

const PLACEMENT_ICONS: Record<RouteSlip['placement'], IconName> = {
  toCollect: 'location-outline',
  onBoard: 'cube-outline',
  delivered: 'download-outline',
};

interface SlipOverviewProps {
  slip: RouteSlip;
}

export function SlipOverview({ slip }: SlipOverviewProps): ReactElement {
  const { t } = useI18n();
  const { placement, syncState, failure } = slip;
  const failureText = failure && getFailureText(t, failure);
  const hasSyncState = placement !== 'toCollect' || syncState !== 'synced';

  return (
    <>
      <AppText selectable variant="title">
        {slip.readableId}
      </AppText>
      <ChipRow>
        <StatusChip
          tone="brand"
          icon={PLACEMENT_ICONS[placement]}
          label={t.slipDetail.placements[placement]}
        />
        {hasSyncState && <SyncChip syncState={syncState} />}
      </ChipRow>
      {syncState === 'pending' && (
        <Notice
          tone="pending"
          icon="time-outline"
          title={t.roadside.registrations.unsent}
          message={t.pending.waitingHint}
        />
      )}
      {failureText && (
        <Notice
          tone="failed"
          title={failureText.title}
          message={failureText.action}
          actions={[{ label: t.sync.showDetails, onPress: () => router.push('/pending') }]}
        />
      )}
      {getBlockers(slip)
        .filter((blocker) => blocker !== failure)
        .map((blocker) => (
          <Notice
            key={blocker}
            tone="pending"
            title={t.errors.blockers[blocker].title}
            message={t.errors.blockers[blocker].action}
          />
        ))}
      <Card>
        <SlipSummary slip={slip} isIdShown={false} />
      </Card>
      {slip.adrMention ? <HazardLabel mention={slip.adrMention} /> : null}
    </>
  );
}
