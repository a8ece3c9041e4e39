import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Column } from './Stack';

interface RadioGroupProps<Value> {
  accessibilityLabel: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
}: RadioGroupProps<Value>) {
  return (
    <Column role="radiogroup" aria-label={accessibilityLabel}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <PressableScale
            key={value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => onSelect(value)}
            style={styles.option}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              color={isSelected ? 'primary' : 'inputBorder'}
            />
            <AppText style={styles.label}>{label}</AppText>
          </PressableScale>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
