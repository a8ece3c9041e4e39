import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import { isRetryableError } from '@/api/errors';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { MascotPortrait } from '@/components/MascotPortrait';
import { Column } from '@/components/Stack';
import { isLinkCode, LINK_CODE_LENGTH } from '@/features/couple/linkCode';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { CodeInput } from './CodeInput';

export function CodeEntryCard({ initialCode }: { initialCode: string }) {
  const { t } = useTranslation('couple');
  const [code, setCode] = useState(initialCode);
  const inviterQuery = api.useGetInviterQuery(isLinkCode(code) ? code : skipToken);
  const [createLink] = api.useCreateLinkMutation();
  const link = useAsyncAction(() => createLink({ code }).unwrap());

  const inviterName = inviterQuery.currentData?.displayName;
  const title = inviterName === undefined ? t('entryTitle') : t('invitedBy', { name: inviterName });
  useAnnouncement(inviterName && title);

  const hasForeignCharacters = Array.from(code).length === LINK_CODE_LENGTH && !isLinkCode(code);
  const lookupError = inviterQuery.isError ? inviterQuery.error : undefined;
  const error = hasForeignCharacters ? { code: 'link_code_invalid' } : (lookupError ?? link.error);

  function changeCode(nextCode: string) {
    link.clearError();
    setCode(nextCode);
  }

  // The user confirms a person, so a code whose owner is not shown yet cannot be submitted.
  function confirmLink() {
    if (inviterName !== undefined) link.run();
  }

  return (
    <Card isHero gap="md">
      <Column align="center" gap="sm">
        <MascotPortrait mood="caring" size={132} />
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
      </Column>
      <CodeInput
        code={code}
        isInvalid={error !== undefined && !isRetryableError(error)}
        onChange={changeCode}
        onSubmit={confirmLink}
      />
      {error === undefined ? (
        <AppText variant="small" color="textSecondary" isCentered>
          {t(inviterName === undefined ? 'entryHint' : 'confirmHint')}
        </AppText>
      ) : (
        <ErrorBanner
          error={error}
          onRetry={lookupError ? () => void inviterQuery.refetch() : link.run}
        />
      )}
      <Button
        label={t('confirm')}
        isDisabled={inviterName === undefined && !inviterQuery.isFetching}
        isPending={inviterQuery.isFetching || link.isPending}
        onPress={confirmLink}
      />
    </Card>
  );
}
