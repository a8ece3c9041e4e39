import { blinkAnimation } from '../animations';
import { Layer, type MoodProps } from '../Layer';
import { Body } from '../parts/Body';
import { OpenEyes, Smile } from '../parts/Face';
import { Gavel } from '../parts/Gavel';
import { Head } from '../parts/Head';
import { Paw } from '../parts/Paw';

export function IdleMood({ isAnimated }: MoodProps) {
  return (
    <>
      <Layer>
        <Body />
        <Head />
        <Smile />
        <Gavel x={184} y={214} degrees={22} />
        <Paw x={70} y={222} />
        <Paw x={182} y={216} degrees={-20} />
      </Layer>
      <Layer animation={isAnimated && blinkAnimation}>
        <OpenEyes />
      </Layer>
    </>
  );
}
