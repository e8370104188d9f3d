import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { SplitLine } from './SplitLine';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  details?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  children?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  details,
  icon,
  tone,
  value,
  trailing,
  children,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <SplitLine>
          <AppText variant="heading">{title}</AppText>
          {value !== undefined && <AppText color="foregroundSubtle">{value}</AppText>}
        </SplitLine>
        {details !== undefined && <AppText color="foregroundSubtle">{details}</AppText>}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={20} color="foregroundSubtle" />)}
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={styles.row}>
        {content}
      </Touchable>
    );
  }
  return <View style={styles.row}>{content}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.primaryButton,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 2 },
});
