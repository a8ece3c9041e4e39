import { useTranslation } from 'react-i18next';

import type { CaseSummary } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBanner } from '@/components/ErrorBanner';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton } from '@/components/Skeleton';
import { useIsOffline } from '@/hooks/useIsOffline';

import { OpenCaseCard } from './OpenCaseCard';

interface OpenCaseListProps {
  cases: CaseSummary[] | undefined;
  error: unknown;
  now: number;
  onOpen: (caseSummary: CaseSummary) => void;
  onRetry: () => void;
}

export function OpenCaseList({ cases, error, now, onOpen, onRetry }: OpenCaseListProps) {
  const { t } = useTranslation('home');
  const isOffline = useIsOffline();

  function renderCases() {
    if (cases?.length === 0)
      return <EmptyState title={t('cases.emptyTitle')} message={t('cases.emptyMessage')} />;
    if (cases) {
      return cases.map((item) => (
        <OpenCaseCard key={item.id} caseSummary={item} now={now} onPress={() => onOpen(item)} />
      ));
    }
    if (isOffline)
      return <EmptyState title={t('cases.offlineTitle')} message={t('cases.offlineMessage')} />;
    return error === undefined && <Skeleton heights={[76]} />;
  }

  return (
    <>
      <SectionHeading title={t('cases.heading')} />
      {!isOffline && <ErrorBanner error={error} onRetry={onRetry} />}
      {renderCases()}
    </>
  );
}
