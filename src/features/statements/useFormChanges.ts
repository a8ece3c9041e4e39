import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Calls `onChange` after each edit. Unlike watching the values, it re-renders nothing. */
export function useFormChanges<Values extends FieldValues>(
  form: UseFormReturn<Values, unknown, Values>,
  onChange: (values: Values) => void,
): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    let previousJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        // The callback also runs when a field registers, which must not count as an edit.
        const json = JSON.stringify(values);
        if (json !== previousJson) handleChange({ ...values });
        previousJson = json;
      },
    });
  }, [form]);
}
