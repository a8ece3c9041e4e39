import { TEXT_LIMITS } from '@/api/text';
import { FormField } from '@/components/FormField';

export function NameField(props: { name: string; nextName: string; label: string }) {
  return (
    <FormField
      {...props}
      limits={TEXT_LIMITS.displayName}
      autoCapitalize="words"
      autoComplete="off"
    />
  );
}
