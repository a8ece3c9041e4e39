import { Path } from 'react-native-svg';

import { artworkColors } from '../artwork';

interface StrokeProps {
  path: string;
  color?: string;
  width?: number;
}

/** An unfilled path with round ends. The defaults are those of the facial features. */
export function Stroke({ path, color = artworkColors.ink, width = 3.6 }: StrokeProps) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
