import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';

import { DAILY_ENERGY, getMeterCapacity } from './useEnergyQuery';

export function EnergyMeter({ balance, isLarge = false }: { balance: number; isLarge?: boolean }) {
  const { t } = useTranslation('energy');
  const capacity = getMeterCapacity(balance);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('meterLabel', { balance, capacity })}
      gap={isLarge ? 'sm' : 'xs'}
    >
      <Row>
        {Array.from({ length: DAILY_ENERGY }, (_, index) => (
          <Icon
            key={index}
            name="flash"
            color={index < balance ? 'energyFill' : 'divider'}
            size={isLarge ? 32 : 18}
          />
        ))}
      </Row>
      <AppText variant={isLarge ? 'display' : 'bodyBold'}>{`${balance}/${capacity}`}</AppText>
    </Row>
  );
}
