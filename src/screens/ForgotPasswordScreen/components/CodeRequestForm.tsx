import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/FormScreen';
import { MascotPrompt } from '@/components/MascotPrompt';
import { EmailField } from '@/features/auth/EmailField';
import { codeRequestSchema } from '@/features/auth/schemas';
import { useSubmitForm } from '@/hooks/useSubmitForm';

interface CodeRequestFormProps {
  defaultEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function CodeRequestForm({ defaultEmail, onSubmit }: CodeRequestFormProps) {
  const { t } = useTranslation('auth');
  const { form, submission } = useSubmitForm({
    schema: codeRequestSchema,
    defaultValues: { email: defaultEmail },
    onSubmit: ({ email }) => onSubmit(email),
  });
  return (
    <FormScreen
      form={form}
      submission={submission}
      title={t('reset.title')}
      submitLabel={t('reset.sendCode')}
    >
      <MascotPrompt mood="thinking" message={t('reset.requestPrompt')} />
      <EmailField enterKeyHint="send" onSubmitEditing={submission.run} />
    </FormScreen>
  );
}
