import { Path } from 'react-native-svg';

import { heartbeatAnimation } from '../animations';
import { artworkColors } from '../artwork';
import { Layer, type MoodProps } from '../Layer';
import { Body } from '../parts/Body';
import { ClosedEyes, Smile } from '../parts/Face';
import { Head } from '../parts/Head';
import { Mirrored } from '../parts/Mirrored';
import { Paw } from '../parts/Paw';

export function CaringMood({ isAnimated }: MoodProps) {
  return (
    <>
      <Layer>
        <Body />
        <Head />
        <ClosedEyes />
        <Smile />
      </Layer>
      <Layer animation={isAnimated && heartbeatAnimation}>
        <Path
          d="M120 236c-26-16-34-28-34-39 0-18 24-23 34-6 10-17 34-12 34 6 0 11-8 23-34 39z"
          fill={artworkColors.rose}
        />
        <Mirrored>
          <Paw x={86} y={212} degrees={-70} />
        </Mirrored>
      </Layer>
    </>
  );
}
