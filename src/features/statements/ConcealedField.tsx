import { type ComponentProps, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countCharacters, describeLengthError, type LengthLimits } from '@/api/text';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldLabel } from '@/components/FieldLabel';
import { FormField } from '@/components/FormField';
import { Column, Row } from '@/components/Stack';

import type { StatementValues } from './schemas';

interface ConcealedFieldProps extends ComponentProps<typeof FormField> {
  name: keyof StatementValues;
  limits: LengthLimits;
}

/** A field that never displays text restored from a draft: the partner may be holding the phone. */
export function ConcealedField(fieldProps: ConcealedFieldProps) {
  const { name, limits } = fieldProps;
  const { t } = useTranslation('writing');
  const { getValues, setValue } = useFormContext<StatementValues>();
  const [restoredLength] = useState(() => countCharacters(getValues(name)));
  const [mode, setMode] = useState<'restored' | 'replacing' | 'editing'>(
    restoredLength > 0 ? 'restored' : 'editing',
  );

  function clearText(nextMode: 'replacing' | 'editing') {
    setValue(name, '');
    setMode(nextMode);
  }

  if (mode !== 'restored') return <FormField {...fieldProps} autoFocus={mode === 'replacing'} />;
  return (
    <Column gap="sm">
      <FieldLabel {...fieldProps} />
      <AppText variant="small">{t(`restored.${name}.saved`)}</AppText>
      {describeLengthError(restoredLength, limits) !== undefined && (
        <AppText variant="smallBold" color="error">
          {t(restoredLength > limits.max ? 'restored.tooLong' : 'restored.tooShort')}
        </AppText>
      )}
      <Row gap="sm" style={{ flexWrap: 'wrap' }}>
        <Button
          label={t(`restored.${name}.replace`)}
          variant="tonal"
          isCompact
          onPress={() => clearText('replacing')}
        />
        {limits.min === 0 && (
          <Button
            label={t('restored.remove')}
            variant="dangerText"
            isCompact
            onPress={() => clearText('editing')}
          />
        )}
      </Row>
    </Column>
  );
}
