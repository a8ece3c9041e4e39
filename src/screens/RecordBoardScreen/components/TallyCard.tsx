import { useTranslation } from 'react-i18next';

import type { Board } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { createThemedStyles, type ParticipantTone, radius, spacing } from '@/theme';

function LossTally({ name, tone, count }: { name: string; tone: ParticipantTone; count: number }) {
  const { t } = useTranslation('board');
  return (
    <Column
      accessible
      role="img"
      aria-label={t('lossSentence', { name, count })}
      isFlexible
      align="center"
      gap="xs"
      style={{ alignSelf: 'flex-start' }}
    >
      <Avatar name={name} tone={tone} />
      <AppText variant="figure" color="onInverse" numberOfLines={1} adjustsFontSizeToFit>
        {count}
      </AppText>
      <AppText variant="small" color="onInverse" isCentered>
        {t('losses', { name })}
      </AppText>
    </Column>
  );
}

interface TallyCardProps {
  board: Board;
  viewerName: string;
  partnerName: string;
}

export function TallyCard({ board, viewerName, partnerName }: TallyCardProps) {
  const { t } = useTranslation('board');
  const styles = useStyles();
  const totals = [
    { key: 'cases', count: board.caseCount },
    { key: 'draws', count: board.drawCount },
    { key: 'reconciled', count: board.reconciledCount },
  ] as const;

  return (
    <Card isHero gap="lg" style={styles.card}>
      <Row gap="sm">
        <LossTally name={viewerName} tone="viewer" count={board.viewerLossCount} />
        <Icon name="paw" color="energyFill" size={40} />
        <LossTally name={partnerName} tone="partner" count={board.partnerLossCount} />
      </Row>
      <Row justify="space-around" gap="sm" style={styles.totals}>
        {totals.map(({ key, count }) => (
          <AppText key={key} variant="small" color="onInverse">
            <AppText variant="smallBold" color="onInverse">
              {count}
            </AppText>{' '}
            {t(`totals.${key}`, { count })}
          </AppText>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.inverseSurface },
  totals: {
    flexWrap: 'wrap',
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.inverseOverlay,
  },
}));
