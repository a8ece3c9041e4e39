import { artworkColors } from '../artwork';
import { Layer } from '../Layer';
import { Body } from '../parts/Body';
import { Smile } from '../parts/Face';
import { Head } from '../parts/Head';
import { Mirrored } from '../parts/Mirrored';
import { Paw } from '../parts/Paw';
import { Stroke } from '../parts/Stroke';

export function HidingMood() {
  return (
    <Layer>
      <Body />
      <Head />
      <Smile />
      <Mirrored>
        <Stroke path="M66 216q-4-50 18-92" color={artworkColors.robeSleeve} width={30} />
        <Paw x={90} y={108} degrees={195} scale={1.3} />
      </Mirrored>
    </Layer>
  );
}
