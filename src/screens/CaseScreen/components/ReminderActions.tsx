import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import type { CaseDetail } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { showToast } from '@/components/showToast';
import { Row } from '@/components/Stack';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { formatCountdown } from '@/i18n/time';
import { useServices } from '@/services/ServicesContext';

interface ReminderActionsProps {
  caseDetail: CaseDetail;
  now: number;
  /** Rendered beside the share button. */
  children: ReactNode;
}

export function ReminderActions({ caseDetail, now, children }: ReminderActionsProps) {
  const { t } = useTranslation('cases');
  const { shareSheet } = useServices();
  const [remindPartner] = api.useRemindPartnerMutation();
  const { id, nameB: name, remainingReminderCount, nextReminderAt, shareUrl } = caseDetail;

  const reminder = useAsyncAction(async () => {
    await remindPartner(id).unwrap();
    showToast('success', t('reminder.sent', { name }));
  });
  const linkShare = useAsyncAction(() =>
    shareSheet.shareText(t('reminder.shareMessage', { url: shareUrl })),
  );

  function getUnavailableLabel(): string | undefined {
    if (remainingReminderCount === 0) return t('reminder.exhausted');
    if (nextReminderAt === null || Date.parse(nextReminderAt) <= now) return undefined;
    return t('reminder.next', { countdown: formatCountdown(nextReminderAt, now) });
  }
  const unavailableLabel = getUnavailableLabel();

  return (
    <>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('reminder.deliveryHint', { name })}
      </AppText>
      {unavailableLabel === undefined && <ErrorBanner error={reminder.error} />}
      <ErrorBanner error={linkShare.error} />
      <Button
        label={unavailableLabel ?? t('reminder.send')}
        icon="notifications-outline"
        variant="tonal"
        isDisabled={unavailableLabel !== undefined}
        isPending={reminder.isPending}
        onPress={reminder.run}
      />
      <Row justify="center" style={{ flexWrap: 'wrap' }}>
        <Button
          label={t('reminder.share')}
          icon="share-outline"
          variant="text"
          onPress={linkShare.run}
          isCompact
        />
        {children}
      </Row>
    </>
  );
}
