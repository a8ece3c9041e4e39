import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import type { CaseDetail, ReportReason } from '@/api/generated';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { RadioGroup } from '@/components/RadioGroup';
import { showToast } from '@/components/showToast';
import { useAsyncAction } from '@/hooks/useAsyncAction';

const REASONS: ReportReason[] = ['unfair', 'hurtful', 'unsafe', 'privacy', 'other'];

export function ReportButton({ caseDetail }: { caseDetail: CaseDetail }) {
  const { t } = useTranslation(['verdict', 'common']);
  const [reportCase] = api.useReportCaseMutation();
  const [isVisible, setIsVisible] = useState(false);
  const [reason, setReason] = useState<ReportReason>('unfair');

  const report = useAsyncAction(async () => {
    await reportCase({ caseId: caseDetail.id, reportRequest: { reason } }).unwrap();
    setIsVisible(false);
    showToast('success', t('report.done'));
  });

  return (
    <>
      <Button
        label={t(caseDetail.isReported ? 'report.reported' : 'report.button')}
        variant="text"
        isCompact
        isDisabled={caseDetail.isReported}
        onPress={() => setIsVisible(true)}
      />
      <Dialog
        isVisible={isVisible && !caseDetail.isReported}
        title={t('report.title')}
        message={t('report.message')}
        onClose={() => setIsVisible(false)}
      >
        <RadioGroup
          accessibilityLabel={t('report.title')}
          options={REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
          selectedValue={reason}
          onSelect={setReason}
        />
        <ErrorBanner error={report.error} />
        <Button label={t('report.submit')} isPending={report.isPending} onPress={report.run} />
        <Button label={t('common:cancel')} variant="text" onPress={() => setIsVisible(false)} />
      </Dialog>
    </>
  );
}
