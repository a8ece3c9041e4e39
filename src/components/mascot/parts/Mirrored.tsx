import type { PropsWithChildren } from 'react';
import { G } from 'react-native-svg';

import { VIEW_BOX_SIZE } from '../artwork';

/** Draws its children twice: as given, and reflected across the vertical centre line. */
export function Mirrored({ children }: PropsWithChildren) {
  return (
    <>
      {children}
      <G transform={`translate(${VIEW_BOX_SIZE} 0) scale(-1 1)`}>{children}</G>
    </>
  );
}
