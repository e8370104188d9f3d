import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

interface TruckIconProps {
  size: number;
  color: string;
}

/** Ionicons has no truck. This one uses the grid and the stroke of its outline icons. */
export function TruckIcon({ size, color }: TruckIconProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 512 512"
      fill="none"
      stroke={color}
      strokeWidth={32}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M84 364H28V100h280v264H188M308 180h104l72 96v88h-44M336 364h-28M376 276h108" />
      <Circle cx={136} cy={364} r={52} />
      <Circle cx={388} cy={364} r={52} />
    </Svg>
  );
}
