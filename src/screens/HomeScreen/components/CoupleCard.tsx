import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card, PressableCard } from '@/components/Card';
import { IconLabel } from '@/components/IconLabel';
import { IconTile } from '@/components/IconTile';
import { PawLoader } from '@/components/PawLoader';
import { Column, Row } from '@/components/Stack';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatMonth } from '@/i18n/time';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

interface CoupleCardProps {
  profile: Profile | undefined;
  isError: boolean;
  now: number;
  onPress: () => void;
}

const AVATAR_SIZE = 36;

export function CoupleCard({ profile, isError, now, onPress }: CoupleCardProps) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const cardStyle = [styles.card, !useIsCompactLayout() && styles.flexible];

  if (!profile) {
    return (
      <Card justify="center" style={cardStyle}>
        {isError ? (
          <IconLabel icon="people-outline" label={t('couple.unavailable')} color="textSecondary" />
        ) : (
          <PawLoader color="divider" />
        )}
      </Card>
    );
  }

  const { partner } = profile;
  const title = partner ? t('couple.linked', { name: partner.displayName }) : t('couple.link');
  const subtitle = partner
    ? t('couple.since', { month: formatMonth(partner.linkedAt, now) })
    : t('couple.notLinked');

  return (
    <PressableCard accessibilityLabel={`${title}, ${subtitle}`} onPress={onPress} style={cardStyle}>
      {partner ? (
        <Row>
          <Avatar name={profile.displayName} tone="viewer" size={AVATAR_SIZE} />
          <Column style={styles.partnerAvatar}>
            <Avatar name={partner.displayName} tone="partner" size={AVATAR_SIZE} />
          </Column>
        </Row>
      ) : (
        <IconTile icon="person-add-outline" tone="primary" />
      )}
      <Column isFlexible>
        <AppText variant="bodyBold" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </Column>
    </PressableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  flexible: { flex: 1 },
  partnerAvatar: {
    marginLeft: -spacing.sm,
    borderWidth: sizes.borderEmphasis,
    borderColor: colors.surface,
    borderRadius: radius.full,
  },
}));
