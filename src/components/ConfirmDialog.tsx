import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Button, type ButtonVariant } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { ErrorBanner } from './ErrorBanner';

export interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
}

export function ConfirmDialog({
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  onClose,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  function handleClose() {
    confirmation.clearError();
    onClose();
  }

  return (
    <Dialog {...dialogProps} onClose={handleClose}>
      <ErrorBanner error={confirmation.error} />
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isPending={confirmation.isPending}
        onPress={confirmation.run}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="text" onPress={handleClose} />
    </Dialog>
  );
}
