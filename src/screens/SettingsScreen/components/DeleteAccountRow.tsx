import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showToast } from '@/components/showToast';
import { deleteAccount } from '@/features/auth/session';
import { useAppDispatch } from '@/store/hooks';

import { SettingsRow } from './SettingsRow';

export function DeleteAccountRow() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function handleConfirm() {
    await dispatch(deleteAccount());
    showToast('success', t('deleteAccount.done'));
  }

  return (
    <>
      <SettingsRow
        icon="trash-outline"
        label={t('deleteAccount.action')}
        color="error"
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('deleteAccount.title')}
        message={t('deleteAccount.message')}
        confirmLabel={t('deleteAccount.confirm')}
        cancelLabel={t('deleteAccount.cancel')}
        onConfirm={handleConfirm}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
