import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_HEADER_FONT_SCALE, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
}

export function ScreenHeader({ title, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('back')}
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant="button"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
