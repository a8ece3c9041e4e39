import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { MascotMood } from '@/components/mascot/Mascot';
import { MascotScene } from '@/components/mascot/MascotScene';
import { PressableScale } from '@/components/PressableScale';
import { Column, Row } from '@/components/Stack';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

interface HeroCardProps {
  mood: MascotMood;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function HeroCard({ mood, title, subtitle, onPress }: HeroCardProps) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <PressableScale
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.card}
    >
      <MascotScene mood={mood} height={isCompact ? 150 : 204} isAnimated />
      <Row gap="md" style={styles.band}>
        <Column isFlexible>
          <AppText variant="title" color="onInverse">
            {title}
          </AppText>
          <AppText variant="small" color="onInverse">
            {subtitle}
          </AppText>
        </Column>
        <View style={styles.arrow}>
          <Icon name="arrow-forward" color="onInverse" />
        </View>
      </Row>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radius.hero, overflow: 'hidden' },
  band: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
    backgroundColor: colors.hero,
  },
  arrow: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.inverseOverlay,
  },
}));
