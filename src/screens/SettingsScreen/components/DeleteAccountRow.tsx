import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showToast } from '@/components/showToast';
import { clearSession } from '@/features/auth/session';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { SettingsRow } from './SettingsRow';

export function DeleteAccountRow() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const userId = useAppSelector((state) => state.session.userId);
  const [deleteAccount] = api.useDeleteAccountMutation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function handleConfirm() {
    if (userId === null) return;
    await deleteAccount().unwrap();
    await dispatch(clearSession(userId));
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
