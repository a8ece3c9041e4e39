import { Circle, Ellipse, G } from 'react-native-svg';

import { artworkColors } from '../artwork';
import { Mirrored } from './Mirrored';
import { Stroke } from './Stroke';

function OpenEye({ x, y }: { x: number; y: number }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse rx={8} ry={10} fill={artworkColors.ink} />
      <Circle cx={2.6} cy={-4} r={3.2} fill={artworkColors.white} />
      <Circle cx={-2.6} cy={4} r={1.4} fill={artworkColors.white} />
    </G>
  );
}

export function OpenEyes({ offsetX = 0, offsetY = 0 }: { offsetX?: number; offsetY?: number }) {
  return (
    <>
      <OpenEye x={92 + offsetX} y={108 + offsetY} />
      <OpenEye x={148 + offsetX} y={108 + offsetY} />
    </>
  );
}

export function ClosedEyes() {
  return (
    <Mirrored>
      <Stroke path="M83 108q9 9 18 0" />
    </Mirrored>
  );
}

export function Smile() {
  return <Stroke path="M120 129v3m0 0c-2 7-12 7-14 1m14-1c2 7 12 7 14 1" />;
}
