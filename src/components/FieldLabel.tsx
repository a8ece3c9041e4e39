import { StyleSheet } from 'react-native';

import { type ColorName, sizes } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

export interface FieldLabelProps {
  label: string;
  /** Follows the label on screen, and is not part of the field's accessible name. */
  labelSuffix?: string;
  labelIcon?: IconName;
  labelColor?: ColorName;
  counter?: string;
  isCounterInvalid?: boolean;
}

export function FieldLabel({
  label,
  labelSuffix,
  labelIcon,
  labelColor = 'text',
  counter,
  isCounterInvalid = false,
}: FieldLabelProps) {
  return (
    <Row gap="sm">
      {labelIcon && <Icon name={labelIcon} color={labelColor} size={sizes.iconSmall} />}
      <AppText variant="smallBold" color={labelColor} style={styles.label}>
        {labelSuffix === undefined ? label : `${label} · ${labelSuffix}`}
      </AppText>
      {counter !== undefined && (
        <AppText variant="caption" color={isCounterInvalid ? 'error' : 'textSecondary'}>
          {counter}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
