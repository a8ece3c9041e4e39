import { Circle, Rect } from 'react-native-svg';

import { swayAnimation } from '../animations';
import { artworkColors } from '../artwork';
import { Layer, type MoodProps } from '../Layer';
import { Body } from '../parts/Body';
import { OpenEyes } from '../parts/Face';
import { Head } from '../parts/Head';
import { Paw } from '../parts/Paw';
import { Stroke } from '../parts/Stroke';

export function ThinkingMood({ isAnimated }: MoodProps) {
  return (
    <>
      <Layer>
        <Body />
      </Layer>
      <Layer animation={isAnimated && swayAnimation}>
        <Head />
        <OpenEyes offsetX={3} offsetY={-3} />
        <Stroke path="M140 88q9-6 18-1M113 138h14" />
      </Layer>
      <Layer>
        <Rect
          x={52}
          y={182}
          width={52}
          height={58}
          rx={5}
          fill={artworkColors.white}
          transform="rotate(-9 78 210)"
        />
        <Stroke path="M62 198l30-5M64 209l30-5M66 220l20-3" color={artworkColors.paperLine} />
        <Paw x={54} y={222} degrees={60} />
        <Stroke path="M176 222l-24-46" color={artworkColors.robe} width={30} />
        <Paw x={146} y={164} degrees={160} />
        <Circle cx={200} cy={62} r={4} fill={artworkColors.thoughtBubble} />
        <Circle cx={211} cy={47} r={6} fill={artworkColors.thoughtBubble} />
        <Circle cx={224} cy={27} r={9} fill={artworkColors.thoughtBubble} />
      </Layer>
    </>
  );
}
