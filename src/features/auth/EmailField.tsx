import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/FormField';

export function EmailField(props: Partial<ComponentProps<typeof FormField>>) {
  const { t } = useTranslation('auth');
  return (
    <FormField
      name="email"
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
