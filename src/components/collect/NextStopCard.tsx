import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, IconLine, SplitLine, Touchable } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme';

import type { StopCardProps } from './StopCard';
import { StopChips } from './StopChips';

export const NextStopCard = memo(function NextStopCard({
  stop,
  onOpen,
}: StopCardProps): ReactElement {
  const { colors } = useTheme();
  const { t, format } = useI18n();

  return (
    <View style={[styles.card, { backgroundColor: colors.brandTint, borderColor: colors.brand }]}>
      <Touchable onPress={() => onOpen(stop.id)} style={styles.content}>
        <View style={styles.identity}>
          <SplitLine>
            <AppText variant="overline" color="brandForeground">
              {t.collect.nextStop}
            </AppText>
            {stop.distanceKm !== null && (
              <AppText variant="heading" color="brandForeground">
                {format.formatDistance(stop.distanceKm)}
              </AppText>
            )}
          </SplitLine>
          <AppText testID="stop-name" variant="headline">
            {stop.name}
          </AppText>
          <AppText color="foregroundSubtle">
            {stop.origin.address ?? t.point.kinds[stop.origin.kind]}
          </AppText>
        </View>
        {stop.accessNote ? <IconLine icon="key-outline" text={stop.accessNote} /> : null}
        <View style={styles.load}>
          <AppText variant="heading">
            {format.formatLoad(stop.slips.length, stop.totalGrams)}
          </AppText>
          <StopChips stop={stop} />
        </View>
      </Touchable>
      <ActionButton
        size="lg"
        icon="arrow-forward"
        label={t.collect.openStop}
        onPress={() => onOpen(stop.id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: 12, padding: spacing.md, borderWidth: 1, borderRadius: radii.lg },
  content: { gap: spacing.sm },
  identity: { gap: 2 },
  load: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
