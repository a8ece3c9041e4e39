import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { spacing } from '@/theme';

/** A card with a divider between its rows. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      {Children.map(children, (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
