import { useTranslation } from 'react-i18next';

import { MascotPrompt } from '@/components/MascotPrompt';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Column, Row } from '@/components/Stack';
import { DiscardDraftButton } from '@/features/statements/DiscardDraftButton';
import { turnASchema, type TurnAValues } from '@/features/statements/schemas';
import { StatementForm } from '@/features/statements/StatementForm';
import { TitleField } from '@/features/statements/TitleField';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { NameField } from './NameField';
import { StepIndicator } from './StepIndicator';

interface TurnAFormProps {
  defaultValues: TurnAValues;
  onChange: (values: TurnAValues) => void;
  onSubmit: (values: TurnAValues) => void;
  onDiscard: () => void;
}

export function TurnAForm(props: TurnAFormProps) {
  const { t } = useTranslation('writing');
  const isCompact = useIsCompactLayout();
  const NameLayout = isCompact ? Column : Row;
  return (
    <StatementForm
      {...props}
      title={t('trial.title')}
      schema={turnASchema}
      submitLabel={t('trial.finishTurn')}
      canSubmitOffline
      secondaryActions={<DiscardDraftButton onDiscard={props.onDiscard} />}
    >
      <StepIndicator step={1} />
      <OfflineBanner hasDraftHint />
      <MascotPrompt message={t('trial.promptA')} />
      <NameLayout gap="md" align="stretch">
        <Column isFlexible={!isCompact}>
          <NameField name="name" nextName="partnerName" label={t('trial.name')} />
        </Column>
        <Column isFlexible={!isCompact}>
          <NameField name="partnerName" nextName="title" label={t('trial.partnerName')} />
        </Column>
      </NameLayout>
      <TitleField audience={t('trial.titleAudience')} />
    </StatementForm>
  );
}
