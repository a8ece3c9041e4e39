import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';

interface SupportDialogProps {
  isVisible: boolean;
  onClose: () => void;
  onDiscard: () => void;
  onSendAnyway: () => void;
}

export function SupportDialog({ isVisible, onClose, onDiscard, onSendAnyway }: SupportDialogProps) {
  const { t } = useTranslation('writing');
  const navigation = useNavigation();

  const createCloseHandler = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Dialog
      isVisible={isVisible}
      mood="caring"
      title={t('support.title')}
      message={t('support.message')}
      onClose={onClose}
    >
      <Button
        label={t('support.help')}
        icon="chatbubbles-outline"
        onPress={createCloseHandler(() => navigation.navigate('Help'))}
      />
      <Button label={t('support.edit')} variant="tonal" onPress={onClose} />
      <Button
        label={t('support.sendAnyway')}
        variant="text"
        onPress={createCloseHandler(onSendAnyway)}
      />
      <Button
        label={t('support.discard')}
        variant="dangerText"
        onPress={createCloseHandler(onDiscard)}
      />
    </Dialog>
  );
}
