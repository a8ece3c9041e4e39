import type { ReactNode } from 'react';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import type { MascotMood } from './mascot/Mascot';
import { MascotPortrait } from './MascotPortrait';
import { Column } from './Stack';

interface MascotMessageProps {
  mood: MascotMood;
  title: string;
  /** Compact layouts always use `title`. */
  titleVariant?: 'title' | 'display';
  message?: string;
  tone?: Tone;
  /** Rendered below the message. */
  children?: ReactNode;
}

/** The centred portrait, heading and paragraph of empty, error and status views. */
export function MascotMessage({
  mood,
  title,
  titleVariant = 'title',
  message,
  tone,
  children,
}: MascotMessageProps) {
  const isCompact = useIsCompactLayout();
  return (
    <Column align="center" gap="md">
      <MascotPortrait mood={mood} tone={tone} size={isCompact ? 96 : 172} />
      <AppText role="heading" variant={isCompact ? 'title' : titleVariant} isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" isCentered style={{ paddingHorizontal: spacing.lg }}>
          {message}
        </AppText>
      )}
      {children}
    </Column>
  );
}
