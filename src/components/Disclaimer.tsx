import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';

export function Disclaimer() {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      {t('disclaimer')}
    </AppText>
  );
}
