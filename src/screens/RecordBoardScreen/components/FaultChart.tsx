import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { createThemedStyles } from '@/theme';

const COLUMN_COUNT = 12;

/** One stacked column per recent case, oldest first, followed by empty columns. */
export function FaultChart({ viewerFaults }: { viewerFaults: number[] }) {
  const { t } = useTranslation('board');
  const styles = useStyles();
  if (viewerFaults.length === 0) return null;

  const percents = viewerFaults.map((percent) => `${percent}%`).join(', ');
  return (
    <Card gap="sm">
      <AppText role="heading" variant="bodyBold">
        {t('chartTitle')}
      </AppText>
      <Row accessible role="img" aria-label={t('chartSentence', { percents })} gap="sm">
        {Array.from({ length: COLUMN_COUNT }, (_, index) => viewerFaults[index]).map(
          (percent, index) => (
            <View key={index} style={styles.column}>
              {percent === undefined ? (
                <View style={[styles.segment, styles.empty]} />
              ) : (
                <>
                  <View style={[styles.segment, styles.partner, { flex: 100 - percent }]} />
                  <View style={[styles.segment, styles.viewer, { flex: percent }]} />
                </>
              )}
            </View>
          ),
        )}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, height: 84, gap: 2 },
  segment: { borderRadius: 5 },
  viewer: { backgroundColor: colors.viewerFill },
  partner: { backgroundColor: colors.partnerFill },
  empty: { flex: 1, backgroundColor: colors.background },
}));
