import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent, and shrinks so that text wraps. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...viewProps }: StackProps) {
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({ align = 'center', style, ...stackProps }: StackProps) {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...stackProps} />;
}

/** Pushes the following siblings to the end of a `Screen`. */
export function Spacer() {
  return <View style={{ flexGrow: 1 }} />;
}
