import { createContext, use } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, type TextVariant, typography, useTheme } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

// Large text scales less than body text, as the platforms' own text styles do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.2,
  display: 1.3,
  title: 1.5,
  heading: 1.7,
};

/** False inside a shared image, which must not depend on the sender's text size. */
export const FontScalingContext = createContext(true);

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const allowFontScaling = use(FontScalingContext);
  return (
    <Text
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      lineBreakStrategyIOS="hangul-word"
      style={[
        typography[variant],
        { color: colors[color], maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
