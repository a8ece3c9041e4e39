import { View } from 'react-native';

import { sizes, useTheme } from '@/theme';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: sizes.border, backgroundColor: colors.divider }} />;
}
