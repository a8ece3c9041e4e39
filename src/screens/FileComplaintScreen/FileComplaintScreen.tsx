import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BannerProps } from '@/components/Banner';
import { MascotPrompt } from '@/components/MascotPrompt';
import { useAccountStorage } from '@/features/account/AccountStorageContext';
import { useProfile } from '@/features/account/useProfile';
import { useCaseCreation } from '@/features/cases/useCaseCreation';
import { useOpenCasesQuery } from '@/features/cases/useOpenCasesQuery';
import { COMPLAINT_DRAFT_KEY } from '@/features/drafts/drafts';
import { useEnergyBlocker } from '@/features/energy/useEnergyBlocker';
import { DiscardDraftButton } from '@/features/statements/DiscardDraftButton';
import {
  complaintSchema,
  type ComplaintValues,
  EMPTY_STATEMENT,
  hasWrittenText,
} from '@/features/statements/schemas';
import { StatementForm } from '@/features/statements/StatementForm';
import { TitleField } from '@/features/statements/TitleField';
import type { ScreenProps } from '@/navigation/RootStack';
import { useServices } from '@/services/ServicesContext';

export function FileComplaintScreen({ navigation }: ScreenProps<'FileComplaint'>) {
  const { t } = useTranslation(['writing', 'errors']);
  const { createUuid } = useServices();
  const storage = useAccountStorage();
  const profile = useProfile();
  const energyBlocker = useEnergyBlocker();
  const waitingCase = useOpenCasesQuery().data?.items.find(
    ({ status }) => status === 'awaitingReply',
  );
  const createCase = useCaseCreation();
  const [defaultValues] = useState(
    () => storage.get(COMPLAINT_DRAFT_KEY)?.values ?? { title: '', ...EMPTY_STATEMENT },
  );
  const name = profile?.partner?.displayName;

  function saveDraft(values: ComplaintValues) {
    if (hasWrittenText(values)) storage.set(COMPLAINT_DRAFT_KEY, { values });
    else storage.remove(COMPLAINT_DRAFT_KEY);
  }

  function discardDraft() {
    storage.remove(COMPLAINT_DRAFT_KEY);
    navigation.goBack();
  }

  async function sendComplaint(values: ComplaintValues) {
    const caseId = storage.get(COMPLAINT_DRAFT_KEY)?.caseId ?? createUuid();
    storage.set(COMPLAINT_DRAFT_KEY, { values, caseId });
    await createCase({ id: caseId, mode: 'remote', ...values });
    storage.remove(COMPLAINT_DRAFT_KEY);
  }

  function getBlocker(): BannerProps | undefined {
    if (profile?.partner === null) {
      const action = {
        label: t('complaint.link'),
        onPress: () => navigation.navigate('LinkPartner'),
      };
      return { icon: 'unlink-outline', tone: 'energy', message: t('errors:not_linked'), action };
    }
    if (waitingCase) {
      const onPress = () => navigation.navigate('Case', { caseId: waitingCase.id });
      const action = { label: t('complaint.openCase'), onPress };
      return {
        icon: 'time-outline',
        tone: 'energy',
        message: t('errors:open_case_exists'),
        action,
      };
    }
    return energyBlocker;
  }

  return (
    <StatementForm
      title={t('complaint.title')}
      schema={complaintSchema}
      defaultValues={defaultValues}
      readerName={name}
      submitLabel={name ? t('complaint.submit', { name }) : t('complaint.submitUnnamed')}
      hasEnergyCost
      blocker={getBlocker()}
      secondaryActions={<DiscardDraftButton onDiscard={discardDraft} />}
      onChange={saveDraft}
      onSubmit={sendComplaint}
      onDiscard={discardDraft}
    >
      <MascotPrompt message={t('complaint.prompt')} />
      <TitleField
        audience={name ? t('complaint.titleAudience', { name }) : t('trial.titleAudience')}
      />
    </StatementForm>
  );
}
