import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CaseSummary } from '@/api/generated';
import { AccessoryRow } from '@/components/AccessoryRow';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Divider } from '@/components/Divider';
import { PressableScale } from '@/components/PressableScale';
import { getSideTone } from '@/features/cases/participants';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatDay } from '@/i18n/time';
import { createThemedStyles, radius, spacing, type Tone } from '@/theme';

function getOutcome(
  caseSummary: CaseSummary,
  t: TFunction<'board'>,
): { label: string; tone: Tone } {
  const { status, faultA, viewerSide } = caseSummary;
  if (status === 'withdrawn' || status === 'expired' || status === 'failed') {
    return { label: t(`outcome.${status}`), tone: 'energy' };
  }
  if (faultA === null) return { label: t('outcome.unscored'), tone: 'primary' };
  if (faultA === 50) return { label: t('outcome.draw'), tone: 'primary' };
  const side = faultA > 50 ? 'A' : 'B';
  const percent = Math.max(faultA, 100 - faultA);
  return {
    label: t('outcome.loss', { name: caseSummary[`name${side}`], percent }),
    tone: getSideTone(side, viewerSide),
  };
}

interface HistoryRowProps {
  caseSummary: CaseSummary;
  now: number;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function HistoryRow({ caseSummary, now, isFirst, isLast, onPress }: HistoryRowProps) {
  const { t } = useTranslation('board');
  const styles = useStyles();
  const { title, mode, createdAt, judgedAt, isReconciled } = caseSummary;
  const isLargeText = useIsLargeText();
  const outcome = getOutcome(caseSummary, t);
  const details = [
    formatDay(judgedAt ?? createdAt, now),
    mode === 'onePhone' && t('onePhone'),
    isReconciled && t('totals.reconciled'),
  ].filter(Boolean);

  return (
    <View style={[styles.container, isFirst && styles.first, isLast && styles.last]}>
      <PressableScale
        accessibilityLabel={[title, ...details, outcome.label].join(', ')}
        onPress={onPress}
        style={styles.row}
      >
        <AccessoryRow accessory={<Badge {...outcome} style={!isLargeText && styles.badge} />}>
          <AppText variant="bodyBold">{title}</AppText>
          <AppText variant="small" color="textSecondary">
            {details.join(' · ')}
          </AppText>
        </AccessoryRow>
      </PressableScale>
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: { flexDirection: 'row', paddingVertical: spacing.md },
  badge: { maxWidth: '42%' },
}));
