import { createThemedStyles, radius, sizes } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'round' | 'tonal';
}

export function IconButton({ icon, variant = 'round', ...pressableProps }: IconButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale style={[styles.button, styles[variant]]} {...pressableProps}>
      <Icon name={icon} color={variant === 'tonal' ? 'primary' : 'text'} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  round: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  tonal: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
}));
