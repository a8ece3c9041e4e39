import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { createThemedStyles, radius, spacing } from '@/theme';

const TRIAL_COST = 1;

/** The accessory of a primary button that spends energy. */
export function EnergyCost() {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.badge}>
      <Icon name="flash" color="onPrimary" size={12} />
      <AppText variant="captionBold" color="onPrimary">
        {TRIAL_COST}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.inverseOverlay,
  },
}));
