import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { getToneColors, radii, toneTokens, type Tone } from '@/theme';

interface OutcomeBadgeProps {
  /** Null shows a spinner. */
  icon: IconName | null;
  tone: Tone;
}

/** A disc readable at arm's length: solid for the register's answer, outlined until then. */
export function OutcomeBadge({ icon, tone }: OutcomeBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, tint } = getToneColors(colors, tone);

  const isFinal = tone === 'synced' || tone === 'failed';

  return (
    <View style={[styles.ring, { backgroundColor: tint }]}>
      <View
        style={[
          styles.disc,
          { borderColor: foreground },
          isFinal && { backgroundColor: foreground },
        ]}
      >
        {icon ? (
          <Icon
            name={icon}
            size={48}
            color={isFinal ? 'background' : toneTokens[tone].foreground}
          />
        ) : (
          <ActivityIndicator size="large" color={foreground} />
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
    borderWidth: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
