import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import { Disclaimer } from '@/components/Disclaimer';
import { ErrorBanner } from '@/components/ErrorBanner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Spacer } from '@/components/Stack';
import { useProfile } from '@/features/account/useProfile';

import { AccountSection } from './components/AccountSection';
import { CoupleSection } from './components/CoupleSection';
import { PhoneSection } from './components/PhoneSection';
import { ProfileCard } from './components/ProfileCard';

const SKELETON_HEIGHTS = [88, 108, 152];

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const profile = useProfile();
  const { error, refetch } = api.useGetProfileQuery();

  function renderProfileSections() {
    if (profile) {
      return (
        <>
          <ProfileCard profile={profile} />
          <CoupleSection partner={profile.partner} />
          <PhoneSection isPushEnabled={profile.pushEnabled} />
        </>
      );
    }
    if (error) return <ErrorBanner error={error} onRetry={() => void refetch()} />;
    return <Skeleton heights={SKELETON_HEIGHTS} />;
  }

  // Help and Sign out need no profile, so they stay available when it fails to load.
  return (
    <Screen title={t('title')}>
      <OfflineBanner />
      {renderProfileSections()}
      <AccountSection />
      <Spacer />
      <Disclaimer />
    </Screen>
  );
}
