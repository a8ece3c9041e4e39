import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MascotPortrait } from '@/components/MascotPortrait';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { Screen } from '@/components/Screen';
import { ShareImageScreen } from '@/components/ShareImageScreen';
import { useProfile } from '@/features/account/useProfile';
import { OwnLinkCode } from '@/features/couple/OwnLinkCode';
import { useLinkCodeQuery } from '@/features/couple/useLinkCodeQuery';
import { radius, spacing, useTheme } from '@/theme';

export function InviteImageScreen() {
  const { t } = useTranslation('couple');
  const { colors } = useTheme();
  const name = useProfile()?.displayName;
  const linkCodeQuery = useLinkCodeQuery();
  const { data: linkCode } = linkCodeQuery;

  if (!linkCode || name === undefined) {
    return (
      <Screen title={t('image.title')}>
        <QueryPlaceholder query={linkCodeQuery} skeletonHeights={[520]} />
      </Screen>
    );
  }
  return (
    <ShareImageScreen title={t('image.title')} tagline={t('image.tagline')}>
      <Card isHero align="center" gap="md">
        <MascotPortrait mood="caring" size={112} />
        <AppText role="heading" variant="title" isCentered>
          {t('invitedBy', { name })}
        </AppText>
        {/* Scanners need dark modules on a light margin, in dark mode too. */}
        <View
          accessible
          role="img"
          aria-label={t('image.qrLabel')}
          style={{
            padding: spacing.lg,
            borderRadius: radius.input,
            backgroundColor: colors.onInverse,
          }}
        >
          <QRCode value={linkCode.inviteUrl} size={168} color={colors.inverseSurface} />
        </View>
        <OwnLinkCode code={linkCode.code} />
        <AppText variant="small" color="textSecondary" isCentered>
          {t('image.hint')}
        </AppText>
      </Card>
    </ShareImageScreen>
  );
}
