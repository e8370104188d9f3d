import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Extends under the status bar. `Screen` and `Dialog` show it in the sandbox environment. */
export function TrainingBanner(): ReactElement {
  const { colors } = useTheme();
  const { t } = useI18n();
  const insets = useSafeAreaInsets();

  return (
    <View
      accessible
      aria-label={`${t.common.training}. ${t.common.trainingHint}`}
      style={[
        styles.banner,
        { backgroundColor: colors.training, paddingTop: insets.top + spacing.xs },
      ]}
    >
      <Icon name="school" size={16} color="onTraining" />
      <AppText variant="overline" color="onTraining">
        {t.common.training}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
