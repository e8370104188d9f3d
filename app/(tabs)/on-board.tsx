import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LoadList } from '@/components/onBoard/LoadList';
import { useInspectedSlips } from '@/components/roadside/useInspectedSlips';
import { SyncBar } from '@/components/sync/SyncBar';
import { ActionButton, IconButton, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useVehicle } from '@/hooks/useVehicle';

export default function OnBoardScreen(): ReactElement {
  const { t } = useI18n();
  const plates = useVehicle();
  const hasLoad = useInspectedSlips().length > 0;

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t.shell.tabs.onBoard}
      subtitle={plates.join(' · ') || t.onBoard.allVehicles}
      headerActions={
        <IconButton
          icon="truck"
          label={plates.length > 0 ? t.pending.editVehicle : t.onBoard.setVehicle}
          onPress={() => router.push('/vehicle')}
        />
      }
      belowHeader={<SyncBar />}
      footer={
        hasLoad && (
          <ActionButton
            size="lg"
            icon="document-text-outline"
            label={t.onBoard.showLoadSheet}
            onPress={() => router.push('/load-sheet')}
          />
        )
      }
    >
      <LoadList />
    </Screen>
  );
}
