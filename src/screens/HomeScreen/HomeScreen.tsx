import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import type { CaseSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { useProfile } from '@/features/account/useProfile';
import { isReplyExpected } from '@/features/cases/caseStatus';
import { useOpenCasesQuery } from '@/features/cases/useOpenCasesQuery';
import type { DraftSummary } from '@/features/drafts/drafts';
import { useDraftSummaries } from '@/features/drafts/useDraftSummaries';
import { useEnergyQuery } from '@/features/energy/useEnergyQuery';
import { NotificationsDeniedBanner } from '@/features/notifications/NotificationsDeniedBanner';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ScreenProps } from '@/navigation/RootStack';
import { spacing } from '@/theme';

import { CoupleCard } from './components/CoupleCard';
import { DraftList } from './components/DraftList';
import { EnergyCard } from './components/EnergyCard';
import { HeroCard } from './components/HeroCard';
import { OpenCaseList } from './components/OpenCaseList';
import { ShortcutCard } from './components/ShortcutCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation(['home', 'common']);
  const isCompact = useIsCompactLayout();
  const profile = useProfile();
  const profileQuery = api.useGetProfileQuery();
  const energyQuery = useEnergyQuery();
  const casesQuery = useOpenCasesQuery();
  const drafts = useDraftSummaries(casesQuery.data?.items);
  const { now } = energyQuery;
  const isUnlinked = profile?.partner === null;
  const ShortcutLayout = useIsLargeText() ? Column : Row;
  const StatusLayout = isCompact ? Column : Row;

  const refreshAll = () =>
    Promise.all([profileQuery.refetch(), energyQuery.refetch(), casesQuery.refetch()]);

  function openCase(caseSummary: CaseSummary) {
    navigation.navigate(isReplyExpected(caseSummary) ? 'Respond' : 'Case', {
      caseId: caseSummary.id,
    });
  }

  function openDraft({ type, caseId }: DraftSummary) {
    if (type === 'reply' && caseId !== undefined) navigation.navigate('Respond', { caseId });
    else navigation.navigate(type === 'trial' ? 'OnePhoneTrial' : 'FileComplaint');
  }

  // In a compact layout, a case or draft below the shortcuts would be off screen.
  const isCaseListFirst = isCompact && Boolean(casesQuery.data?.items.length);
  const caseList = (
    <OpenCaseList
      cases={casesQuery.data?.items}
      error={casesQuery.error}
      now={now}
      onOpen={openCase}
      onRetry={() => void refreshAll()}
    />
  );
  const draftList = <DraftList drafts={drafts} onOpen={openDraft} />;

  return (
    <Screen onRefresh={refreshAll}>
      <Row justify="space-between" style={{ paddingTop: spacing.xs }}>
        <AppText role="heading" variant="title">
          {t('common:appName')}
        </AppText>
        <IconButton
          icon="settings-outline"
          accessibilityLabel={t('settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <OfflineBanner hasDraftHint />
      <NotificationsDeniedBanner />
      <StatusLayout gap="md" align="stretch">
        <CoupleCard
          profile={profile}
          isError={profileQuery.isError}
          now={now}
          onPress={() => navigation.navigate(isUnlinked ? 'LinkPartner' : 'Settings')}
        />
        <EnergyCard
          energy={energyQuery.data}
          isError={energyQuery.isError}
          now={now}
          onPress={() => navigation.navigate('Energy')}
        />
      </StatusLayout>
      {isCaseListFirst && caseList}
      {isCompact && draftList}
      <HeroCard
        mood={energyQuery.data?.balance === 0 ? 'sleeping' : 'idle'}
        title={t('fileComplaint')}
        subtitle={t(isUnlinked ? 'linkFirst' : 'fileComplaintHint')}
        onPress={() => navigation.navigate(isUnlinked ? 'LinkPartner' : 'FileComplaint')}
      />
      <ShortcutLayout gap="md" align="stretch">
        <ShortcutCard
          icon="phone-portrait-outline"
          tone="partner"
          label={t('onePhoneTrial')}
          hint={isUnlinked ? t('onePhoneTrialHint') : undefined}
          onPress={() => navigation.navigate('OnePhoneTrial')}
        />
        <ShortcutCard
          icon="trophy-outline"
          tone="energy"
          label={t('recordBoard')}
          hint={isUnlinked ? t('recordBoardHint') : undefined}
          onPress={() => navigation.navigate('RecordBoard')}
        />
      </ShortcutLayout>
      {!isCaseListFirst && caseList}
      {!isCompact && draftList}
    </Screen>
  );
}
