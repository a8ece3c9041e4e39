import { Ellipse } from 'react-native-svg';

import { driftAnimation } from '../animations';
import { artworkColors } from '../artwork';
import { Layer, type MoodProps } from '../Layer';
import { Body } from '../parts/Body';
import { ClosedEyes } from '../parts/Face';
import { Head } from '../parts/Head';
import { Paw } from '../parts/Paw';
import { Stroke } from '../parts/Stroke';

export function SleepingMood({ isAnimated }: MoodProps) {
  return (
    <>
      <Layer>
        <Body />
        <Head />
        <ClosedEyes />
        <Ellipse cx={120} cy={138} rx={4} ry={5} fill={artworkColors.ink} />
        <Paw x={100} y={222} />
        <Paw x={140} y={222} />
      </Layer>
      <Layer animation={isAnimated && driftAnimation}>
        <Stroke
          path="M196 52h12l-12 14h12M213 20h18l-18 20h18"
          color={artworkColors.sleepSymbol}
          width={4}
        />
      </Layer>
    </>
  );
}
