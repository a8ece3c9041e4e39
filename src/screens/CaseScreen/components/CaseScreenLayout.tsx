import type { ComponentProps } from 'react';

import { api } from '@/api/api';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';

interface CaseScreenLayoutProps extends ComponentProps<typeof Screen> {
  caseId: string;
}

/** A `Screen` with the offline notice, and pull to refresh for one case. */
export function CaseScreenLayout({ caseId, children, ...screenProps }: CaseScreenLayoutProps) {
  const { refetch } = api.useGetCaseQuery(caseId);
  return (
    <Screen {...screenProps} onRefresh={refetch}>
      <OfflineBanner />
      {children}
    </Screen>
  );
}
