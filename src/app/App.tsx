import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AppToaster } from '@/components/AppToaster';
import { i18n } from '@/i18n';
import { AppNavigator } from '@/navigation/AppNavigator';
import { useDeepLinks } from '@/navigation/useDeepLinks';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store/createStore';
import { useAppSelector } from '@/store/hooks';
import { fontAssets } from '@/theme/fonts';

import { SignedInRoot } from './SignedInRoot';

function SessionRoot() {
  const userId = useAppSelector((state) => state.session.userId);
  useDeepLinks();
  if (userId === null) return <AppNavigator isSignedIn={false} />;
  return <SignedInRoot key={userId} userId={userId} />;
}

export function App({ services, store }: { services: Services; store: AppStore }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <Provider store={store}>
                <StatusBar style="auto" />
                <SessionRoot />
                <AppToaster />
              </Provider>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
