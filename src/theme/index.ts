export type { ColorName, ParticipantTone, Tone } from './colors';
export { radius, sizes, spacing, type TextVariant, typography } from './tokens';
export { createThemedStyles, useTheme } from './useTheme';
