import { G, Rect } from 'react-native-svg';

import { artworkColors } from '../artwork';

/** `x` and `y` locate the grip, which is also the centre of rotation. */
export function Gavel({ x, y, degrees }: { x: number; y: number; degrees: number }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${degrees})`}>
      <Rect x={-4.5} y={-52} width={9} height={68} rx={4.5} fill={artworkColors.gavelHandle} />
      <Rect x={-24} y={-68} width={48} height={26} rx={8} fill={artworkColors.gavelHead} />
      <Rect x={-15} y={-68} width={5} height={26} fill={artworkColors.gold} />
      <Rect x={10} y={-68} width={5} height={26} fill={artworkColors.gold} />
    </G>
  );
}
