import { Circle, Path } from 'react-native-svg';

import { artworkColors } from '../artwork';
import { Mirrored } from './Mirrored';
import { Stroke } from './Stroke';

export function Body() {
  return (
    <>
      <Path d="M48 240c0-52 24-90 72-90s72 38 72 90z" fill={artworkColors.robe} />
      <Mirrored>
        <Path d="M92 158c-8 22-10 52-8 82h14c-2-30 0-56 6-78z" fill={artworkColors.robeTrim} />
        <Path d="M119 162h-10l-6 36q7 4 15 2z" fill={artworkColors.white} />
      </Mirrored>
      <Circle cx={120} cy={168} r={7.5} fill={artworkColors.gold} />
      <Stroke path="M120 169v5" color={artworkColors.goldShadow} width={2} />
    </>
  );
}
