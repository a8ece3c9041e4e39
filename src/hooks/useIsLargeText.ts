import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** True when text is so large that it needs a row's whole width, and a fixed footer is too tall. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
