import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { api } from '@/api/api';
import type { CaseDetail } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconLabel } from '@/components/IconLabel';
import { MascotMessage } from '@/components/MascotMessage';
import type { Participant } from '@/features/cases/participants';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useTheme } from '@/theme';

import { HeartBurst } from './HeartBurst';

interface ReconciliationCardProps {
  caseDetail: CaseDetail;
  jointAction: string | null;
  participants: [Participant, Participant];
}

export function ReconciliationCard({
  caseDetail,
  jointAction,
  participants,
}: ReconciliationCardProps) {
  const { t } = useTranslation('verdict');
  const { colors } = useTheme();
  const [reconcileCase] = api.useReconcileCaseMutation();
  const reconciliation = useAsyncAction(() => reconcileCase(caseDetail.id).unwrap());
  const [viewer, partner] = participants;
  const isReconciled = viewer.isReady && partner.isReady;
  const [wasReconciledOnOpen] = useState(isReconciled);
  const isCelebrating = isReconciled && !wasReconciledOnOpen;

  let status: string | undefined;
  if (isReconciled) status = t('reconcile.doneTitle');
  else if (partner.isReady) status = t('reconcile.partnerReady', { name: partner.name });
  else if (viewer.isReady) status = t('reconcile.viewerReady', { name: partner.name });
  useAnnouncement(status);

  useEffect(() => {
    if (isCelebrating) void notificationAsync(NotificationFeedbackType.Success);
  }, [isCelebrating]);

  // After unlinking there is nobody to try the joint action with.
  if (!caseDetail.canReconcile && !viewer.isReady) return null;
  return (
    <Card gap="md" style={{ backgroundColor: colors.energyTint }}>
      <IconLabel icon="heart" label={t('reconcile.heading')} color="energy" />
      <AppText variant="heading">{jointAction}</AppText>
      {isReconciled ? (
        <Animated.View entering={isCelebrating ? FadeIn : undefined}>
          <MascotMessage
            mood="caring"
            title={t('reconcile.doneTitle')}
            message={t('reconcile.doneMessage')}
          />
          {isCelebrating && <HeartBurst />}
        </Animated.View>
      ) : (
        status !== undefined && (
          <Badge
            label={status}
            icon="checkmark"
            tone={partner.isReady ? 'partner' : 'viewer'}
            style={{ alignSelf: 'flex-start' }}
          />
        )
      )}
      {caseDetail.canReconcile && <ErrorBanner error={reconciliation.error} />}
      {caseDetail.canReconcile && (
        <Button
          label={t(`reconcile.${caseDetail.mode}`)}
          isPending={reconciliation.isPending}
          onPress={reconciliation.run}
        />
      )}
    </Card>
  );
}
