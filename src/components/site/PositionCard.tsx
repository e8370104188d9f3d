import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MeasuredPosition, Position } from '@/api/types';
import { LocationNotice } from '@/components/collect/LocationNotice';
import { ActionButton, AppText, Card, ListRow, Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useActions } from '@/hooks/useActions';
import type { Translations } from '@/i18n';
import { spacing } from '@/theme';

type PositionProblem = keyof Translations['site']['problems'];

interface PositionCardProps {
  storedPosition: Position | null;
  measuredPosition: MeasuredPosition | null;
  onMeasure(position: MeasuredPosition): void;
}

export function PositionCard({
  storedPosition,
  measuredPosition,
  onMeasure,
}: PositionCardProps): ReactElement {
  const { t, format } = useI18n();
  const { measurePosition } = useActions();
  const [problem, setProblem] = useState<PositionProblem | null>(null);
  const position = measuredPosition ?? storedPosition;
  const storedTitle = storedPosition ? t.site.positionKnown : t.site.positionUnknown;

  async function measure(): Promise<void> {
    setProblem(null);
    const result = await measurePosition();
    if ('position' in result) {
      onMeasure(result.position);
    } else {
      setProblem(result.problem);
    }
  }

  return (
    <Card isPadded={false}>
      <ListRow
        icon="location-outline"
        tone={position ? 'brand' : 'neutral'}
        title={measuredPosition ? t.site.positionMeasured : storedTitle}
      >
        {position && (
          <AppText color="foregroundSubtle">
            {t.site.coordinates(
              format.formatNumber(position.latitude),
              format.formatNumber(position.longitude),
            )}
          </AppText>
        )}
        {measuredPosition && (
          <AppText color="foregroundSubtle">
            {t.site.accuracy(Math.ceil(measuredPosition.accuracyMeters))}
          </AppText>
        )}
      </ListRow>
      <View style={styles.body}>
        <AppText color="foregroundSubtle">{t.site.positionHint}</AppText>
        {problem === 'denied' && <LocationNotice message={t.site.problems.denied} />}
        {problem && problem !== 'denied' && (
          <Notice tone="failed" message={t.site.problems[problem]} />
        )}
        <ActionButton
          variant="tonal"
          icon="locate-outline"
          label={t.site.measure}
          onPress={measure}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: 12, padding: spacing.md, paddingTop: 0 },
});
