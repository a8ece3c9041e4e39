import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useProfile } from '@/features/account/useProfile';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { useNotificationPermission } from './useNotificationPermission';

/** Shown while the account has notifications on and the phone blocks them. */
export function NotificationsDeniedBanner() {
  const { t } = useTranslation('notifications');
  const profile = useProfile();
  const { permission } = useNotificationPermission();
  const openAction = useAsyncAction(openSettings);

  if (permission !== 'denied' || !profile?.pushEnabled) return null;
  return (
    <Banner
      icon="notifications-off-outline"
      tone="primary"
      message={t(openAction.error === undefined ? 'denied' : 'settingsFailed')}
      action={{ label: t('turnOn'), onPress: openAction.run }}
    />
  );
}
