import { useTranslation } from 'react-i18next';

import type { CaseDetail } from '@/api/generated';
import { getPartnerName } from '@/features/cases/participants';

import { BackHomeButton } from './BackHomeButton';
import { RemoveCaseButton } from './RemoveCaseButton';
import { StatusExplanation, StatusView } from './StatusView';

const APPEARANCES = {
  complainant: { mood: 'idle', icon: 'arrow-undo-outline', tone: 'primary' },
  respondent: { mood: 'caring', icon: 'chatbubbles-outline', tone: 'partner' },
  unlinked: { mood: 'idle', icon: 'unlink-outline', tone: 'primary' },
  expired: { mood: 'sleeping', icon: 'hourglass-outline', tone: 'energy' },
} as const;

/** A withdrawn or expired case. */
export function ClosedView({ caseDetail }: { caseDetail: CaseDetail }) {
  const { t } = useTranslation('cases');
  const reason = caseDetail.withdrawalReason ?? 'expired';
  const { mood, icon, tone } = APPEARANCES[reason];
  const name = getPartnerName(caseDetail);
  return (
    <StatusView
      mood={mood}
      caseDetail={caseDetail}
      status={{ label: t(`closed.${reason}.status`), icon, tone }}
      actions={
        <>
          <BackHomeButton />
          <RemoveCaseButton caseDetail={caseDetail} />
        </>
      }
    >
      <StatusExplanation
        title={t(`closed.${reason}.${caseDetail.viewerSide}`, { name })}
        message={t(`closed.${reason}.message`)}
      />
    </StatusView>
  );
}
