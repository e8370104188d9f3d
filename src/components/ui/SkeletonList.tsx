import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme';

import { Card } from './Card';

const LINE_WIDTHS = ['70%', '95%', '45%'] as const;

interface SkeletonListProps {
  count?: number;
}

export function SkeletonList({ count = 4 }: SkeletonListProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useI18n();
  const fill = { backgroundColor: colors.surfaceInset };

  return (
    <View accessible role="progressbar" aria-busy aria-label={t.common.loading} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, fill, { width }]} />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', gap: 12 },
  tile: { width: 44, height: 44, borderRadius: radii.md },
  lines: { flex: 1, gap: 10 },
  line: { height: 14, borderRadius: radii.pill },
});
