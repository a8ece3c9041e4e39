import type { ReactNode } from 'react';

import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Column, Row } from './Stack';

interface AccessoryRowProps {
  accessory: ReactNode;
  children: ReactNode;
}

/** Fills its parent row with text and a trailing accessory, which moves below large text. */
export function AccessoryRow({ accessory, children }: AccessoryRowProps) {
  if (useIsLargeText()) {
    return (
      <Column isFlexible align="flex-start" gap="xs">
        {children}
        {accessory}
      </Column>
    );
  }
  return (
    <Row isFlexible gap="md">
      <Column isFlexible>{children}</Column>
      {accessory}
    </Row>
  );
}
