import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconLabel } from '@/components/IconLabel';
import { Column, Row } from '@/components/Stack';
import { type ParticipantTone, useTheme } from '@/theme';

interface ComplaintCardProps {
  name: string;
  tone: ParticipantTone;
  title: string;
}

/** All that the second writer sees of a complaint: its author and title. */
export function ComplaintCard({ name, tone, title }: ComplaintCardProps) {
  const { t } = useTranslation('writing');
  const { colors } = useTheme();
  return (
    <Card isHero gap="sm" style={{ backgroundColor: colors.inverseSurface }}>
      <Row gap="sm">
        <Avatar name={name} tone={tone} />
        <Column isFlexible>
          <AppText color="onInverse">{t('reply.broughtBy', { name })}</AppText>
        </Column>
      </Row>
      <AppText role="heading" variant="title" color="onInverse">
        {title}
      </AppText>
      <IconLabel
        icon="lock-closed"
        label={t('reply.hidden', { name })}
        color="onInverseSecondary"
        variant="small"
      />
    </Card>
  );
}
