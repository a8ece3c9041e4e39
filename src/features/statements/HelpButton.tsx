import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { PressableScale } from '@/components/PressableScale';
import { createThemedStyles, MAX_HEADER_FONT_SCALE, radius, sizes, spacing } from '@/theme';

export function HelpButton() {
  const { t } = useTranslation('writing');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <PressableScale
      accessibilityLabel={t('help')}
      onPress={() => navigation.navigate('Help')}
      style={styles.button}
    >
      <AppText variant="smallBold" color="primary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {t('help')}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
