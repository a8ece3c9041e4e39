import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast } from 'sonner-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MascotPortrait } from '@/components/MascotPortrait';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Column, Spacer } from '@/components/Stack';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { spacing } from '@/theme';

export function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation('appLock');
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();

  useEffect(() => {
    // Both are drawn above this screen and can show the user's words.
    Keyboard.dismiss();
    toast.dismiss();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // The back button would otherwise pop the screens behind the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScreenFrame background="hero">
      <StatusBar style="light" />
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <Spacer />
        <Column align="center" gap="xl">
          <MascotPortrait mood="hiding" size={isCompact ? 176 : 240} />
          <Column align="center" gap="md">
            <AppText role="heading" variant="display" color="onInverse" isCentered>
              {t('title')}
            </AppText>
            <AppText color="onInverseSecondary" isCentered>
              {t('message')}
            </AppText>
          </Column>
        </Column>
        <Spacer />
        <Button label={t('unlock')} icon="lock-open-outline" variant="inverse" onPress={onUnlock} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.screen },
});
