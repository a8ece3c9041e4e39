import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api } from '@/api/api';
import { TEXT_LIMITS } from '@/api/text';
import { FormField } from '@/components/FormField';
import { FormScreen } from '@/components/FormScreen';
import { MascotPrompt } from '@/components/MascotPrompt';
import { showToast } from '@/components/showToast';
import { existingPasswordSchema, newPasswordSchema } from '@/features/auth/schemas';
import { startSession } from '@/features/auth/session';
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
  const [changePassword] = api.useChangePasswordMutation();
  const { form, submission } = useSubmitForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: async (values) => {
      await dispatch(startSession(await changePassword(values).unwrap()));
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
      <FormField
        name="newPassword"
        label={t('password.new')}
        hint={t('password.hint', { min: TEXT_LIMITS.password.min })}
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submission.run}
      />
    </FormScreen>
  );
}
