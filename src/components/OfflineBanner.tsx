import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/useIsOffline';

import { Banner } from './Banner';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return <Banner icon="cloud-offline-outline" tone="energy" message={t('offlineNotice')} />;
}
