import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import { TEXT_LIMITS } from '@/api/text';
import { ActionCard } from '@/components/ActionCard';
import { FormField } from '@/components/FormField';
import { FormScreen } from '@/components/FormScreen';
import { MascotPrompt } from '@/components/MascotPrompt';
import { getDeviceTimeZone } from '@/features/account/timeZone';
import { EmailField } from '@/features/auth/EmailField';
import { NewPasswordField } from '@/features/auth/NewPasswordField';
import { signUpSchema } from '@/features/auth/schemas';
import { startSession } from '@/features/auth/session';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { ScreenProps } from '@/navigation/RootStack';
import { useAppDispatch } from '@/store/hooks';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactLayout();
  const [signUp] = api.useSignUpMutation();
  const { form, submission } = useSubmitForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: async (values) => {
      const request = {
        ...values,
        birthYear: route.params.birthYear,
        timeZone: getDeviceTimeZone(),
      };
      await dispatch(startSession(await signUp(request).unwrap()));
    },
  });

  // In a compact layout, a notice below the fields would be off screen beside a usable button.
  const aiNotice = (
    <ActionCard
      icon="sparkles-outline"
      tone="primary"
      title={t('signUp.aiTitle')}
      subtitle={t('signUp.aiMessage')}
    />
  );

  return (
    <FormScreen
      form={form}
      submission={submission}
      title={t('signUp.title')}
      submitLabel={t('signUp.submit')}
    >
      {isCompact ? aiNotice : <MascotPrompt message={t('signUp.prompt')} />}
      <FormField
        name="displayName"
        nextName="email"
        label={t('signUp.name')}
        labelSuffix={t('signUp.nameAudience')}
        limits={TEXT_LIMITS.displayName}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <EmailField nextName="password" />
      <NewPasswordField name="password" label={t('password')} onSubmit={submission.run} />
      {!isCompact && aiNotice}
    </FormScreen>
  );
}
