import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOffline } from '@/hooks/useIsOffline';

import { Button } from './Button';
import { MascotMessage } from './MascotMessage';
import { Skeleton } from './Skeleton';
import { Spacer } from './Stack';

export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryPlaceholderProps {
  query: QueryStatus;
  skeletonHeights: number[];
}

/** Fills a `Screen` while its query has no data: a skeleton, or the offline or error state. */
export function QueryPlaceholder({ query, skeletonHeights }: QueryPlaceholderProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isError = query.error !== undefined;
  const title = t(isOffline ? 'offlineTitle' : 'errorTitle');
  useAnnouncement(isError ? title : undefined);

  if (!isError) return <Skeleton heights={skeletonHeights} />;
  return (
    <>
      <Spacer />
      <MascotMessage
        mood={isOffline ? 'sleeping' : 'confused'}
        title={title}
        message={isOffline ? t('offlineMessage') : getErrorMessage(query.error)}
      />
      <Spacer />
      <Button
        label={t('retry')}
        icon="refresh"
        isPending={query.isFetching}
        onPress={query.refetch}
      />
    </>
  );
}
