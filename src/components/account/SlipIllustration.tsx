import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { LOGO_STROKE_PATHS } from '@/components/brand/Logo';
import { useTheme } from '@/contexts/ThemeContext';

const MIN_HEIGHT = 120;
const MAX_HEIGHT = 320;
const QR_FINDERS_PATH = 'M1.5 1.5h13v13h-13zM29.5 1.5h13v13h-13zM1.5 29.5h13v13h-13z';
const QR_MODULES_PATH =
  'M5.5 5.5h5v5h-5zM33.5 5.5h5v5h-5zM5.5 33.5h5v5h-5zM20 0h4v8h-4zM20 12h4v4h-4zM0 20h8v4h-8zM12 20h16v4h-16zM32 20h4v12h-4zM40 20h4v4h-4zM20 28h8v4h-8zM20 36h4v8h-4zM28 36h4v4h-4zM36 32h8v4h-8zM32 40h12v4h-12z';

/** A signed slip. It takes the height that the screen has to spare, and hides when that is little. */
export function SlipIllustration(): ReactElement {
  const { colors } = useTheme();
  const [height, setHeight] = useState(0);

  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height >= MIN_HEIGHT && (
        <Svg
          width="100%"
          height={Math.min(height, MAX_HEIGHT)}
          viewBox="0 0 320 260"
          style={styles.picture}
        >
          <Circle cx={160} cy={130} r={126} fill={colors.brandTint} />
          <Rect
            x={84}
            y={30}
            width={168}
            height={204}
            rx={14}
            fill={colors.surfaceBar}
            stroke={colors.divider}
            strokeWidth={1.5}
            transform="rotate(7 160 130)"
          />
          <G transform="rotate(-5 160 130)">
            <Rect
              x={70}
              y={24}
              width={176}
              height={212}
              rx={14}
              fill={colors.surfaceCard}
              stroke={colors.brand}
              strokeWidth={1.5}
            />
            <Path d="M91 46h62" stroke={colors.foreground} strokeWidth={9} strokeLinecap="round" />
            <Path
              d="M89 64h74M89 79h48M132 113h94M132 127h62"
              stroke={colors.divider}
              strokeWidth={6}
              strokeLinecap="round"
            />
            <G transform="translate(186 40)">
              <Path d={QR_FINDERS_PATH} fill="none" stroke={colors.foreground} strokeWidth={3} />
              <Path d={QR_MODULES_PATH} fill={colors.foreground} />
            </G>
            <Path
              d="M103 103l17 17l-17 17l-17-17z"
              fill="none"
              stroke={colors.statusFailed}
              strokeWidth={3}
              strokeLinejoin="round"
            />
            <Path
              d="M103 113v8M103 127v.1"
              stroke={colors.foreground}
              strokeWidth={3}
              strokeLinecap="round"
            />
            <Path d="M86 148h144" stroke={colors.divider} strokeWidth={1.5} strokeDasharray="4 4" />
            <G transform="translate(80 137) scale(0.11)" fill={colors.brandForeground}>
              {LOGO_STROKE_PATHS.map((path) => (
                <Path key={path} d={path} />
              ))}
            </G>
          </G>
          <Circle
            cx={246}
            cy={196}
            r={28}
            fill={colors.brandFill}
            stroke={colors.background}
            strokeWidth={4}
          />
          <Path
            d="M234 197l8 8l16-17"
            fill="none"
            stroke={colors.onBrand}
            strokeWidth={4.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

// The picture is out of the layout flow, so that it never adds to the height that it measures.
const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center' },
  picture: { position: 'absolute' },
});
