import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { ZodType } from 'zod';

import { AppText } from '@/components/AppText';
import { Banner, type BannerProps } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconLabel } from '@/components/IconLabel';
import { Column } from '@/components/Stack';
import { EnergyCost } from '@/features/energy/EnergyCost';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

type FieldName = 'name' | 'partnerName' | 'title' | 'statement' | 'privateNote';

interface SubmitFooterProps {
  schema: ZodType;
  label: string;
  hasEnergyCost: boolean;
  blocker: BannerProps | undefined;
  error: unknown;
  isPending: boolean;
  onSubmit: () => void;
}

/** The submit button under one line of status: the blocker, the error or the first invalid field. */
export function SubmitFooter({
  schema,
  label,
  hasEnergyCost,
  blocker,
  error,
  isPending,
  onSubmit,
}: SubmitFooterProps) {
  const { t } = useTranslation('writing');
  // `compute` limits re-renders to the keystrokes that change its result.
  const invalidField = useWatch({
    compute: (values) =>
      (schema.safeParse(values).error?.issues[0]?.path[0] ?? null) as FieldName | null,
  });
  // On a small screen, the status and the keyboard would cover the field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isStatusHidden = useIsCompactLayout() && isKeyboardVisible;
  const isBlocked = blocker !== undefined && !isPending;

  function renderStatus() {
    if (isBlocked) return <Banner {...blocker} />;
    if (invalidField !== null) {
      return (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t(`requirements.${invalidField}`)}
        </AppText>
      );
    }
    if (error !== undefined) return <ErrorBanner error={error} onRetry={onSubmit} />;
    return (
      <Column align="center">
        <IconLabel
          icon="checkmark"
          label={t('draftSaved')}
          color="textSecondary"
          variant="caption"
        />
      </Column>
    );
  }

  return (
    <>
      {!isStatusHidden && renderStatus()}
      <Button
        label={label}
        accessory={hasEnergyCost && <EnergyCost />}
        accessibilityHint={hasEnergyCost ? t('energyCostHint') : undefined}
        isDisabled={isBlocked || invalidField !== null}
        isPending={isPending}
        onPress={onSubmit}
      />
    </>
  );
}
