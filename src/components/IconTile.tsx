import { StyleSheet, View } from 'react-native';

import { radius, sizes, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone }: { icon: IconName; tone: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
