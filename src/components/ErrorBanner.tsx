import { useTranslation } from 'react-i18next';

import { getErrorMessage, isRetryableError } from '@/api/errors';

import { Banner } from './Banner';

interface ErrorBannerProps {
  /** Nothing is rendered while `error` is undefined. */
  error: unknown;
  /** Offered only for errors that a repeated request can clear. */
  onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps) {
  const { t } = useTranslation();
  if (error === undefined) return null;
  const canRetry = onRetry !== undefined && isRetryableError(error);
  return (
    <Banner
      icon="alert-circle-outline"
      tone="error"
      message={getErrorMessage(error)}
      action={canRetry ? { label: t('retry'), onPress: onRetry } : undefined}
    />
  );
}
