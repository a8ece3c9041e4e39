import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MascotScene } from '@/components/mascot/MascotScene';
import { Column } from '@/components/Stack';
import type { Participant } from '@/features/cases/participants';
import { spacing } from '@/theme';

import { FaultRatio } from './FaultRatio';
import { RevealSection } from './RevealSection';

interface VerdictCardProps {
  caption?: string;
  title: string;
  participants: [Participant, Participant];
  summary?: string;
  isRevealing?: boolean;
}

/** The scene, title, fault ratio and summary, on the verdict screen and in the shared image. */
export function VerdictCard({
  caption,
  title,
  participants,
  summary,
  isRevealing = false,
}: VerdictCardProps) {
  return (
    <Card isHero style={styles.card}>
      <MascotScene mood="ruling" height={168} isAnimated={isRevealing} />
      <Column gap="md" style={styles.content}>
        <Column>
          {caption !== undefined && (
            <AppText variant="caption" color="textSecondary" isCentered>
              {caption}
            </AppText>
          )}
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
        </Column>
        <FaultRatio participants={participants} isRevealing={isRevealing} />
        {summary !== undefined && (
          <RevealSection index={0} isRevealing={isRevealing}>
            <AppText>{summary}</AppText>
          </RevealSection>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  content: { padding: spacing.screen, paddingTop: spacing.lg },
});
