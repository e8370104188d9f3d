import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ORIGIN_ICONS } from '@/components/point/originIcons';
import { AppText, Card, Icon, IconTile, SplitLine } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { Stop } from '@/domain/types';
import { spacing } from '@/theme';

import { StopChips } from './StopChips';

export interface StopCardProps {
  stop: Stop;
  onOpen(pointId: string): void;
}

export const StopCard = memo(function StopCard({ stop, onOpen }: StopCardProps): ReactElement {
  const { t, format } = useI18n();
  const { status, origin, distanceKm } = stop;
  const isDone = status === 'done';

  return (
    <Card onPress={() => onOpen(stop.id)} style={styles.card}>
      {isDone ? (
        <IconTile icon="checkmark-done-outline" tone={stop.syncState} />
      ) : (
        <IconTile icon={ORIGIN_ICONS[origin.kind]} tone={status === 'open' ? 'brand' : 'neutral'} />
      )}
      <View style={styles.content}>
        <View>
          <AppText testID="stop-name" variant="heading">
            {stop.name}
          </AppText>
          <AppText color="foregroundSubtle">{origin.address ?? t.point.kinds[origin.kind]}</AppText>
        </View>
        <SplitLine>
          <AppText variant="bodyStrong">
            {isDone
              ? format.formatLoad(stop.collectedSlips.length, stop.collectedGrams)
              : format.formatLoad(stop.slips.length, stop.totalGrams)}
          </AppText>
          {!isDone && distanceKm !== null && (
            <AppText variant="bodyStrong" color="brandForeground">
              {format.formatDistance(distanceKm)}
            </AppText>
          )}
        </SplitLine>
        <StopChips stop={stop} />
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={20} color="foregroundSubtle" />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, paddingRight: spacing.sm },
  content: { flex: 1, gap: 6, marginLeft: 12, marginRight: spacing.xs },
  chevron: { alignSelf: 'center' },
});
