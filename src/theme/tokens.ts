import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radius = { input: 14, card: 20, hero: 28, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 56,
  input: 50,
  iconSmall: 16,
  icon: 22,
  border: 1,
  borderEmphasis: 2,
} as const;

/** The font scale limit of a header bar's text, which has little room. */
export const MAX_HEADER_FONT_SCALE = 1.3;

const HEADING_FONT = 'Fraunces-SemiBold';
const BODY_FONT = 'Nunito-Medium';
const BOLD_FONT = 'Nunito-Bold';

export const typography = {
  figure: { fontFamily: HEADING_FONT, fontSize: 48, lineHeight: 56 },
  display: { fontFamily: HEADING_FONT, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: HEADING_FONT, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: HEADING_FONT, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: BOLD_FONT, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: BODY_FONT, fontSize: 16, lineHeight: 24 },
  bodyBold: { fontFamily: BOLD_FONT, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: BODY_FONT, fontSize: 14, lineHeight: 20 },
  smallBold: { fontFamily: BOLD_FONT, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: BODY_FONT, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: BOLD_FONT, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
