import { useState, type ReactElement, type Ref } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { screenStyles, SectionLabel } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Stop } from '@/domain/types';
import { spacing } from '@/theme';

import { NextStopCard } from './NextStopCard';
import { OtherFamiliesNotice } from './OtherFamiliesNotice';
import { StopCard } from './StopCard';

interface StopListProps {
  ref: Ref<FlatList<Stop>>;
  /** Open stops, then skipped ones, then done ones. */
  stops: Stop[];
  header: ReactElement;
  emptyState: ReactElement;

  onRefresh(): Promise<void>;
  onOpen(pointId: string): void;
  onTouch(): void;
}

export function StopList({
  ref,
  stops,
  header,
  emptyState,

  onRefresh,
  onOpen,
  onTouch,
}: StopListProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useI18n();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const nextStop = stops[0]?.status === 'open' ? stops[0] : null;

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  function renderStop(stop: Stop, previousStop: Stop | undefined): ReactElement {
    if (stop === nextStop) return <NextStopCard stop={stop} onOpen={onOpen} />;
    const isSectionStart = previousStop === nextStop || previousStop?.status !== stop.status;
    return (
      <View style={styles.row}>
        {isSectionStart && <SectionLabel label={t.collect.sections[stop.status]} />}
        <StopCard stop={stop} onOpen={onOpen} />
      </View>
    );
  }

  return (
    <FlatList
      ref={ref}
      testID="stop-list"
      data={stops}
      keyExtractor={(stop) => stop.id}
      renderItem={({ item, index }) => renderStop(item, stops[index - 1])}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<OtherFamiliesNotice />}
      contentContainerStyle={screenStyles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onTouchStart={onTouch}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.brandForeground}
          colors={[colors.brandForeground]}
          progressBackgroundColor={colors.surfaceBar}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  row: { gap: spacing.sm },
});
