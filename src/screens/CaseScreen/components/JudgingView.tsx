import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MascotPortrait } from '@/components/MascotPortrait';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PawLoader } from '@/components/PawLoader';
import { Screen } from '@/components/Screen';
import { Column, Spacer } from '@/components/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

export function JudgingView() {
  const { t } = useTranslation('cases');
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  useAnnouncement(t('judging.message'));
  return (
    <Screen title={t('title')}>
      <OfflineBanner />
      <Spacer />
      <Column align="center" gap="lg">
        <View style={styles.ring}>
          <MascotPortrait mood="thinking" size={isCompact ? 160 : 230} />
        </View>
        <AppText role="heading" variant="display" isCentered>
          {t('judging.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('judging.message')}
        </AppText>
        <PawLoader />
      </Column>
      <Spacer />
      <AppText variant="small" color="textSecondary" isCentered>
        {t('judging.leaveHint')}
      </AppText>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    padding: spacing.lg,
    borderWidth: sizes.borderEmphasis,
    borderStyle: 'dashed',
    borderColor: colors.ornament,
    borderRadius: radius.full,
  },
}));
