import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseDetail } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import type { MascotMood } from '@/components/mascot/Mascot';
import { MascotMessage } from '@/components/MascotMessage';
import { Column, Spacer } from '@/components/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing, type Tone } from '@/theme';

import { CaseScreenLayout } from './CaseScreenLayout';

interface StatusViewProps {
  mood: MascotMood;
  caseDetail: CaseDetail;
  status: { label: string; icon: IconName; tone: Tone };
  /** The content of the card below the status. */
  children: ReactNode;
  actions: ReactNode;
}

/** The layout of a case without a verdict: waiting, failed, withdrawn or expired. */
export function StatusView({ mood, caseDetail, status, children, actions }: StatusViewProps) {
  const { t } = useTranslation('cases');
  useAnnouncement(status.label);
  return (
    <CaseScreenLayout caseId={caseDetail.id} title={t('title')}>
      <Column style={{ paddingVertical: spacing.sm }}>
        <MascotMessage mood={mood} title={caseDetail.title} titleVariant="display">
          <Badge {...status} />
        </MascotMessage>
      </Column>
      <Card gap="lg">{children}</Card>
      <Spacer />
      <Column gap="sm">{actions}</Column>
    </CaseScreenLayout>
  );
}

export function StatusExplanation({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="xs">
      <AppText variant="bodyBold" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </Column>
  );
}
