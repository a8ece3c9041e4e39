import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Stack';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createThemedStyles, radius, sizes } from '@/theme';

import { LINK_CODE_LENGTH } from './linkCode';

interface CodeBoxesProps {
  code: string;
  variant: 'filled' | 'outlined' | 'invalid';
  activeIndex?: number;
  /** Without a label the boxes are decorative. */
  accessibilityLabel?: string;
}

export function CodeBoxes({ code, variant, activeIndex, accessibilityLabel }: CodeBoxesProps) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const characters = Array.from(code);
  const accessibilityProps =
    accessibilityLabel === undefined
      ? { 'aria-hidden': true }
      : ({ accessible: true, role: 'img', 'aria-label': accessibilityLabel } as const);

  return (
    <Row {...accessibilityProps} gap={isCompact ? 'xs' : 'sm'} style={styles.row}>
      {Array.from({ length: LINK_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.box, styles[variant], index === activeIndex && styles.active]}
        >
          <AppText variant="title" color={variant === 'filled' ? 'primary' : 'text'}>
            {characters[index]}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignSelf: 'stretch' },
  box: {
    flex: 1,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  filled: { backgroundColor: colors.primaryTint },
  outlined: { borderWidth: sizes.border, borderColor: colors.inputBorder },
  invalid: { borderWidth: sizes.border, borderColor: colors.error },
  active: { borderWidth: sizes.borderEmphasis, borderColor: colors.primary },
}));
