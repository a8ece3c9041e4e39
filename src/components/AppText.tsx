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

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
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
