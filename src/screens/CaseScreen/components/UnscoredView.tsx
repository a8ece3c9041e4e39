import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CaseDetail } from '@/api/generated';
import { ActionCard } from '@/components/ActionCard';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MascotMessage } from '@/components/MascotMessage';
import { Screen } from '@/components/Screen';
import { Spacer } from '@/components/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { VerdictFooter } from './VerdictFooter';

export function UnscoredView({ caseDetail }: { caseDetail: CaseDetail }) {
  const { t } = useTranslation('verdict');
  const navigation = useNavigation();
  const restartScreen = caseDetail.mode === 'onePhone' ? 'OnePhoneTrial' : 'FileComplaint';
  useAnnouncement(t('unscored.title'));
  return (
    <Screen title={t('title')}>
      <Card isHero>
        <MascotMessage mood="caring" tone="viewer" title={t('unscored.title')}>
          <AppText isCentered>{caseDetail.verdict?.summary}</AppText>
        </MascotMessage>
      </Card>
      <ActionCard
        icon="chatbubbles-outline"
        tone="partner"
        title={t('unscored.help')}
        subtitle={t('unscored.helpHint')}
        onPress={() => navigation.navigate('Help')}
      />
      <ActionCard
        icon="lock-closed-outline"
        tone="energy"
        title={t('unscored.hidden')}
        subtitle={t('unscored.hiddenHint')}
      />
      <Spacer />
      <Button
        label={t('unscored.restart')}
        variant="tonal"
        onPress={() => navigation.dispatch(StackActions.replace(restartScreen))}
      />
      <VerdictFooter caseDetail={caseDetail} />
    </Screen>
  );
}
