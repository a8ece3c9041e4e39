import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const PRESS_SPRING = { duration: 180, dampingRatio: 0.8 };

interface PressableScaleProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function PressableScale({
  accessibilityLabel,
  onPress,
  style,
  ...pressableProps
}: PressableScaleProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
