import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { type DefaultValues, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ZodType } from 'zod';

import { TEXT_LIMITS } from '@/api/text';
import type { BannerProps } from '@/components/Banner';
import { FormField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOffline } from '@/hooks/useIsOffline';

import { ConcealedField } from './ConcealedField';
import { HelpButton } from './HelpButton';
import { PrivateNoteField } from './PrivateNoteField';
import { getWrittenTexts, type WrittenValues } from './schemas';
import { SubmitFooter } from './SubmitFooter';
import { SupportDialog } from './SupportDialog';
import { useFormChanges } from './useFormChanges';
import { useSafetyCheck } from './useSafetyCheck';

interface StatementFormProps<Values extends WrittenValues> {
  title: string;
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** The person who reads the statement with the verdict, and never reads the note, if known. */
  readerName?: string;
  submitLabel: string;
  hasEnergyCost?: boolean;
  canSubmitOffline?: boolean;
  /** Hides a statement restored from a draft, as the note always is. */
  isStatementConcealed?: boolean;
  /** Disables submission and states why. */
  blocker?: BannerProps;
  /** Rendered above the statement field. */
  children: ReactNode;
  /** Rendered below the note field. */
  secondaryActions: ReactNode;
  onChange: (values: Values) => void;
  onSubmit: (values: Values) => unknown;
  onDiscard: () => void;
}

/** The screen on which one person writes a statement and a private note. */
export function StatementForm<Values extends WrittenValues>({
  title,
  schema,
  defaultValues,
  readerName,
  submitLabel,
  hasEnergyCost = false,
  canSubmitOffline = false,
  isStatementConcealed = false,
  blocker,
  children,
  secondaryActions,
  onChange,
  onSubmit,
  onDiscard,
}: StatementFormProps<Values>) {
  const { t } = useTranslation('writing');
  const isOffline = useIsOffline();
  const checkSafety = useSafetyCheck();
  const [isSupportVisible, setIsSupportVisible] = useState(false);
  const form = useForm<Values, unknown, Values>({ resolver: zodResolver(schema), defaultValues });

  useFormChanges(form, onChange);

  const submission = useAsyncAction(({ isSafetyChecked }: { isSafetyChecked: boolean }) =>
    form.handleSubmit(async (values) => {
      Keyboard.dismiss();
      const result = isSafetyChecked ? 'passed' : await checkSafety(getWrittenTexts(values));
      if (result === 'supportSuggested') setIsSupportVisible(true);
      if (result === 'passed') await onSubmit(values);
    })(),
  );

  const offlineBlocker: BannerProps | undefined =
    isOffline && !canSubmitOffline
      ? { icon: 'cloud-offline-outline', tone: 'energy', message: t('offline') }
      : undefined;

  const audience = {
    name: readerName,
    context: readerName === undefined ? 'unnamed' : undefined,
  } as const;

  const StatementField = isStatementConcealed ? ConcealedField : FormField;

  const footer = (
    <SubmitFooter
      schema={schema}
      label={submitLabel}
      hasEnergyCost={hasEnergyCost}
      blocker={offlineBlocker ?? blocker}
      error={submission.error}
      isPending={submission.isPending}
      onSubmit={() => submission.run({ isSafetyChecked: false })}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen title={title} headerAction={<HelpButton />} footer={footer}>
        <Column gap="md" style={{ pointerEvents: submission.isPending ? 'none' : 'auto' }}>
          {children}
          <StatementField
            name="statement"
            label={t('statement.label')}
            labelSuffix={t('statement.audience', audience)}
            limits={TEXT_LIMITS.statement}
            minHeight={170}
            placeholder={t('statement.placeholder')}
            autoComplete="off"
          />
          <PrivateNoteField hint={t('note.hint', audience)} />
          <Row justify="center" style={{ flexWrap: 'wrap' }}>
            {secondaryActions}
          </Row>
        </Column>
      </Screen>
      <SupportDialog
        isVisible={isSupportVisible}
        onClose={() => setIsSupportVisible(false)}
        onDiscard={onDiscard}
        onSendAnyway={() => submission.run({ isSafetyChecked: true })}
      />
    </FormProvider>
  );
}
