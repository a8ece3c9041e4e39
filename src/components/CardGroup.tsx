import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Column } from './Stack';

/** A group of cards under a small heading. */
export function CardGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="md" style={styles.section}>
      <AppText role="heading" variant="smallBold" color="textSecondary">
        {title}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.xs } });
