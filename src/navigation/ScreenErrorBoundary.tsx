import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MascotMessage } from '@/components/MascotMessage';
import { Screen } from '@/components/Screen';
import { Spacer } from '@/components/Stack';

function ScreenErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={navigation.canGoBack() ? t('appName') : undefined}>
      <Spacer />
      <MascotMessage mood="confused" title={t('crashTitle')} message={t('crashMessage')} />
      <Spacer />
      <Button label={t('retry')} onPress={resetErrorBoundary} />
    </Screen>
  );
}

export function ScreenErrorBoundary({ children }: { children: ReactElement }) {
  return <ErrorBoundary FallbackComponent={ScreenErrorFallback}>{children}</ErrorBoundary>;
}
