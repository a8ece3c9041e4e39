import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { FormScreen } from '@/components/FormScreen';
import { MascotPrompt } from '@/components/MascotPrompt';
import { EmailField } from '@/features/auth/EmailField';
import { signInSchema } from '@/features/auth/schemas';
import { startSession } from '@/features/auth/session';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { ScreenProps } from '@/navigation/RootStack';
import { useAppDispatch } from '@/store/hooks';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const [logIn] = api.useLogInMutation();
  const { form, submission } = useSubmitForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: async (values) => dispatch(startSession(await logIn(values).unwrap())),
  });

  return (
    <FormScreen
      form={form}
      submission={submission}
      title={t('signIn.title')}
      submitLabel={t('signIn.submit')}
    >
      <MascotPrompt message={t('signIn.prompt')} />
      <EmailField nextName="password" />
      <FormField
        name="password"
        label={t('password')}
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submission.run}
      />
      <Button
        label={t('signIn.forgot')}
        variant="text"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </FormScreen>
  );
}
