import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, sizes, useTheme } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the enclosing control or adjacent text carries the accessible name. */
export function Icon({ name, color = 'text', size = sizes.icon }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
