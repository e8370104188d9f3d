import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme';

import { TruckIcon } from './TruckIcon';

export type IconName = ComponentProps<typeof Ionicons>['name'] | 'truck';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the text or the label beside an icon carries its meaning. */
export function Icon({ name, size = 24, color = 'foreground' }: IconProps): ReactElement {
  const { colors } = useTheme();

  if (name === 'truck') return <TruckIcon size={size} color={colors[color]} />;
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
