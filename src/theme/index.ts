export type { ColorName, ParticipantTone, Tone } from './colors';
export {
  MAX_HEADER_FONT_SCALE,
  radius,
  sizes,
  spacing,
  type TextVariant,
  typography,
} from './tokens';
export { createThemedStyles, useTheme } from './useTheme';
