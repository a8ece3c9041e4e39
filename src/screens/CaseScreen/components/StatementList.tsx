import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import type { Participant } from '@/features/cases/participants';
import { sizes, spacing } from '@/theme';

function StatementDisclosure({ participant }: { participant: Participant }) {
  const { t } = useTranslation('verdict');
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, tone, statement } = participant;
  const label = t('statementOf', { name });
  return (
    <>
      <PressableScale
        accessibilityLabel={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Avatar name={name} tone={tone} />
        <AppText variant="bodyBold" style={styles.label}>
          {label}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={sizes.iconSmall} />
      </PressableScale>
      {isExpanded && (
        <AppText selectable color={statement === null ? 'textSecondary' : 'text'}>
          {statement ?? t('deleted')}
        </AppText>
      )}
    </>
  );
}

export function StatementList({ participants }: { participants: [Participant, Participant] }) {
  return (
    <Card gap="md">
      <StatementDisclosure participant={participants[0]} />
      <Divider />
      <StatementDisclosure participant={participants[1]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
