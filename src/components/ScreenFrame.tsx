import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColorName, useTheme } from '@/theme';

import { ScreenHeader } from './ScreenHeader';

export interface ScreenFrameProps {
  /** Without a title there is no header and no back button. */
  title?: string;
  headerAction?: ReactNode;
  background?: ColorName;
  children: ReactNode;
}

/** Background, top inset and header. Use it directly only when the content scrolls by itself. */
export function ScreenFrame({
  title,
  headerAction,
  background = 'background',
  children,
}: ScreenFrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors[background] }}
    >
      {title !== undefined && <ScreenHeader title={title} action={headerAction} />}
      {children}
    </View>
  );
}
