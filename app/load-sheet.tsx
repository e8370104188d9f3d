import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { LoadSheetHeader } from '@/components/roadside/LoadSheetHeader';
import { LoadSheetSlip } from '@/components/roadside/LoadSheetSlip';
import { useFullBrightness } from '@/components/roadside/useFullBrightness';
import { useInspectedSlips } from '@/components/roadside/useInspectedSlips';
import { ActionButton, EmptyState, Screen, screenStyles } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { LightTheme } from '@/contexts/ThemeContext';

export default function LoadSheetScreen(): ReactElement {
  const { t } = useI18n();
  const slips = useInspectedSlips();
  const [firstSlip] = slips;
  useFullBrightness();

  return (
    <LightTheme>
      <Screen
        title={t.roadside.loadSheet.title}
        isScrollable={false}
        footer={
          firstSlip && (
            <ActionButton
              size="lg"
              icon="qr-code-outline"
              label={t.roadside.loadSheet.showCodes(slips.length)}
              hasActivationDelay
              onPress={() => router.push(`/roadside/${firstSlip.id}`)}
            />
          )
        }
      >
        <FlatList
          data={slips}
          renderItem={({ item, index }) => (
            <LoadSheetSlip slip={item} position={index + 1} slipCount={slips.length} />
          )}
          ListHeaderComponent={<LoadSheetHeader slips={slips} />}
          ListEmptyComponent={<EmptyState icon="cube-outline" title={t.onBoard.emptyTitle} />}
          contentContainerStyle={screenStyles.content}
        />
      </Screen>
    </LightTheme>
  );
}
