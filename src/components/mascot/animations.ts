import type { ViewStyle } from 'react-native';
import type { CSSStyle } from 'react-native-reanimated';

/** Time from mounting an animated `ruling` mascot until its gavel lands. */
export const GAVEL_STRIKE_DURATION_MS = 350;

// Each transformOrigin is a percentage of the whole drawing, because every layer covers all of it.

export const blinkAnimation: CSSStyle<ViewStyle> = {
  transformOrigin: '50% 46%',
  animationName: {
    '0%, 94%, 100%': { transform: [{ scaleY: 1 }] },
    '97%': { transform: [{ scaleY: 0.1 }] },
  },
  animationDuration: 4000,
  animationIterationCount: 'infinite',
};

export const swayAnimation: CSSStyle<ViewStyle> = {
  transformOrigin: '50% 66%',
  animationName: {
    from: { transform: [{ rotate: '-4deg' }] },
    to: { transform: [{ rotate: '3deg' }] },
  },
  animationDuration: 1400,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

export const driftAnimation: CSSStyle<ViewStyle> = {
  animationName: {
    '0%': { opacity: 0, transform: [{ translateX: -3 }, { translateY: 5 }] },
    '25%, 75%': { opacity: 1 },
    '100%': { opacity: 0, transform: [{ translateX: 2 }, { translateY: -4 }] },
  },
  animationDuration: 3200,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

/** The gavel lands at the 50% keyframe and returns to rest in the second half. */
export const gavelStrikeAnimation: CSSStyle<ViewStyle> = {
  transformOrigin: '72% 88%',
  animationName: {
    '0%': { transform: [{ rotate: '0deg' }], animationTimingFunction: 'ease-out' },
    '28%': { transform: [{ rotate: '-12deg' }], animationTimingFunction: 'ease-in' },
    '50%': { transform: [{ rotate: '66deg' }], animationTimingFunction: 'ease-in-out' },
    '100%': { transform: [{ rotate: '0deg' }] },
  },
  animationDuration: GAVEL_STRIKE_DURATION_MS * 2,
};

export const heartbeatAnimation: CSSStyle<ViewStyle> = {
  transformOrigin: '50% 87%',
  animationName: {
    '0%, 24%, 52%, 100%': { transform: [{ scale: 1 }] },
    '12%, 36%': { transform: [{ scale: 1.12 }] },
  },
  animationDuration: 1600,
  animationIterationCount: 'infinite',
};
