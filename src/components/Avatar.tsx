import { StyleSheet, View } from 'react-native';

import { type ParticipantTone, radius, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface AvatarProps {
  name: string;
  tone: ParticipantTone;
  size?: number;
}

const FIRST_LETTER_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

export function Avatar({ name, tone, size = 40 }: AvatarProps) {
  const { colors } = useTheme();
  const initial = FIRST_LETTER_PATTERN.exec(name)?.[0].toUpperCase();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[`${tone}Fill`] }]}
    >
      {initial ? (
        <AppText
          variant="bodyBold"
          color="onFill"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
        >
          {initial}
        </AppText>
      ) : (
        <Icon name="paw" color="onFill" size={size * 0.45} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
