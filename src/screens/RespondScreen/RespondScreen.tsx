import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import { getErrorCode } from '@/api/errors';
import type { CaseDetail } from '@/api/generated';
import type { BannerProps } from '@/components/Banner';
import { ConfirmButton } from '@/components/ConfirmButton';
import { showToast } from '@/components/showToast';
import { useAccountStorage } from '@/features/account/AccountStorageContext';
import { CasePlaceholder } from '@/features/cases/CasePlaceholder';
import { hasReply } from '@/features/cases/caseStatus';
import { useCaseSubscription } from '@/features/cases/useCaseSubscription';
import { useReplaceScreen } from '@/features/cases/useReplaceScreen';
import { getReplyDraft, removeReplyDraft, saveReplyDraft } from '@/features/drafts/drafts';
import { ComplaintCard } from '@/features/statements/ComplaintCard';
import { DiscardDraftButton } from '@/features/statements/DiscardDraftButton';
import {
  EMPTY_STATEMENT,
  hasWrittenText,
  replySchema,
  type StatementValues,
} from '@/features/statements/schemas';
import { StatementForm } from '@/features/statements/StatementForm';
import type { ScreenProps } from '@/navigation/RootStack';

/** Why the case no longer accepts a reply, if it does not. */
function getClosureReason(caseDetail: CaseDetail | undefined, error: unknown) {
  if (error !== undefined && getErrorCode(error) === 'not_found') return 'removed';
  if (caseDetail?.status === 'expired') return 'expired';
  return caseDetail?.withdrawalReason ?? undefined;
}

export function RespondScreen({ navigation, route }: ScreenProps<'Respond'>) {
  const { caseId } = route.params;
  const { t } = useTranslation('writing');
  const storage = useAccountStorage();
  const replaceScreen = useReplaceScreen();
  const caseQuery = useCaseSubscription(caseId);
  const [replyToCase, { isError: hasSendFailed }] = api.useReplyToCaseMutation();
  const [withdrawCase] = api.useWithdrawCaseMutation();
  const [restoredDraft] = useState(() => getReplyDraft(storage, caseId));
  const { data: caseDetail } = caseQuery;
  const isAnswered = caseDetail !== undefined && hasReply(caseDetail.status);
  const closureReason = getClosureReason(caseDetail, caseQuery.error);

  useEffect(() => {
    if (isAnswered || closureReason === 'respondent') removeReplyDraft(storage, caseId);
    // A case that closes while there is unsent text stays on this screen, with the reason.
    const isFinished = isAnswered || closureReason !== undefined;
    if (isFinished && !getReplyDraft(storage, caseId)) replaceScreen('Case', caseId);
  }, [isAnswered, closureReason, storage, caseId, replaceScreen]);

  useEffect(() => {
    if (isAnswered && hasSendFailed) showToast('info', t('earlierAttemptArrived'));
  }, [isAnswered, hasSendFailed, t]);

  const title = caseDetail?.title ?? restoredDraft?.title;
  const name = caseDetail?.nameA ?? restoredDraft?.complainantName;
  if (title === undefined || name === undefined) {
    return <CasePlaceholder title={t('reply.title')} query={caseQuery} />;
  }

  const saveDraft = (values: StatementValues) => {
    if (hasWrittenText(values))
      saveReplyDraft(storage, caseId, { values, title, complainantName: name });
    else removeReplyDraft(storage, caseId);
  };

  async function sendReply(statementRequest: StatementValues) {
    // The server would answer a repeated reply with the first text, without saying so.
    const latestCase = hasSendFailed ? (await caseQuery.refetch()).data : undefined;
    if (latestCase && hasReply(latestCase.status)) return;
    await replyToCase({ caseId, statementRequest }).unwrap();
  }

  function discardDraft() {
    removeReplyDraft(storage, caseId);
    navigation.goBack();
  }

  const blocker: BannerProps | undefined = closureReason && {
    icon: 'information-circle-outline',
    tone: 'energy',
    message: t(`reply.closed.${closureReason}`, { name }),
  };

  const secondaryActions = (
    <>
      {!blocker && (
        <ConfirmButton
          label={t('reply.decline.button')}
          isCompact
          mood="caring"
          title={t('reply.decline.title')}
          message={t('reply.decline.message', { name })}
          confirmLabel={t('reply.decline.confirm')}
          confirmVariant="primary"
          onConfirm={() => withdrawCase(caseId).unwrap()}
        />
      )}
      <DiscardDraftButton onDiscard={discardDraft} />
    </>
  );

  return (
    <StatementForm
      title={t('reply.title')}
      schema={replySchema}
      defaultValues={restoredDraft?.values ?? EMPTY_STATEMENT}
      readerName={name}
      submitLabel={t('reply.submit')}
      blocker={blocker}
      secondaryActions={secondaryActions}
      onChange={saveDraft}
      onSubmit={sendReply}
      onDiscard={discardDraft}
    >
      <ComplaintCard name={name} tone="partner" title={title} />
    </StatementForm>
  );
}
