import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconLabel } from '@/components/IconLabel';
import { Column, Row } from '@/components/Stack';
import type { Participant } from '@/features/cases/participants';
import { radius, spacing, useTheme } from '@/theme';

export function ParticipantCard({ participant }: { participant: Participant }) {
  const { t } = useTranslation('verdict');
  const { colors } = useTheme();
  const { name, tone, hurt, advice } = participant;
  const adviceStyle = {
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors[`${tone}Tint`],
  };

  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={name} tone={tone} />
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
        </Column>
      </Row>
      {hurt === null ? (
        <AppText color="textSecondary">{t('deleted')}</AppText>
      ) : (
        <>
          <Column gap="sm">
            <IconLabel icon="bandage" label={t('hurt')} color={tone} />
            <AppText>{hurt}</AppText>
          </Column>
          <Column gap="xs" style={adviceStyle}>
            <IconLabel icon="leaf" label={t('advice')} color={tone} />
            <AppText>{advice}</AppText>
          </Column>
        </>
      )}
    </Card>
  );
}
