import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ShareImageScreen } from '@/components/ShareImageScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { CasePlaceholder } from '@/features/cases/CasePlaceholder';
import { getParticipants } from '@/features/cases/participants';
import { replaceNames } from '@/features/verdict/replaceNames';
import { VerdictCard } from '@/features/verdict/VerdictCard';
import type { ScreenProps } from '@/navigation/RootStack';
import { spacing } from '@/theme';

export function ShareVerdictScreen({ route }: ScreenProps<'ShareVerdict'>) {
  const { t } = useTranslation('verdict');
  const caseQuery = api.useGetCaseQuery(route.params.caseId);
  const [areNamesShown, setAreNamesShown] = useState(true);
  const [isSummaryShown, setIsSummaryShown] = useState(true);
  const { data: caseDetail } = caseQuery;
  if (!caseDetail?.verdict) return <CasePlaceholder title={t('share.title')} query={caseQuery} />;

  const [viewer, partner] = getParticipants(caseDetail, caseDetail.verdict);
  const aliases = new Map([
    [viewer.name, t('share.viewerAlias')],
    [partner.name, t('share.partnerAlias')],
  ]);
  const maskNames = (text: string) => (areNamesShown ? text : replaceNames(text, aliases));

  const options = (
    <>
      <Card style={{ paddingVertical: spacing.xs }}>
        <SwitchRow
          icon="people-outline"
          label={t('share.showNames')}
          isOn={areNamesShown}
          onChange={setAreNamesShown}
        />
        <Divider />
        <SwitchRow
          icon="document-text-outline"
          label={t('share.showSummary')}
          isOn={isSummaryShown}
          onChange={setIsSummaryShown}
        />
      </Card>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('share.hint')}
      </AppText>
    </>
  );

  return (
    <ShareImageScreen title={t('share.title')} tagline={t('share.tagline')} options={options}>
      <VerdictCard
        title={maskNames(caseDetail.title)}
        participants={[
          areNamesShown ? viewer : { ...viewer, name: t('share.viewerAlias') },
          areNamesShown ? partner : { ...partner, name: t('share.partnerAlias') },
        ]}
        summary={isSummaryShown ? maskNames(caseDetail.verdict.summary) : undefined}
      />
    </ShareImageScreen>
  );
}
