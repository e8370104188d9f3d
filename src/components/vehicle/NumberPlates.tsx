import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, ChipRow } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme';

interface NumberPlatesProps {
  plates: string[];
}

export function NumberPlates({ plates }: NumberPlatesProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ChipRow>
      {plates.map((plate, index) => (
        <View key={index} style={[styles.plate, { borderColor: colors.foreground }]}>
          <View style={[styles.band, { backgroundColor: colors.brandFill }]} />
          <AppText variant="title" style={styles.text}>
            {plate}
          </AppText>
        </View>
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderWidth: 2,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  band: { width: 12 },
  text: { paddingHorizontal: 10, paddingVertical: spacing.xs, letterSpacing: 1 },
});
