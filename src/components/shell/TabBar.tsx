import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme';

const ICON_SIZE = 24;
/** The largest scale at which three labels fit side by side on a 360 dp screen. */
const MAX_LABEL_SCALE = 1.5;

/** Replaces the default bar, whose fixed 49 dp height is too small for gloves and large text. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surfaceBar,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const color = isSelected ? 'brandForeground' : 'foregroundSubtle';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            isRepeatable
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: colors.brandTint }]}>
              {tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
            </View>
            <AppText
              variant="captionStrong"
              color={color}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: spacing.xs },
  indicator: {
    paddingHorizontal: 20,
    paddingVertical: 2,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
});
