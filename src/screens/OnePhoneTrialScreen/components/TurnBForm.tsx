import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ActionCard';
import { useProfile } from '@/features/account/useProfile';
import { useEnergyBlocker } from '@/features/energy/useEnergyBlocker';
import { ComplaintCard } from '@/features/statements/ComplaintCard';
import { turnBSchema, type TurnBValues } from '@/features/statements/schemas';
import { StatementForm } from '@/features/statements/StatementForm';

import { CancelTrialButton } from './CancelTrialButton';
import { NameField } from './NameField';
import { StepIndicator } from './StepIndicator';

interface TurnBFormProps {
  title: string;
  nameA: string;
  defaultValues: TurnBValues;
  onChange: (values: TurnBValues) => void;
  onSubmit: (values: TurnBValues) => Promise<void>;
  /** Discards Turn B only. */
  onDiscard: () => void;
  onCancel: () => void;
}

export function TurnBForm({ title, nameA, onCancel, ...formProps }: TurnBFormProps) {
  const { t } = useTranslation('writing');
  const ownerName = useProfile()?.displayName ?? nameA;
  const energyBlocker = useEnergyBlocker();
  return (
    <StatementForm
      {...formProps}
      title={t('trial.title')}
      schema={turnBSchema}
      readerName={nameA}
      submitLabel={t('trial.submit')}
      hasEnergyCost
      blocker={energyBlocker}
      secondaryActions={<CancelTrialButton variant="dangerText" onCancel={onCancel} />}
      isStatementConcealed
    >
      <StepIndicator step={3} />
      <ComplaintCard name={nameA} tone="viewer" title={title} />
      <ActionCard
        icon="sparkles-outline"
        tone="primary"
        title={t('trial.aiTitle')}
        subtitle={t('trial.aiMessage', { name: ownerName })}
      />
      <NameField name="name" nextName="statement" label={t('trial.name')} />
    </StatementForm>
  );
}
