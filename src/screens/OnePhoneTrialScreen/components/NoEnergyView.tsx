import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MascotMessage } from '@/components/MascotMessage';
import { Screen } from '@/components/Screen';
import { Spacer } from '@/components/Stack';

export function NoEnergyView({ onGetEnergy }: { onGetEnergy: () => void }) {
  const { t } = useTranslation(['writing', 'energy']);
  return (
    <Screen title={t('trial.title')}>
      <Spacer />
      <MascotMessage
        mood="sleeping"
        tone="energy"
        title={t('energy:heading.empty')}
        message={t('trial.noEnergy')}
      />
      <Spacer />
      <Button label={t('energy:getEnergy')} icon="flash" onPress={onGetEnergy} />
    </Screen>
  );
}
