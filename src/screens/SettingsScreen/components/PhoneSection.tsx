import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import { getErrorMessage } from '@/api/errors';
import { CardGroup } from '@/components/CardGroup';
import { showToast } from '@/components/showToast';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppLockSetting } from '@/features/appLock/AppLockSettingContext';
import { NotificationsDeniedBanner } from '@/features/notifications/NotificationsDeniedBanner';
import { useNotificationPermission } from '@/features/notifications/useNotificationPermission';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { RowGroup } from './RowGroup';

function showErrorToast(error: unknown) {
  showToast('error', getErrorMessage(error));
}

function NotificationsRow({ isPushEnabled }: { isPushEnabled: boolean }) {
  const { t } = useTranslation('settings');
  const { permission, requestPermission } = useNotificationPermission();
  const [updateProfile, { isLoading, originalArgs }] = api.useUpdateProfileMutation();

  async function savePushEnabled(pushEnabled: boolean) {
    if (pushEnabled && permission === 'undetermined') await requestPermission();
    await updateProfile({ pushEnabled }).unwrap();
  }
  const toggleAction = useAsyncAction(() => savePushEnabled(!isPushEnabled).catch(showErrorToast));

  return (
    <SwitchRow
      icon="notifications-outline"
      label={t('phone.notifications')}
      isOn={isLoading ? originalArgs?.pushEnabled === true : isPushEnabled}
      onChange={toggleAction.run}
    />
  );
}

function AppLockRow() {
  const { t } = useTranslation('settings');
  const { isEnabled, requestChange } = useAppLockSetting();
  const toggleAction = useAsyncAction(() => requestChange(!isEnabled).catch(showErrorToast));

  return (
    <SwitchRow
      icon="finger-print"
      label={t('phone.appLock')}
      isOn={isEnabled}
      onChange={toggleAction.run}
    />
  );
}

export function PhoneSection({ isPushEnabled }: { isPushEnabled: boolean }) {
  const { t } = useTranslation('settings');

  return (
    <CardGroup title={t('phone.section')}>
      <RowGroup>
        <NotificationsRow isPushEnabled={isPushEnabled} />
        <AppLockRow />
      </RowGroup>
      <NotificationsDeniedBanner />
    </CardGroup>
  );
}
