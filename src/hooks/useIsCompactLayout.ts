import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 355;

/** True on narrow phones and with large text, where side-by-side content no longer fits. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
