import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY, sizes } from '@/theme';

export const DOUBLE_TAP_INTERVAL_MS = 400;

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress(): void;
  /** Accepts presses in quick succession, as a key or a stepper must. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: minimum target size, pressed feedback and a double-tap guard. */
export function Touchable({
  onPress,
  isRepeatable = false,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const lastPressTime = useRef(-Infinity);

  function handlePress(): void {
    const pressTime = performance.now();
    if (isRepeatable || pressTime - lastPressTime.current >= DOUBLE_TAP_INTERVAL_MS) {
      lastPressTime.current = pressTime;
      onPress();
    }
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: PRESSED_OPACITY },
});
