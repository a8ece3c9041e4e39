import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import type { CaseDetail } from '@/api/generated';
import { ConfirmButton } from '@/components/ConfirmButton';
import { showToast } from '@/components/showToast';

function getRemovalEffect({ mode, status, expiresAt, verdict }: CaseDetail) {
  if (mode === 'onePhone') return 'onePhone';
  if (status === 'failed' && expiresAt !== null) return 'retryable';
  return verdict?.isScored ? 'scored' : 'unscored';
}

export function RemoveCaseButton({ caseDetail }: { caseDetail: CaseDetail }) {
  const { t } = useTranslation('cases');
  const navigation = useNavigation();
  const [removeCase] = api.useRemoveCaseMutation();

  async function removeAndLeave() {
    await removeCase(caseDetail.id).unwrap();
    showToast('success', t('remove.done'));
    navigation.goBack();
  }

  return (
    <ConfirmButton
      label={t('remove.button')}
      isCompact
      title={t('remove.title')}
      message={t(`remove.${getRemovalEffect(caseDetail)}`)}
      confirmLabel={t('remove.confirm')}
      onConfirm={removeAndLeave}
    />
  );
}
