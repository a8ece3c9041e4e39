import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CasePlaceholder } from '@/features/cases/CasePlaceholder';
import { isReplyExpected } from '@/features/cases/caseStatus';
import { useCaseSubscription } from '@/features/cases/useCaseSubscription';
import { useMarkCaseRead } from '@/features/cases/useMarkCaseRead';
import { useReplaceScreen } from '@/features/cases/useReplaceScreen';
import { useNotificationSuppression } from '@/features/notifications/visibleCase';
import type { ScreenProps } from '@/navigation/RootStack';

import { ClosedView } from './components/ClosedView';
import { FailedView } from './components/FailedView';
import { JudgingView } from './components/JudgingView';
import { UnscoredView } from './components/UnscoredView';
import { VerdictView } from './components/VerdictView';
import { WaitingView } from './components/WaitingView';

export function CaseScreen({ route }: ScreenProps<'Case'>) {
  const { caseId } = route.params;
  const { t } = useTranslation('cases');
  const replaceScreen = useReplaceScreen();
  const caseQuery = useCaseSubscription(caseId);
  const { currentData: caseDetail } = caseQuery;
  const needsReply = caseDetail !== undefined && isReplyExpected(caseDetail);
  useMarkCaseRead(caseDetail);
  useNotificationSuppression(caseId);

  useEffect(() => {
    if (needsReply) replaceScreen('Respond', caseId);
  }, [needsReply, replaceScreen, caseId]);

  if (!caseDetail || needsReply) return <CasePlaceholder title={t('title')} query={caseQuery} />;
  switch (caseDetail.status) {
    case 'awaitingReply':
      return <WaitingView caseDetail={caseDetail} />;
    case 'judging':
      return <JudgingView />;
    case 'failed':
      return <FailedView caseDetail={caseDetail} />;
    case 'withdrawn':
    case 'expired':
      return <ClosedView caseDetail={caseDetail} />;
    case 'judged':
      return caseDetail.verdict?.isScored ? (
        <VerdictView caseDetail={caseDetail} verdict={caseDetail.verdict} />
      ) : (
        <UnscoredView caseDetail={caseDetail} />
      );
  }
}
