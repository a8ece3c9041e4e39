import type { ComponentProps } from 'react';

import { createThemedStyles, radius, spacing } from '@/theme';

import { PressableScale } from './PressableScale';
import { Column } from './Stack';

interface CardProps extends ComponentProps<typeof Column> {
  /** The larger radius and padding of a screen's leading card. */
  isHero?: boolean;
}

export function Card({ isHero = false, style, ...columnProps }: CardProps) {
  const styles = useStyles();
  return <Column style={[styles.card, isHero && styles.hero, style]} {...columnProps} />;
}

export function PressableCard({ style, ...pressableProps }: ComponentProps<typeof PressableScale>) {
  const styles = useStyles();
  return <PressableScale style={[styles.card, style]} {...pressableProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  hero: { padding: spacing.screen, borderRadius: radius.hero },
}));
