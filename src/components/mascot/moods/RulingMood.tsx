import { Path } from 'react-native-svg';

import { gavelStrikeAnimation } from '../animations';
import { artworkColors } from '../artwork';
import { Layer, type MoodProps } from '../Layer';
import { Body } from '../parts/Body';
import { Gavel } from '../parts/Gavel';
import { Head } from '../parts/Head';
import { Mirrored } from '../parts/Mirrored';
import { Paw } from '../parts/Paw';
import { Stroke } from '../parts/Stroke';

export function RulingMood({ isAnimated }: MoodProps) {
  return (
    <>
      <Layer>
        <Body />
        <Head />
        <Mirrored>
          <Stroke path="M83 112q9-12 18 0" />
        </Mirrored>
        <Path d="M108 133q12 4 24 0c0 18-24 18-24 0z" fill={artworkColors.ink} />
        <Path d="M113 143q7-6 14 0-7 6-14 0z" fill={artworkColors.blush} />
        <Paw x={70} y={222} />
        <Path
          d="M22 58l3 9 9 3-9 3-3 9-3-9-9-3 9-3zM214 50l2 7 7 2-7 2-2 7-2-7-7-2 7-2z"
          fill={artworkColors.gold}
        />
      </Layer>
      <Layer animation={isAnimated && gavelStrikeAnimation}>
        <Stroke path="M172 212l30-30" color={artworkColors.robe} width={28} />
        <Gavel x={205} y={174} degrees={8} />
        <Paw x={205} y={174} degrees={-80} />
      </Layer>
    </>
  );
}
