import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { getToneColors, radii, type Tone } from '@/theme';

interface OutcomeBadgeProps {
  /** Null shows a spinner. */
  icon: IconName | null;
  tone: Tone;
}

/** A solid disc in a tinted ring, readable at arm's length. */
export function OutcomeBadge({ icon, tone }: OutcomeBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, tint } = getToneColors(colors, tone);

  return (
    <View style={[styles.ring, { backgroundColor: tint }]}>
      <View style={[styles.disc, { backgroundColor: foreground }]}>
        {icon ? (
          <Icon name={icon} size={48} color="background" />
        ) : (
          <ActivityIndicator size="large" color={colors.background} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 12, borderRadius: radii.pill },
  disc: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
