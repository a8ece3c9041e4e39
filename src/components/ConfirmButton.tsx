import { useState } from 'react';

import { Button, type ButtonVariant } from './Button';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

interface ConfirmButtonProps extends Omit<ConfirmDialogProps, 'isVisible' | 'onClose'> {
  label: string;
  variant?: ButtonVariant;
  isCompact?: boolean;
}

/** A button that runs `onConfirm` only after its dialog is confirmed. */
export function ConfirmButton({
  label,
  variant = 'text',
  isCompact,
  ...dialogProps
}: ConfirmButtonProps) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant={variant}
        isCompact={isCompact}
        onPress={() => setIsVisible(true)}
      />
      <ConfirmDialog {...dialogProps} isVisible={isVisible} onClose={() => setIsVisible(false)} />
    </>
  );
}
