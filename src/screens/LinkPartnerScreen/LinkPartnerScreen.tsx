import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { MascotMessage } from '@/components/MascotMessage';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/showToast';
import { Column, Row, Spacer } from '@/components/Stack';
import { useProfile } from '@/features/account/useProfile';
import type { ScreenProps } from '@/navigation/RootStack';

import { CodeEntryCard } from './components/CodeEntryCard';
import { OwnCodeCard } from './components/OwnCodeCard';

export function LinkPartnerScreen({ navigation, route }: ScreenProps<'LinkPartner'>) {
  const { t } = useTranslation('couple');
  const profile = useProfile();
  const profileQuery = api.useGetProfileQuery();
  const partnerName = profile?.partner?.displayName;
  const [wasUnlinked, setWasUnlinked] = useState(false);
  if (profileQuery.data?.partner === null && !wasUnlinked) setWasUnlinked(true);

  // Covers both ways to link: this user confirms a code, or the partner confirms this user's.
  useEffect(() => {
    if (!wasUnlinked || partnerName === undefined) return;
    showToast('success', t('linked', { name: partnerName }));
    navigation.popToTop();
  }, [wasUnlinked, partnerName, navigation, t]);

  if (!profile) {
    return (
      <Screen title={t('title')}>
        <QueryPlaceholder query={profileQuery} skeletonHeights={[380, 196]} />
      </Screen>
    );
  }
  if (partnerName !== undefined && !wasUnlinked) {
    return (
      <Screen title={t('title')}>
        <Spacer />
        <MascotMessage
          mood="caring"
          title={t('alreadyLinkedTitle', { name: partnerName })}
          message={t('alreadyLinkedMessage')}
        />
        <Spacer />
        <Button label={t('backHome')} variant="tonal" onPress={() => navigation.popToTop()} />
      </Screen>
    );
  }

  return (
    <Screen title={t('title')}>
      <OfflineBanner />
      <CodeEntryCard initialCode={route.params?.code ?? ''} />
      <Row gap="md">
        <Column isFlexible>
          <Divider />
        </Column>
        <AppText variant="small" color="textSecondary" isCentered style={{ flexShrink: 1 }}>
          {t('separator')}
        </AppText>
        <Column isFlexible>
          <Divider />
        </Column>
      </Row>
      <OwnCodeCard onShowImage={() => navigation.navigate('InviteImage')} />
    </Screen>
  );
}
