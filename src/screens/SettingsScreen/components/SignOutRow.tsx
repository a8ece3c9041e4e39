import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useAccountStorage } from '@/features/account/AccountStorageContext';
import { signOut } from '@/features/auth/session';
import { listDrafts } from '@/features/drafts/drafts';
import { useAppDispatch } from '@/store/hooks';

import { SettingsRow } from './SettingsRow';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const storage = useAccountStorage();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [draftCount, setDraftCount] = useState(0);

  function openDialog() {
    setDraftCount(listDrafts(storage).length);
    setIsDialogVisible(true);
  }

  return (
    <>
      <SettingsRow icon="log-out-outline" label={t('signOut.action')} onPress={openDialog} />
      <ConfirmDialog
        isVisible={isDialogVisible}
        mood={draftCount > 0 ? 'confused' : 'sleeping'}
        title={t('signOut.title')}
        message={
          draftCount > 0 ? t('signOut.draftsMessage', { count: draftCount }) : t('signOut.message')
        }
        confirmLabel={t('signOut.action')}
        confirmVariant={draftCount > 0 ? 'danger' : 'primary'}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
