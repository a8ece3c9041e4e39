import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import { Card } from './Card';
import { Pulse } from './Pulse';
import { Column } from './Stack';

const MIN_PORTRAIT_CARD_HEIGHT = 190;

function SkeletonCard({ height }: { height: number }) {
  const styles = useStyles();
  const isPortrait = height >= MIN_PORTRAIT_CARD_HEIGHT;
  return (
    <Card justify="center" style={{ height }}>
      <Pulse style={isPortrait ? styles.portraitLayout : styles.rowLayout}>
        <View style={isPortrait ? [styles.portrait, { height: height / 2 }] : styles.tile} />
        <Column isFlexible={!isPortrait} align={isPortrait ? 'center' : 'flex-start'} gap="sm">
          <View style={[styles.line, styles.titleLine]} />
          <View style={styles.line} />
        </Column>
      </Pulse>
    </Card>
  );
}

/** One placeholder card per entry of `heights`, matching the layout that is loading. */
export function Skeleton({ heights }: { heights: number[] }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="md">
      {heights.map((height, index) => (
        <SkeletonCard key={index} height={height} />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  portraitLayout: { gap: spacing.lg },
  rowLayout: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  portrait: {
    alignSelf: 'center',
    aspectRatio: 1,
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.input,
    backgroundColor: colors.divider,
  },
  line: {
    width: '45%',
    height: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  titleLine: { width: '70%', height: spacing.lg },
}));
