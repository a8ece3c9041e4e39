import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '@/api/text';
import { FormField } from '@/components/FormField';

export function TitleField({ audience }: { audience: string }) {
  const { t } = useTranslation('writing');
  return (
    <FormField
      name="title"
      nextName="statement"
      label={t('title.label')}
      labelSuffix={audience}
      limits={TEXT_LIMITS.title}
      placeholder={t('title.placeholder')}
      autoComplete="off"
    />
  );
}
