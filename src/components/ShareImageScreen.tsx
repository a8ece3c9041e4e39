import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles, radius, spacing } from '@/theme';

import { AppText, FontScalingContext } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Screen } from './Screen';
import { Column } from './Stack';

interface ShareImageScreenProps {
  title: string;
  /** The line below the app's name in the image. */
  tagline: string;
  /** Rendered below the preview, outside the image. */
  options?: ReactNode;
  children: ReactNode;
}

/** Previews `children` on the brand background, and shares exactly that view as a PNG. */
export function ShareImageScreen({ title, tagline, options, children }: ShareImageScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareSheet } = useServices();
  const imageRef = useRef<View>(null);
  const share = useAsyncAction(async () => shareSheet.shareImage(await captureRef(imageRef)));

  const footer = (
    <>
      {share.error !== undefined && (
        <Banner icon="alert-circle-outline" tone="error" message={t('shareFailed')} />
      )}
      <Button
        label={t('shareImage')}
        icon="share-outline"
        isPending={share.isPending}
        onPress={share.run}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <View style={styles.preview}>
        {/* Android captures only a view that is not collapsed and has an opaque background. */}
        <View ref={imageRef} collapsable={false} style={styles.image}>
          <FontScalingContext value={false}>
            {children}
            <Column>
              <AppText variant="heading" color="onInverse" isCentered>
                {t('appName')}
              </AppText>
              <AppText variant="caption" color="onInverse" isCentered>
                {tagline}
              </AppText>
            </Column>
          </FontScalingContext>
        </View>
      </View>
      {options}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { borderRadius: radius.hero, overflow: 'hidden' },
  image: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.hero },
}));
