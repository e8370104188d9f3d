import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const MIN_TARGET_SIZE = 56;
const MIN_KEY_SIZE = 72;

function isControl({ type, props }: ReactTestInstance) {
  // A host view has `onClick` when a Pressable renders it, with or without a role.
  return typeof type === 'string' && Boolean(props.onClick ?? props.onPress ?? props.onChangeText);
}

function isLargeEnough({ props }: ReactTestInstance) {
  const style = StyleSheet.flatten(props.style) ?? {};
  const minSize = props.testID === 'keypad-key' ? MIN_KEY_SIZE : MIN_TARGET_SIZE;
  return (style.minHeight ?? style.height) >= minSize && (style.minWidth ?? style.width) >= minSize;
}

/** Expects the style of every mounted control to guarantee 56 dp, and 72 dp for a keypad key. */
export function expectTargetSizes() {
  const controls = screen.UNSAFE_root.findAll(isControl);
  const smallControlLabels = controls
    .filter((control) => !isLargeEnough(control))
    .map(
      ({ props }) => props.accessibilityLabel ?? props['aria-label'] ?? JSON.stringify(props.style),
    );

  expect(controls.length).toBeGreaterThan(0);
  expect(smallControlLabels).toEqual([]);
}
