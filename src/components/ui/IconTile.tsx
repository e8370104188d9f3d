import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { getToneColors, radii, toneTokens, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

const ICON_SIZES = { md: 24, xl: 48 };

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon, tone = 'brand', size = 'md' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, styles[size], { backgroundColor: getToneColors(colors, tone).tint }]}
    >
      <Icon name={icon} size={ICON_SIZES[size]} color={toneTokens[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  md: { width: 44, height: 44, borderRadius: radii.md },
  xl: { width: 96, height: 96, borderRadius: radii.pill },
});
