import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '@/api/text';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldLabel } from '@/components/FieldLabel';
import { FormField } from '@/components/FormField';
import { Row } from '@/components/Stack';
import { useTheme } from '@/theme';

import type { StatementValues } from './schemas';

/** A note restored from a draft is never displayed: the partner may be holding the phone. */
export function PrivateNoteField({ hint }: { hint: string }) {
  const { t } = useTranslation('writing');
  const { colors } = useTheme();
  const { getValues, setValue } = useFormContext<StatementValues>();
  const [mode, setMode] = useState<'restored' | 'replacing' | 'editing'>(() =>
    getValues('privateNote') === '' ? 'editing' : 'restored',
  );

  function clearNote(nextMode: 'replacing' | 'editing') {
    setValue('privateNote', '');
    setMode(nextMode);
  }

  const labelProps = {
    label: t('note.label'),
    labelSuffix: t('note.optional'),
    labelIcon: 'lock-closed',
    labelColor: 'energy',
  } as const;

  return (
    <Card gap="sm" style={{ backgroundColor: colors.energyTint }}>
      {mode === 'restored' ? (
        <>
          <FieldLabel {...labelProps} />
          <AppText variant="small">{t('note.saved')}</AppText>
          <Row gap="sm" style={{ flexWrap: 'wrap' }}>
            <Button
              label={t('note.replace')}
              variant="tonal"
              isCompact
              onPress={() => clearNote('replacing')}
            />
            <Button
              label={t('note.remove')}
              variant="dangerText"
              isCompact
              onPress={() => clearNote('editing')}
            />
          </Row>
        </>
      ) : (
        <FormField
          {...labelProps}
          name="privateNote"
          limits={TEXT_LIMITS.privateNote}
          minHeight={74}
          placeholder={t('note.placeholder')}
          hint={hint}
          autoFocus={mode === 'replacing'}
          autoComplete="off"
        />
      )}
    </Card>
  );
}
