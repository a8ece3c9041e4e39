import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { sizes, spacing, type Tone } from '@/theme';

import { AccessoryRow } from './AccessoryRow';
import { AppText } from './AppText';
import { Card, PressableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

interface ActionCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  /** Without `onPress` the card is static text. */
  onPress?: () => void;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  /** Defaults to the title and subtitle. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionCard({
  icon,
  tone,
  title,
  subtitle,
  onPress,
  accessory,
  accessibilityLabel = `${title}, ${subtitle}`,
  isDisabled = false,
  style,
}: ActionCardProps) {
  const hasChevron = onPress !== undefined && !isDisabled && accessory === undefined;
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <AccessoryRow accessory={accessory}>
        <AppText variant="bodyBold" color={isDisabled ? 'textSecondary' : 'text'}>
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {subtitle}
        </AppText>
      </AccessoryRow>
      {hasChevron && <Icon name="chevron-forward" color="textSecondary" size={sizes.iconSmall} />}
    </>
  );

  if (!onPress) return <Card style={[styles.card, style]}>{content}</Card>;
  return (
    <PressableCard
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, style]}
    >
      {content}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
