import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import type { CaseDetail } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { EnergyCost } from '@/features/energy/EnergyCost';
import { useEnergyBlocker } from '@/features/energy/useEnergyBlocker';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNow } from '@/hooks/useNow';
import { formatTimeLeft } from '@/i18n/time';

import { BackHomeButton } from './BackHomeButton';
import { RemoveCaseButton } from './RemoveCaseButton';
import { StatusExplanation, StatusView } from './StatusView';

export function FailedView({ caseDetail }: { caseDetail: CaseDetail }) {
  const { t } = useTranslation('cases');
  const now = useNow();
  const energyBlocker = useEnergyBlocker();
  const [retryCase] = api.useRetryCaseMutation();
  const { id, canRetry, viewerSide, nameA, expiresAt } = caseDetail;
  const retry = useAsyncAction(() => retryCase(id).unwrap());

  function getMessage(): string {
    if (expiresAt === null || Date.parse(expiresAt) <= now) return t('failed.erased');
    return viewerSide === 'A' ? t('failed.owner') : t('failed.partner', { name: nameA });
  }

  const retryActions = (
    <>
      {expiresAt && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('failed.deadline', { timeLeft: formatTimeLeft(expiresAt, now) })}
        </AppText>
      )}
      {energyBlocker ? <Banner {...energyBlocker} /> : <ErrorBanner error={retry.error} />}
      <Button
        label={t('failed.retry')}
        accessory={<EnergyCost />}
        isDisabled={energyBlocker !== undefined}
        isPending={retry.isPending}
        onPress={retry.run}
      />
    </>
  );

  return (
    <StatusView
      mood="confused"
      caseDetail={caseDetail}
      status={{ label: t('failed.status'), icon: 'alert-circle-outline', tone: 'error' }}
      actions={
        <>
          {canRetry ? retryActions : <BackHomeButton />}
          <RemoveCaseButton caseDetail={caseDetail} />
        </>
      }
    >
      <StatusExplanation title={t('failed.title')} message={getMessage()} />
    </StatusView>
  );
}
