import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, type IconName } from '@/components/ui';
import { spacing } from '@/theme';

interface FeatureIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function FeatureIntro({ icon, title, message }: FeatureIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="foregroundSubtle">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: spacing.xs },
});
