import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Without it the header is a tab's: no back button and a large, left-aligned title. */
  onBack?(): void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useI18n();
  const align = onBack ? 'center' : 'left';

  return (
    <View
      style={[styles.header, { backgroundColor: colors.surfaceBar, borderColor: colors.divider }]}
    >
      {onBack && <IconButton icon="chevron-back" label={t.common.back} onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.tabTitles]}>
        <AppText role="heading" variant={onBack ? 'heading' : 'headline'} align={align}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="foregroundSubtle" align={align} numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
  },
  titles: { flex: 1, paddingVertical: spacing.xs },
  tabTitles: { paddingLeft: spacing.md - spacing.xs, paddingVertical: spacing.sm },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', minWidth: sizes.target },
});
