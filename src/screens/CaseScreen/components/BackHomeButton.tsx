import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

export function BackHomeButton() {
  const { t } = useTranslation('cases');
  const navigation = useNavigation();
  return (
    <Button
      label={t('backHome')}
      variant="tonal"
      onPress={() => navigation.dispatch(StackActions.popToTop())}
    />
  );
}
