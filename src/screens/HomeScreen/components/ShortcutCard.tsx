import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing, type Tone } from '@/theme';

interface ShortcutCardProps {
  icon: IconName;
  tone: Tone;
  label: string;
  hint: string | undefined;
  onPress: () => void;
}

export function ShortcutCard({ icon, tone, label, hint, onPress }: ShortcutCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <PressableCard
      accessibilityLabel={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={{ flex: isLargeText ? undefined : 1, gap: spacing.sm }}
    >
      <IconTile icon={icon} tone={tone} />
      <Column>
        <AppText variant="bodyBold">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </Column>
    </PressableCard>
  );
}
