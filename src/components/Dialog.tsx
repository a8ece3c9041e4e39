import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useIsForeground } from '@/hooks/useIsForeground';
import { createThemedStyles, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import type { MascotMood } from './mascot/Mascot';
import { MascotPortrait } from './MascotPortrait';
import { Column } from './Stack';

export interface DialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  mood?: MascotMood;
  onClose: () => void;
  /** The dialog's controls, including one that calls `onClose`. */
  children: ReactNode;
}

export function Dialog({ isVisible, title, message, mood, onClose, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isCompact = useIsCompactLayout();
  const isForeground = useIsForeground();

  return (
    <Modal
      visible={isVisible && isForeground}
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View
        style={[
          styles.scrim,
          { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <ScrollView
          bounces={false}
          persistentScrollbar
          style={styles.sheet}
          contentContainerStyle={styles.content}
        >
          <Column align="center" gap="sm">
            {mood && !isCompact && <MascotPortrait mood={mood} size={96} />}
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
            <AppText variant={isCompact ? 'small' : 'body'} color="textSecondary" isCentered>
              {message}
            </AppText>
          </Column>
          <Column gap="sm">{children}</Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.scrim,
  },
  sheet: { flexGrow: 0, borderRadius: radius.hero, backgroundColor: colors.surface },
  content: { gap: spacing.screen, padding: spacing.xl, paddingBottom: spacing.lg },
}));
