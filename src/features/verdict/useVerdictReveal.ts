import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { GAVEL_STRIKE_DURATION_MS } from '@/components/mascot/Mascot';

/** Returns whether to animate: the verdict was unread when it appeared, and motion is allowed. */
export function useVerdictReveal(isUnread: boolean): boolean {
  const [isFirstView] = useState(isUnread);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isFirstView) return;
    const timer = setTimeout(
      () => void impactAsync(ImpactFeedbackStyle.Heavy),
      GAVEL_STRIKE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isFirstView]);

  return isFirstView && !isMotionReduced;
}
