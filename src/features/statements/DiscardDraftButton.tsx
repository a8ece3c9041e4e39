import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ConfirmButton';

import { hasWrittenText } from './schemas';

/** Appears once the enclosing form holds text. */
export function DiscardDraftButton({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation('writing');
  const hasText = useWatch({ compute: hasWrittenText });
  if (!hasText) return null;
  return (
    <ConfirmButton
      label={t('discard.button')}
      variant="dangerText"
      isCompact
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
    />
  );
}
