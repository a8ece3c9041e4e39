import { Path } from 'react-native-svg';

import { artworkColors } from '../artwork';
import { Layer } from '../Layer';
import { Body } from '../parts/Body';
import { OpenEyes } from '../parts/Face';
import { Head } from '../parts/Head';
import { Mirrored } from '../parts/Mirrored';
import { Paw } from '../parts/Paw';
import { Stroke } from '../parts/Stroke';

export function ConfusedMood() {
  return (
    <Layer>
      <Body />
      <Head />
      <OpenEyes offsetY={2} />
      <Stroke path="M108 140q4-5 8 0t8 0 8 0" />
      <Mirrored>
        <Stroke path="M82 94l16-6" />
        <Paw x={76} y={222} />
      </Mirrored>
      <Path d="M204 52c6 9 9 14 9 18a9 9 0 0 1-18 0c0-4 3-9 9-18z" fill={artworkColors.sweatDrop} />
    </Layer>
  );
}
