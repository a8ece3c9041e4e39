import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/showToast';
import { Skeleton } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { OwnLinkCode } from '@/features/couple/OwnLinkCode';
import { useLinkCodeQuery } from '@/features/couple/useLinkCodeQuery';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { formatCountdown } from '@/i18n/time';
import { useServices } from '@/services/ServicesContext';

export function OwnCodeCard({ onShowImage }: { onShowImage: () => void }) {
  const { t } = useTranslation('couple');
  const { shareSheet } = useServices();
  const { data: linkCode, error, refetch, now } = useLinkCodeQuery();
  const share = useAsyncAction((url: string) => shareSheet.shareText(t('inviteMessage', { url })));
  const copy = useAsyncAction(async (code: string) => {
    await setStringAsync(code);
    showToast('success', t('copied'));
  });

  if (!linkCode) {
    return error ? (
      <ErrorBanner error={error} onRetry={() => void refetch()} />
    ) : (
      <Skeleton heights={[196]} />
    );
  }
  return (
    <Card isHero gap="md">
      <OwnLinkCode code={linkCode.code} />
      <AppText variant="small" color="textSecondary" isCentered>
        {t('expiresIn', { countdown: formatCountdown(linkCode.expiresAt, now) })}
      </AppText>
      <ErrorBanner error={share.error ?? copy.error} />
      <Row gap="sm" justify="center" style={{ flexWrap: 'wrap' }}>
        <Button
          label={t('share')}
          icon="share-outline"
          variant="tonal"
          onPress={() => share.run(linkCode.inviteUrl)}
          style={{ flexGrow: 1 }}
        />
        <Row gap="sm">
          <IconButton
            icon="copy-outline"
            variant="tonal"
            accessibilityLabel={t('copy')}
            onPress={() => copy.run(linkCode.code)}
          />
          <IconButton
            icon="qr-code-outline"
            variant="tonal"
            accessibilityLabel={t('showImage')}
            onPress={onShowImage}
          />
        </Row>
      </Row>
    </Card>
  );
}
