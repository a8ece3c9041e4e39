import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api } from '@/api/api';
import { createTextSchema, TEXT_LIMITS } from '@/api/text';
import { FormField } from '@/components/FormField';
import { FormScreen } from '@/components/FormScreen';
import { MascotPrompt } from '@/components/MascotPrompt';
import { showToast } from '@/components/showToast';
import { useProfile } from '@/features/account/useProfile';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { ScreenProps } from '@/navigation/RootStack';

const schema = z.object({ displayName: createTextSchema(TEXT_LIMITS.displayName) });

export function EditNameScreen({ navigation }: ScreenProps<'EditName'>) {
  const { t } = useTranslation('settings');
  const profile = useProfile();
  const [updateProfile] = api.useUpdateProfileMutation();
  const { form, submission } = useSubmitForm({
    schema,
    defaultValues: { displayName: profile?.displayName ?? '' },
    onSubmit: async (values) => {
      await updateProfile(values).unwrap();
      showToast('success', t('name.done'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      submission={submission}
      title={t('name.title')}
      submitLabel={t('name.submit')}
    >
      <MascotPrompt message={t('name.prompt')} />
      <FormField
        name="displayName"
        label={t('name.label')}
        limits={TEXT_LIMITS.displayName}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        enterKeyHint="done"
        onSubmitEditing={submission.run}
      />
    </FormScreen>
  );
}
