import { Ellipse, G } from 'react-native-svg';

import { artworkColors } from '../artwork';
import { Stroke } from './Stroke';

interface PawProps {
  x: number;
  y: number;
  degrees?: number;
  scale?: number;
}

export function Paw({ x, y, degrees = 0, scale = 1 }: PawProps) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${degrees}) scale(${scale})`}>
      <Ellipse
        rx={16}
        ry={13}
        fill={artworkColors.furLight}
        stroke={artworkColors.pawOutline}
        strokeWidth={1.5}
      />
      <Stroke path="M-5 4v7M5 4v7" color={artworkColors.pawCrease} width={2.2} />
    </G>
  );
}
