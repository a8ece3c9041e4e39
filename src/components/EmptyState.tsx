import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Column } from './Stack';

/** Stands where a list's rows would be. */
export function EmptyState({ title, message }: { title: string; message: string }) {
  const styles = useStyles();
  return (
    <Column style={styles.outline}>
      <AppText variant="bodyBold" isCentered>
        {title}
      </AppText>
      <AppText variant="small" color="textSecondary" isCentered>
        {message}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    padding: spacing.lg,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
  },
}));
