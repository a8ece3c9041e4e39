import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import type { BannerProps } from '@/components/Banner';

/** The notice to show while the balance is known to be 0. */
export function useEnergyBlocker(): BannerProps | undefined {
  const { t } = useTranslation('energy');
  const navigation = useNavigation();
  const { data: energy } = api.useGetEnergyQuery();
  if (energy?.balance !== 0) return undefined;
  return {
    icon: 'flash-outline',
    tone: 'energy',
    message: t('depleted'),
    action: { label: t('getEnergy'), onPress: () => navigation.navigate('Energy') },
  };
}
