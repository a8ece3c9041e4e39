import { Ellipse, Path } from 'react-native-svg';

import { artworkColors } from '../artwork';
import { Mirrored } from './Mirrored';
import { Stroke } from './Stroke';
import { Wig } from './Wig';

/** The head without eyes and mouth, which each mood adds. */
export function Head() {
  return (
    <>
      <Mirrored>
        <Path d="M56 84C48 58 50 30 58 22c5-4 30 10 46 30z" fill={artworkColors.fur} />
        <Path d="M64 66c-3-14-2-26 1-31 7 2 17 9 24 18z" fill={artworkColors.innerEar} />
      </Mirrored>
      <Path
        d="M120 48c44 0 72 26 72 64 0 34-30 52-72 52s-72-18-72-52c0-38 28-64 72-64z"
        fill={artworkColors.fur}
      />
      <Path
        d="M120 108c10 0 14 10 28 16 12 5 16 14 12 24-9 11-24 16-40 16s-31-5-40-16c-4-10 0-19 12-24 14-6 18-16 28-16z"
        fill={artworkColors.furLight}
      />
      <Stroke
        path="M120 74v14M107 75l2 10M133 75l-2 10"
        color={artworkColors.furStripe}
        width={5}
      />
      <Mirrored>
        <Ellipse cx={76} cy={128} rx={10} ry={6.5} fill={artworkColors.blush} opacity={0.6} />
      </Mirrored>
      <Path d="M114 120h12q3 0 1 3l-5 5q-2 2-4 0l-5-5q-2-3 1-3z" fill={artworkColors.rose} />
      <Wig />
    </>
  );
}
