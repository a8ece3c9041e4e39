import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CaseDetail, Verdict } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { getParticipants } from '@/features/cases/participants';
import { RevealSection } from '@/features/verdict/RevealSection';
import { useVerdictReveal } from '@/features/verdict/useVerdictReveal';
import { VerdictCard } from '@/features/verdict/VerdictCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNow } from '@/hooks/useNow';
import { formatDate } from '@/i18n/time';

import { CaseScreenLayout } from './CaseScreenLayout';
import { ParticipantCard } from './ParticipantCard';
import { ReconciliationCard } from './ReconciliationCard';
import { StatementList } from './StatementList';
import { VerdictFooter } from './VerdictFooter';

export function VerdictView({ caseDetail, verdict }: { caseDetail: CaseDetail; verdict: Verdict }) {
  const { t } = useTranslation('verdict');
  const navigation = useNavigation();
  const now = useNow();
  const isRevealing = useVerdictReveal(caseDetail.isUnread);
  const participants = getParticipants(caseDetail, verdict);
  const date = formatDate(caseDetail.judgedAt ?? caseDetail.createdAt, now);
  useAnnouncement(t('announcement'));

  const shareButton = (
    <IconButton
      icon="share-outline"
      accessibilityLabel={t('share.title')}
      onPress={() => navigation.navigate('ShareVerdict', { caseId: caseDetail.id })}
    />
  );

  return (
    <CaseScreenLayout caseId={caseDetail.id} title={t('title')} headerAction={shareButton}>
      <VerdictCard
        caption={t(`caption.${caseDetail.mode}`, { number: caseDetail.number, date })}
        title={caseDetail.title}
        participants={participants}
        summary={verdict.summary}
        isRevealing={isRevealing}
      />
      {participants.map((participant, index) => (
        <RevealSection key={participant.tone} index={index + 1} isRevealing={isRevealing}>
          <ParticipantCard participant={participant} />
        </RevealSection>
      ))}
      <RevealSection index={participants.length + 1} isRevealing={isRevealing}>
        <ReconciliationCard
          caseDetail={caseDetail}
          jointAction={verdict.jointAction}
          participants={participants}
        />
      </RevealSection>
      <StatementList participants={participants} />
      <VerdictFooter caseDetail={caseDetail} />
    </CaseScreenLayout>
  );
}
