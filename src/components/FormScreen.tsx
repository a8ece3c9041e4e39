import type { ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';

import type { useSubmitForm } from '@/hooks/useSubmitForm';

import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { OfflineBanner } from './OfflineBanner';
import { Screen } from './Screen';
import { Column } from './Stack';

interface FormScreenProps<Values extends FieldValues> extends ReturnType<
  typeof useSubmitForm<Values>
> {
  title: string;
  submitLabel: string;
  children: ReactNode;
}

/** A short form with one submit button, and the submission's error above that button. */
export function FormScreen<Values extends FieldValues>({
  form,
  submission,
  title,
  submitLabel,
  children,
}: FormScreenProps<Values>) {
  const footer = (
    <>
      <ErrorBanner error={submission.error} onRetry={submission.run} />
      <Button label={submitLabel} isPending={submission.isPending} onPress={submission.run} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={title} footer={footer}>
        <OfflineBanner />
        <Column gap="lg">{children}</Column>
      </Screen>
    </FormProvider>
  );
}
