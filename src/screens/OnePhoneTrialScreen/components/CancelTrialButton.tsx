import { useTranslation } from 'react-i18next';

import type { ButtonVariant } from '@/components/Button';
import { ConfirmButton } from '@/components/ConfirmButton';

interface CancelTrialButtonProps {
  variant: ButtonVariant;
  onCancel: () => void;
}

export function CancelTrialButton({ variant, onCancel }: CancelTrialButtonProps) {
  const { t } = useTranslation('writing');
  return (
    <ConfirmButton
      label={t('trial.cancel.button')}
      variant={variant}
      title={t('trial.cancel.title')}
      message={t('trial.cancel.message')}
      confirmLabel={t('trial.cancel.confirm')}
      cancelLabel={t('trial.cancel.cancel')}
      onConfirm={onCancel}
    />
  );
}
