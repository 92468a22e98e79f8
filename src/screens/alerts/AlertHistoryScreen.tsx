import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View, type ListRenderItem} from 'react-native';

import {useGetPushesInfiniteQuery} from '../../../features/alerts/pushesApi';
import {describeError} from '../../api/errors';
import type {PushSummary} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {CardListSkeleton} from '../../components/CardListSkeleton';
import {DaySeparator} from '../../components/DaySeparator';
import {EmptyState} from '../../components/EmptyState';
import {FailureState} from '../../components/FailureState';
import {StackHeader} from '../../components/Header';
import {PagedList} from '../../components/PagedList';
import {BottomInset, Screen} from '../../components/Screen';
import {useNow} from '../../hooks/useNow';
import {getDaySeparatorLabel} from '../../utils/dates';
import {AlertCard} from './AlertCard';

interface HistoryEmptyStateProps {
  isLoaded: boolean;
  error: unknown;
  onRetry(): void;
}

function HistoryEmptyState({isLoaded, error, onRetry}: HistoryEmptyStateProps) {
  const navigation = useNavigation();
  if (isLoaded) {
    return (
      <EmptyState
        icon="bell-outline"
        title="No alerts yet"
        message="Every alert and digest we send is kept here, in case you miss one."
        action={{
          label: 'Choose how alerts arrive',
          onPress: () =>
            navigation.navigate('Tabs', {screen: 'Settings'}, {pop: true}),
        }}
      />
    );
  }
  return error ? (
    <FailureState
      title="We couldn't load your alerts"
      error={error}
      onRetry={onRetry}
    />
  ) : (
    <CardListSkeleton label="Loading your alerts" />
  );
}

export function AlertHistoryScreen() {
  const now = useNow();
  const query = useGetPushesInfiniteQuery();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const pushes = query.data?.pages.flatMap(page => page.pushes) ?? [];
  const hasRefreshFailed =
    query.data && query.isError && !query.isFetchNextPageError;

  const refreshPushes = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };

  const loadNextPage = () => {
    if (query.hasNextPage) {
      query.fetchNextPage();
    }
  };

  const renderRow: ListRenderItem<PushSummary> = ({item, index}) => {
    const previousTime = pushes[index - 1]?.sentAt;
    const dayLabel = getDaySeparatorLabel(item.sentAt, previousTime, now);
    return (
      <View className="px-5 pb-2.5">
        {dayLabel && <DaySeparator label={dayLabel} />}
        <AlertCard push={item} />
      </View>
    );
  };

  return (
    <Screen>
      <StackHeader title="Alert history" />
      {hasRefreshFailed && (
        <Banner
          icon="alert-circle-outline"
          message={describeError(query.error)}
          action={{label: 'Retry', onPress: refreshPushes}}
          className="mx-5 mb-2"
        />
      )}
      <PagedList
        testID="alert-history"
        data={pushes}
        renderItem={renderRow}
        isRefreshing={isRefreshing}
        onRefresh={refreshPushes}
        isLoadingMore={query.isFetchingNextPage}
        hasLoadMoreFailed={query.isFetchNextPageError}
        onLoadMore={loadNextPage}
        footer={<BottomInset />}
        ListEmptyComponent={
          <View className="grow px-5">
            <HistoryEmptyState
              isLoaded={query.data !== undefined}
              error={!query.isFetching && query.error}
              onRetry={query.refetch}
            />
          </View>
        }
      />
    </Screen>
  );
}
