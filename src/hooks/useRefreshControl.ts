import type { RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme';

import { useAsyncAction } from './useAsyncAction';

/** Props for a `RefreshControl` that spins only for a pull, never for a background refetch. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): RefreshControlProps {
  const { colors } = useTheme();
  const refresh = useAsyncAction(async () => onRefresh?.());
  return {
    refreshing: refresh.isPending,
    onRefresh: refresh.run,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
