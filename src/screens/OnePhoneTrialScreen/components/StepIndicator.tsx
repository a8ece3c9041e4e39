import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Stack';
import { type ColorName, radius, useTheme } from '@/theme';

const STEP_NUMBERS = [1, 2, 3];

export function StepIndicator({ step, color = 'primary' }: { step: number; color?: ColorName }) {
  const { t } = useTranslation('writing');
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('trial.step', { step, stepCount: STEP_NUMBERS.length })}
      gap="xs"
      justify="center"
    >
      {STEP_NUMBERS.map((stepNumber) => (
        <View
          key={stepNumber}
          style={[
            styles.segment,
            { backgroundColor: colors[color] },
            stepNumber > step && styles.upcoming,
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { width: 44, height: 6, borderRadius: radius.full },
  upcoming: { opacity: 0.25 },
});
