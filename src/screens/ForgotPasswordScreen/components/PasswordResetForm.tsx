import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormField } from '@/components/FormField';
import { FormScreen } from '@/components/FormScreen';
import { MascotPrompt } from '@/components/MascotPrompt';
import { showToast } from '@/components/showToast';
import { NewPasswordField } from '@/features/auth/NewPasswordField';
import { passwordResetSchema } from '@/features/auth/schemas';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSubmitForm } from '@/hooks/useSubmitForm';

interface PasswordResetFormProps {
  email: string;
  onResend: () => Promise<void>;
  onSubmit: (values: { code: string; newPassword: string }) => Promise<void>;
}

export function PasswordResetForm({ email, onResend, onSubmit }: PasswordResetFormProps) {
  const { t } = useTranslation('auth');
  const { form, submission } = useSubmitForm({
    schema: passwordResetSchema,
    defaultValues: { code: '', newPassword: '' },
    onSubmit,
  });
  const resend = useAsyncAction(async () => {
    await onResend();
    showToast('success', t('reset.resent'));
  });

  return (
    <FormScreen
      form={form}
      submission={submission}
      title={t('reset.title')}
      submitLabel={t('reset.submit')}
    >
      <MascotPrompt message={t('reset.codePrompt', { email })} />
      <FormField
        name="code"
        nextName="newPassword"
        label={t('reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <NewPasswordField
        name="newPassword"
        label={t('reset.newPassword')}
        onSubmit={submission.run}
      />
      <ErrorBanner error={resend.error} />
      <Button
        label={t('reset.resend')}
        variant="text"
        isPending={resend.isPending}
        onPress={resend.run}
      />
    </FormScreen>
  );
}
