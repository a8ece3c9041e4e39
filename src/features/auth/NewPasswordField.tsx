import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '@/api/text';
import { FormField } from '@/components/FormField';

interface NewPasswordFieldProps {
  name: string;
  label: string;
  onSubmit: () => void;
}

/** The last field of a form: its return key submits. */
export function NewPasswordField({ name, label, onSubmit }: NewPasswordFieldProps) {
  const { t } = useTranslation('auth');
  return (
    <FormField
      name={name}
      label={label}
      hint={t('passwordHint', TEXT_LIMITS.password)}
      isPassword
      autoComplete="new-password"
      enterKeyHint="go"
      onSubmitEditing={onSubmit}
    />
  );
}
