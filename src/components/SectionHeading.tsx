import { spacing } from '@/theme';

import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="heading" style={{ marginTop: spacing.xs }}>
      {title}
    </AppText>
  );
}
