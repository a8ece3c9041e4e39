import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { api } from '@/api/api';
import { ActionCard } from '@/components/ActionCard';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBanner } from '@/components/ErrorBanner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PawLoader } from '@/components/PawLoader';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { Screen } from '@/components/Screen';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SectionHeading } from '@/components/SectionHeading';
import { Column, Row } from '@/components/Stack';
import { useProfile } from '@/features/account/useProfile';
import { useNow } from '@/hooks/useNow';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { ScreenProps } from '@/navigation/RootStack';
import { spacing } from '@/theme';

import { FaultChart } from './components/FaultChart';
import { HistoryRow } from './components/HistoryRow';
import { TallyCard } from './components/TallyCard';

export function RecordBoardScreen({ navigation }: ScreenProps<'RecordBoard'>) {
  const { t } = useTranslation('board');
  const insets = useSafeAreaInsets();
  const now = useNow();
  const profile = useProfile();
  const boardQuery = api.useGetBoardQuery();
  const historyQuery = api.useListCaseHistoryInfiniteQuery();
  const refreshAll = () => Promise.all([boardQuery.refetch(), historyQuery.refetch()]);
  const refreshControlProps = useRefreshControl(refreshAll);
  const { data: board } = boardQuery;
  const cases = historyQuery.data?.pages.flatMap((page) => page.items);

  if (!board || !cases) {
    const query = {
      error: boardQuery.error ?? historyQuery.error,
      isFetching: boardQuery.isFetching || historyQuery.isFetching,
      refetch: refreshAll,
    };
    return (
      <Screen title={t('title')}>
        <QueryPlaceholder query={query} skeletonHeights={[218, 148, 280]} />
      </Screen>
    );
  }

  function loadNextPage() {
    if (historyQuery.hasNextPage && !historyQuery.isFetching) void historyQuery.fetchNextPage();
  }

  const header = (
    <Column gap="md" style={styles.header}>
      <OfflineBanner />
      {profile?.partner ? (
        <>
          <TallyCard
            board={board}
            viewerName={profile.displayName}
            partnerName={profile.partner.displayName}
          />
          <FaultChart viewerFaults={board.recentViewerFaults} />
        </>
      ) : (
        <ActionCard
          icon="person-add-outline"
          tone="primary"
          title={t('unlinkedTitle')}
          subtitle={t('unlinkedMessage')}
          onPress={() => navigation.navigate('LinkPartner')}
        />
      )}
      <SectionHeading title={t('history')} />
    </Column>
  );

  const footer = (
    <Column gap="md" style={{ paddingTop: spacing.md, paddingBottom: insets.bottom + spacing.lg }}>
      {historyQuery.isFetchingNextPage && (
        <Row justify="center">
          <PawLoader />
        </Row>
      )}
      {historyQuery.isFetchNextPageError && (
        <ErrorBanner error={historyQuery.error} onRetry={loadNextPage} />
      )}
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('tallyNote')}
      </AppText>
    </Column>
  );

  return (
    <ScreenFrame title={t('title')}>
      <FlatList
        data={cases}
        renderItem={({ item, index }) => (
          <HistoryRow
            caseSummary={item}
            now={now}
            isFirst={index === 0}
            isLast={index === cases.length - 1}
            onPress={() => navigation.navigate('Case', { caseId: item.id })}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState title={t('emptyTitle')} message={t('emptyMessage')} />}
        ListFooterComponent={footer}
        onEndReached={loadNextPage}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
