import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Mascot } from '../Mascot';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const ANIMATED_MOODS = ['idle', 'thinking', 'ruling', 'sleeping', 'caring'] as const;

function countAnimatedLayers() {
  return screen
    .UNSAFE_getAllByType(Animated.View)
    .filter((layer) => StyleSheet.flatten(layer.props.style).animationName).length;
}

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

test.each(ANIMATED_MOODS)('animates the %s mood', (mood) => {
  render(<Mascot mood={mood} size={120} isAnimated />);

  expect(countAnimatedLayers()).toBe(1);
});

test.each(ANIMATED_MOODS)('does not animate the %s mood under Reduce Motion', (mood) => {
  jest.mocked(useReducedMotion).mockReturnValue(true);

  render(<Mascot mood={mood} size={120} isAnimated />);

  expect(countAnimatedLayers()).toBe(0);
});

test('is hidden from screen readers', () => {
  render(<Mascot mood="hiding" size={120} />);

  expect(screen.root).toHaveProp('aria-hidden', true);
});
