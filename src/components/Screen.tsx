import { type ReactNode, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { createThemedStyles, spacing } from '@/theme';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ScreenProps extends ScreenFrameProps {
  /** Stays visible above the keyboard, except with large text, where it scrolls with the content. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

export function Screen({ footer, onRefresh, children, ...frameProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControlProps = useRefreshControl(onRefresh);
  const isFooterFixed = !useIsLargeText() && footer !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={(isFooterFixed ? footerHeight : 0) + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.content, { marginBottom: isFooterFixed ? 0 : insets.bottom }]}>
          {children}
          {!isFooterFixed && footer}
        </View>
      </KeyboardAwareScrollView>
      {isFooterFixed && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.background,
    // Fades the content that scrolls beneath the footer.
    boxShadow: `0 -6px 8px ${colors.background}`,
  },
}));
