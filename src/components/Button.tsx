import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, radius, sizes, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PawLoader } from './PawLoader';
import { PressableScale } from './PressableScale';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryTint', content: 'primary' },
  danger: { background: 'error', content: 'onPrimary' },
  inverse: { background: 'onInverse', content: 'hero' },
  text: { background: null, content: 'primary' },
  dangerText: { background: null, content: 'error' },
  inverseText: { background: null, content: 'onInverse' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Rendered after the label. */
  accessory?: ReactNode;
  accessibilityHint?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessory,
  accessibilityHint,
  isCompact = false,
  isDisabled = false,
  isPending = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];

  return (
    <PressableScale
      accessibilityLabel={label}
      accessibilityHint={accessibilityHint}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        (isCompact || !background) && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isPending ? (
        <PawLoader color={content} />
      ) : (
        <>
          {icon && <Icon name={icon} color={content} size={isCompact ? sizes.iconSmall : 20} />}
          <AppText
            variant={isCompact ? 'smallBold' : 'button'}
            color={content}
            isCentered
            style={styles.label}
          >
            {label}
          </AppText>
          {accessory}
        </>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.input },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
