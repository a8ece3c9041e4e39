import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { ZodType } from 'zod';

import { useAsyncAction } from './useAsyncAction';

interface SubmitFormOptions<Values> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => unknown;
}

/** A validated form, and a submission that ignores double taps and keeps `onSubmit`'s error. */
export function useSubmitForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: SubmitFormOptions<Values>) {
  const form = useForm<Values, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
  const submission = useAsyncAction(() => form.handleSubmit(onSubmit)());
  return { form, submission };
}
