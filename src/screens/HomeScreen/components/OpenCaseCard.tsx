import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { CaseSummary } from '@/api/generated';
import { ActionCard } from '@/components/ActionCard';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { isReplyExpected } from '@/features/cases/caseStatus';
import { getPartnerName } from '@/features/cases/participants';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatTimeAgo, formatTimeLeft } from '@/i18n/time';
import { createThemedStyles, radius, sizes, spacing, type Tone } from '@/theme';

interface CaseAppearance {
  icon: IconName;
  tone: Tone;
  subtitle: string;
}

function getAppearance(
  caseSummary: CaseSummary,
  now: number,
  t: TFunction<'home'>,
): CaseAppearance {
  const { status, expiresAt, judgedAt } = caseSummary;
  const name = getPartnerName(caseSummary);
  const timeLeft = expiresAt && formatTimeLeft(expiresAt, now);
  if (isReplyExpected(caseSummary)) {
    return {
      icon: 'mail-unread-outline',
      tone: 'partner',
      subtitle: t('cases.from', { name, timeLeft }),
    };
  }
  if (status === 'awaitingReply') {
    return {
      icon: 'time-outline',
      tone: 'energy',
      subtitle: t('cases.waiting', { name, timeLeft }),
    };
  }
  if (status === 'failed')
    return { icon: 'alert-circle-outline', tone: 'error', subtitle: t('cases.failed') };
  if (judgedAt === null)
    return { icon: 'paw-outline', tone: 'primary', subtitle: t('cases.judging') };
  const timeAgo = formatTimeAgo(judgedAt, now);
  return { icon: 'sparkles-outline', tone: 'primary', subtitle: t('cases.judged', { timeAgo }) };
}

interface OpenCaseCardProps {
  caseSummary: CaseSummary;
  now: number;
  onPress: () => void;
}

export function OpenCaseCard({ caseSummary, now, onPress }: OpenCaseCardProps) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const appearance = getAppearance(caseSummary, now, t);
  const needsReply = isReplyExpected(caseSummary);
  const isNewVerdict = caseSummary.status === 'judged';
  const labelParts = [caseSummary.title, appearance.subtitle];

  let accessory;
  if (needsReply) {
    labelParts.push(t('cases.reply'));
    accessory = (
      <AppText variant="bodyBold" color="onPrimary" style={styles.replyLabel}>
        {t('cases.reply')}
      </AppText>
    );
  } else if (isNewVerdict) {
    labelParts.push(t('cases.newVerdict'));
    accessory = <Badge label={t(isCompact ? 'cases.new' : 'cases.newVerdict')} tone="primary" />;
  }

  return (
    <ActionCard
      {...appearance}
      title={caseSummary.title}
      accessibilityLabel={labelParts.join(', ')}
      accessory={accessory}
      onPress={onPress}
      style={needsReply && styles.highlighted}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlighted: {
    padding: spacing.lg - sizes.borderEmphasis,
    borderWidth: sizes.borderEmphasis,
    borderColor: colors.primary,
  },
  replyLabel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
}));
