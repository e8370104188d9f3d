import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { summarizeSync } from '@/components/sync/syncSummary';
import { ListRow, RowGroup, StatusChip } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useVehicle } from '@/hooks/useVehicle';

import { SettingsSection } from './SettingsSection';

export function WorkSettings(): ReactElement {
  const { t } = useI18n();
  const { company } = useSession();
  const plates = useVehicle();
  const status = useSyncStatus();
  const queueSummary =
    status.pendingCount + status.failedCount > 0 ? summarizeSync(t, status) : null;

  return (
    <SettingsSection label={t.settings.sections.work}>
      <RowGroup>
        <ListRow
          icon="business-outline"
          title={t.settings.company}
          details={company?.name}
          onPress={() => router.push('/change-company')}
        />
        <ListRow
          icon="truck"
          title={t.vehicle.title}
          details={plates.join(' · ') || t.settings.noVehicle}
          onPress={() => router.push('/vehicle')}
        />
        <ListRow
          icon="cloud-upload-outline"
          tone={queueSummary?.tone}
          title={t.pending.title}
          details={queueSummary ? undefined : t.pending.emptyTitle}
          onPress={() => router.push('/pending')}
        >
          {queueSummary && <StatusChip {...queueSummary} />}
        </ListRow>
        <ListRow
          icon="receipt-outline"
          title={t.pickupLog.title}
          details={t.pickupLog.scopes[company?.isManager ? 'company' : 'own']}
          onPress={() => router.push('/pickup-log')}
        />
      </RowGroup>
    </SettingsSection>
  );
}
