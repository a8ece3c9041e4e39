import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '@/api/text';
import { Card } from '@/components/Card';
import { useTheme } from '@/theme';

import { ConcealedField } from './ConcealedField';

export function PrivateNoteField({ hint }: { hint: string }) {
  const { t } = useTranslation('writing');
  const { colors } = useTheme();
  return (
    <Card style={{ backgroundColor: colors.energyTint }}>
      <ConcealedField
        name="privateNote"
        label={t('note.label')}
        labelSuffix={t('note.optional')}
        labelIcon="lock-closed"
        labelColor="energy"
        limits={TEXT_LIMITS.privateNote}
        minHeight={74}
        placeholder={t('note.placeholder')}
        hint={hint}
        autoComplete="off"
      />
    </Card>
  );
}
