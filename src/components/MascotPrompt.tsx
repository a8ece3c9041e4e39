import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import type { MascotMood } from './mascot/Mascot';
import { MascotPortrait } from './MascotPortrait';
import { Row } from './Stack';

/** The speech bubble that introduces a form. */
export function MascotPrompt({ message, mood = 'idle' }: { message: string; mood?: MascotMood }) {
  return (
    <Row gap="md">
      <MascotPortrait mood={mood} size={64} />
      <Card isFlexible style={styles.bubble}>
        <AppText variant="small">{message}</AppText>
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: { padding: spacing.md, borderBottomLeftRadius: spacing.xs },
});
