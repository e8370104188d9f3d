import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Slip } from '@/api/types';
import { Icon, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

import { HazardLabel } from './HazardLabel';
import { SlipSummary } from './SlipSummary';

interface SlipRowProps {
  slip: Slip;
  onPress?(): void;
  /** Status chips, shown last. */
  children?: ReactNode;
}

export function SlipRow({ slip, onPress, children }: SlipRowProps): ReactElement {
  const content = (
    <View style={styles.content}>
      <SlipSummary slip={slip} />
      {slip.adrMention ? <HazardLabel isCompact mention={slip.adrMention} /> : null}
      {children}
    </View>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.row, styles.pressableRow]}>
      {content}
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={20} color="foregroundSubtle" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
  pressableRow: { paddingRight: spacing.sm },
  content: { flex: 1, gap: spacing.sm },
  chevron: { paddingTop: 6 },
});
