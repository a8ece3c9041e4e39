import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormField } from '@/components/FormField';
import { FormScreen } from '@/components/FormScreen';
import { MascotPrompt } from '@/components/MascotPrompt';
import { showToast } from '@/components/showToast';
import { NewPasswordField } from '@/features/auth/NewPasswordField';
import { existingPasswordSchema, newPasswordSchema } from '@/features/auth/schemas';
import { changePassword } from '@/features/auth/session';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { ScreenProps } from '@/navigation/RootStack';
import { useAppDispatch } from '@/store/hooks';

const schema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { form, submission } = useSubmitForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: async (values) => {
      await dispatch(changePassword(values));
      showToast('success', t('password.done'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      submission={submission}
      title={t('password.title')}
      submitLabel={t('password.submit')}
    >
      <MascotPrompt mood="hiding" message={t('password.prompt')} />
      <FormField
        name="currentPassword"
        nextName="newPassword"
        label={t('password.current')}
        isPassword
        autoFocus
        autoComplete="current-password"
      />
      <NewPasswordField name="newPassword" label={t('password.new')} onSubmit={submission.run} />
    </FormScreen>
  );
}
