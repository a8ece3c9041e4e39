import { StyleSheet } from 'react-native';

import { type ColorName, sizes, type TextVariant } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color: ColorName;
  variant?: TextVariant;
}

export function IconLabel({ icon, label, color, variant = 'smallBold' }: IconLabelProps) {
  return (
    <Row gap="sm" style={styles.shrinkable}>
      <Icon name={icon} color={color} size={sizes.iconSmall} />
      <AppText variant={variant} color={color} style={styles.shrinkable}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
