import { Circle, G } from 'react-native-svg';

import { artworkColors } from '../artwork';
import { Mirrored } from './Mirrored';
import { Stroke } from './Stroke';

function Curl({ x, y, radius = 14 }: { x: number; y: number; radius?: number }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle
        r={radius}
        fill={artworkColors.white}
        stroke={artworkColors.wigOutline}
        strokeWidth={2}
      />
      <Stroke path="M-5 1a5 5 0 1 1 5 5" color={artworkColors.wigOutline} width={2.2} />
    </G>
  );
}

export function Wig() {
  return (
    <>
      <Mirrored>
        <Curl x={46} y={146} />
        <Curl x={42} y={123} />
        <Curl x={47} y={100} />
        <Curl x={96} y={55} />
      </Mirrored>
      <Curl x={120} y={49} radius={17} />
    </>
  );
}
