import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';

const MARKERS = {
  complete: { name: 'checkmark-circle', color: 'partner' },
  current: { name: 'ellipsis-horizontal-circle-sharp', color: 'primary' },
  upcoming: { name: 'ellipse-outline', color: 'inputBorder' },
} as const;

interface TimelineStepProps {
  state: keyof typeof MARKERS;
  title: string;
  subtitle: string;
}

export function TimelineStep({ state, title, subtitle }: TimelineStepProps) {
  return (
    <Row gap="md">
      <Icon {...MARKERS[state]} size={28} />
      <Column isFlexible>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="small" color="textSecondary">
          {subtitle}
        </AppText>
      </Column>
    </Row>
  );
}
