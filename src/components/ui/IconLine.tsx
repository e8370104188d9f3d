import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconLineProps {
  icon: IconName;
  text: string;
}

/** A line of secondary information behind its icon. */
export function IconLine({ icon, text }: IconLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color="foregroundSubtle" />
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
});
