import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import type { CaseDetail } from '@/api/generated';
import { ConfirmButton } from '@/components/ConfirmButton';
import { useNow } from '@/hooks/useNow';
import { formatDayAndTime, formatTimeLeft } from '@/i18n/time';

import { ReminderActions } from './ReminderActions';
import { StatusView } from './StatusView';
import { TimelineStep } from './TimelineStep';

export function WaitingView({ caseDetail }: { caseDetail: CaseDetail }) {
  const { t } = useTranslation('cases');
  const now = useNow();
  const [withdrawCase] = api.useWithdrawCaseMutation();
  const { id, nameB: name, createdAt, expiresAt } = caseDetail;
  const timeLeft = expiresAt && formatTimeLeft(expiresAt, now);

  const actions = (
    <ReminderActions caseDetail={caseDetail} now={now}>
      <ConfirmButton
        label={t('waiting.withdraw.button')}
        isCompact
        title={t('waiting.withdraw.title')}
        message={t('waiting.withdraw.message', { name })}
        confirmLabel={t('waiting.withdraw.confirm')}
        cancelLabel={t('waiting.withdraw.cancel')}
        onConfirm={() => withdrawCase(id).unwrap()}
      />
    </ReminderActions>
  );

  return (
    <StatusView
      mood="sleeping"
      caseDetail={caseDetail}
      status={{
        label: t('waiting.status', { name, timeLeft }),
        icon: 'time-outline',
        tone: 'energy',
      }}
      actions={actions}
    >
      <TimelineStep
        state="complete"
        title={t('waiting.sent')}
        subtitle={formatDayAndTime(createdAt, now)}
      />
      <TimelineStep
        state="current"
        title={t('waiting.reply', { name })}
        subtitle={t('waiting.replyHint')}
      />
      <TimelineStep
        state="upcoming"
        title={t('waiting.verdict')}
        subtitle={t('waiting.verdictHint')}
      />
    </StatusView>
  );
}
