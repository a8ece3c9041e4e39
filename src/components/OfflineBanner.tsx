import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/useIsOffline';

import { Banner } from './Banner';

export function OfflineBanner({ hasDraftHint = false }: { hasDraftHint?: boolean }) {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      tone="energy"
      message={t(hasDraftHint ? 'offlineDraftNotice' : 'offlineNotice')}
    />
  );
}
