import { useTranslation } from 'react-i18next';

import { radius, useTheme } from '@/theme';

import { Pulse } from './Pulse';
import { Column } from './Stack';

/** One placeholder block per entry of `heights`, matching the layout that is loading. */
export function Skeleton({ heights }: { heights: number[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="md">
      {heights.map((height, index) => (
        <Pulse
          key={index}
          style={{ height, borderRadius: radius.card, backgroundColor: colors.divider }}
        />
      ))}
    </Column>
  );
}
