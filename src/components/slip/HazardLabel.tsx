import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { extractUnNumber } from '@/domain/adr';
import { radii, spacing } from '@/theme';

interface HazardLabelProps {
  mention: string;
  /** For a list row. The mention is shown in full at both sizes. */
  isCompact?: boolean;
}

export function HazardLabel({ mention, isCompact = false }: HazardLabelProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useI18n();
  const unNumber = extractUnNumber(mention);

  return (
    <View
      style={[
        styles.plate,
        { backgroundColor: colors.surfaceCard },
        isCompact
          ? { borderWidth: 1, borderColor: colors.controlBorder }
          : { borderWidth: 2, borderColor: colors.foreground },
      ]}
    >
      <View style={[styles.header, { backgroundColor: colors.surfaceInset }]}>
        <View style={styles.symbol}>
          <View style={[styles.diamond, { borderColor: colors.statusFailed }]} />
          <Icon name="alert-sharp" size={14} />
        </View>
        <AppText variant={isCompact ? 'heading' : 'headline'} style={styles.unNumber}>
          {unNumber ? t.slip.unNumber(unNumber) : t.slip.adr}
        </AppText>
        {unNumber && (
          <AppText variant="overline" color="foregroundSubtle">
            {t.slip.adr}
          </AppText>
        )}
      </View>
      <AppText variant={isCompact ? 'body' : 'heading'} style={styles.mention}>
        {mention}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { borderRadius: radii.sm, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  symbol: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center' },
  diamond: {
    position: 'absolute',
    width: 20,
    height: 20,
    borderWidth: 2,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  unNumber: { flexGrow: 1 },
  mention: { paddingHorizontal: 10, paddingVertical: 6 },
});
