import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { GAVEL_STRIKE_DURATION_MS } from '@/components/mascot/Mascot';
import { Column, Row } from '@/components/Stack';
import type { Participant } from '@/features/cases/participants';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createThemedStyles, radius } from '@/theme';

const EVEN_PERCENT = 50;
const SLIDE_DURATION_MS = 750;

function FaultFigure({ participant, percent }: { participant: Participant; percent: number }) {
  const { name, tone } = participant;
  const isCompact = useIsCompactLayout();
  // A three-digit figure needs the avatar's width, and the other side matches it.
  const hasAvatar = !isCompact && ![0, 100].includes(participant.faultPercent);
  const isTrailing = tone === 'partner';
  return (
    <Row
      isFlexible
      gap="sm"
      align="flex-end"
      style={isTrailing && { flexDirection: 'row-reverse' }}
    >
      {hasAvatar && <Avatar name={name} tone={tone} />}
      <Column isFlexible align={isTrailing ? 'flex-end' : 'flex-start'}>
        <AppText variant="small" color="textSecondary" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="display" color={tone} numberOfLines={1}>
          {`${percent}%`}
        </AppText>
      </Column>
    </Row>
  );
}

interface FaultRatioProps {
  participants: [Participant, Participant];
  isRevealing: boolean;
}

export function FaultRatio({ participants: [viewer, partner], isRevealing }: FaultRatioProps) {
  const { t } = useTranslation('verdict');
  const styles = useStyles();
  const targetPercent = viewer.faultPercent;
  const [displayedPercent, setDisplayedPercent] = useState(
    isRevealing ? EVEN_PERCENT : targetPercent,
  );
  const percent = useSharedValue(displayedPercent);
  const viewerStyle = useAnimatedStyle(() => ({ flexGrow: percent.get() }));
  const partnerStyle = useAnimatedStyle(() => ({ flexGrow: 100 - percent.get() }));

  useEffect(() => {
    const slide = withTiming(targetPercent, {
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
    });
    percent.set(withDelay(GAVEL_STRIKE_DURATION_MS, slide));
  }, [percent, targetPercent]);

  useAnimatedReaction(
    () => Math.round(percent.get()),
    (current, previous) => {
      if (previous !== null && current !== previous) scheduleOnRN(setDisplayedPercent, current);
    },
  );

  const accessibilityLabel = t('ratioSentence', {
    viewerName: viewer.name,
    viewerPercent: viewer.faultPercent,
    partnerName: partner.name,
    partnerPercent: partner.faultPercent,
  });

  return (
    <Column accessible role="img" aria-label={accessibilityLabel} gap="sm">
      <Row gap="sm">
        <FaultFigure participant={viewer} percent={displayedPercent} />
        <FaultFigure participant={partner} percent={100 - displayedPercent} />
      </Row>
      <Row gap="xs">
        <Animated.View style={[styles.segment, styles.viewerSegment, viewerStyle]} />
        <Animated.View style={[styles.segment, styles.partnerSegment, partnerStyle]} />
      </Row>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('ratioCaption')}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { height: 16, flexBasis: 0, borderRadius: radius.full },
  viewerSegment: { backgroundColor: colors.viewerFill },
  partnerSegment: { backgroundColor: colors.partnerFill },
}));
