import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

interface WrappingRowProps extends PropsWithChildren {
  /** Pushes the first and last children to the edges. */
  isJustified?: boolean;
}

/** Lays its children side by side, and on further lines when large text leaves no room. */
export function WrappingRow({ isJustified = false, children }: WrappingRowProps): ReactElement {
  return <View style={[styles.row, isJustified && styles.justified]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  justified: { justifyContent: 'space-between', rowGap: 2 },
});
