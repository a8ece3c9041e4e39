import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Disclaimer } from '@/components/Disclaimer';
import { IconTile } from '@/components/IconTile';
import { MascotScene } from '@/components/mascot/MascotScene';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Column, Row } from '@/components/Stack';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { ScreenProps } from '@/navigation/RootStack';
import { useAppSelector } from '@/store/hooks';
import { createThemedStyles, spacing } from '@/theme';

const STEPS = [
  { key: 'write', icon: 'mail-outline', tone: 'primary' },
  { key: 'weigh', icon: 'paw-outline', tone: 'energy' },
  { key: 'learn', icon: 'heart-outline', tone: 'viewer' },
] as const;

const CONTENT_HEIGHT = 490;
const BANNER_HEIGHT = 68;
const MIN_SCENE_HEIGHT = 140;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const { hasExpired, pendingLink } = useAppSelector((state) => state.session);
  const availableHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const isInvited = pendingLink?.type === 'invite';
  const hasBanner = hasExpired || isInvited;
  // A compact layout has no room for both the banner and the steps above the buttons.
  const areStepsVisible = !(isCompact && hasBanner);
  const contentHeight = CONTENT_HEIGHT + (hasBanner ? BANNER_HEIGHT : 0);
  const sceneHeight = Math.max(MIN_SCENE_HEIGHT, availableHeight - contentHeight);

  return (
    <ScreenFrame background="primaryTint">
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <MascotScene mood="ruling" height={sceneHeight} isAnimated />
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <AppText role="heading" variant={isCompact ? 'title' : 'display'} isCentered>
            {t('welcome.title')}
          </AppText>
          {hasExpired && <Banner icon="key-outline" tone="energy" message={t('welcome.expired')} />}
          {isInvited && <Banner icon="heart" tone="partner" message={t('welcome.invited')} />}
          {areStepsVisible && (
            <Column gap={isCompact ? 'xs' : 'md'} style={styles.steps}>
              {STEPS.map(({ key, icon, tone }) => (
                <Row key={key} gap="md">
                  <IconTile icon={icon} tone={tone} />
                  <Column isFlexible>
                    <AppText variant="bodyBold">{t(`welcome.steps.${key}`)}</AppText>
                  </Column>
                </Row>
              ))}
            </Column>
          )}
          <Column gap="xs">
            <Button label={t('welcome.start')} onPress={() => navigation.navigate('Age')} />
            <Button
              label={t('welcome.signIn')}
              variant="text"
              onPress={() => navigation.navigate('SignIn')}
            />
            <Disclaimer />
          </Column>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.screen,
    backgroundColor: colors.background,
  },
  steps: { paddingHorizontal: spacing.sm },
}));
