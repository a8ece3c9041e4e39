import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MascotPortrait } from '@/components/MascotPortrait';
import { Screen } from '@/components/Screen';
import { Column, Spacer } from '@/components/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { spacing } from '@/theme';

import { CancelTrialButton } from './CancelTrialButton';
import { StepIndicator } from './StepIndicator';

interface HandoverViewProps {
  nameA: string;
  nameB: string;
  onContinue: () => void;
  onCancel: () => void;
}

export function HandoverView({ nameA, nameB, onContinue, onCancel }: HandoverViewProps) {
  const { t } = useTranslation('writing');
  const isFocused = useIsFocused();
  const isCompact = useIsCompactLayout();
  useAnnouncement(t('trial.handoverTitle'));
  return (
    <Screen background="hero">
      {isFocused && <StatusBar style="light" />}
      <Column style={{ paddingTop: spacing.screen }}>
        <StepIndicator step={2} color="onInverse" />
      </Column>
      <Spacer />
      <Column align="center" gap="lg">
        <MascotPortrait mood="hiding" size={isCompact ? 160 : 250} />
        <AppText role="heading" variant="display" color="onInverse" isCentered>
          {t('trial.handoverTitle')}
        </AppText>
        <AppText color="onInverseSecondary" isCentered>
          {t('trial.handoverMessage', { nameA, nameB })}
        </AppText>
      </Column>
      <Spacer />
      <Column gap="sm">
        <Button
          label={t('trial.continue', { name: nameB })}
          variant="inverse"
          onPress={onContinue}
        />
        <CancelTrialButton variant="inverseText" onCancel={onCancel} />
      </Column>
    </Screen>
  );
}
