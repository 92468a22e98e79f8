import {useNavigation} from '@react-navigation/native';
import {FlatList, View} from 'react-native';

import {useGetPushQuery} from '../../../features/alerts/pushesApi';
import {selectEntries} from '../../../features/openings/entries';
import {useAppSelector} from '../../../redux/hooks';
import {getFailure} from '../../api/errors';
import type {PushDetail} from '../../api/generated';
import {CardListSkeleton} from '../../components/CardListSkeleton';
import {EmptyState} from '../../components/EmptyState';
import {FailureState} from '../../components/FailureState';
import {StackHeader} from '../../components/Header';
import {BottomInset, Screen, ScreenScrollView} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import type {RootScreenProps} from '../../navigation/types';
import {useServices} from '../../services/ServicesContext';
import {formatDay, formatTime} from '../../utils/dates';
import {formatCount} from '../../utils/text';
import {FeedRow} from '../feed/FeedRow';

function AlertPlaces({push}: {push: PushDetail}) {
  const now = useNow();
  const {device} = useServices();
  const entries = useAppSelector(state => selectEntries(state, push.items));
  const missingCount = push.placeCount - entries.length;
  const time = formatTime(push.sentAt, device.uses24HourClock());

  return (
    <FlatList
      tabIndex={0}
      data={entries}
      keyExtractor={entry => String(entry.eventId)}
      renderItem={({item}) => <FeedRow entry={item} now={now} />}
      ListHeaderComponent={
        <View className="gap-1 px-5 pb-4 pt-1">
          <Text variant="overline" color="foregroundSecondary">
            {formatDay(push.sentAt, now)} · {time}
          </Text>
          <Text role="heading" variant="title">
            {push.title}
          </Text>
          {push.kind === 'test' && (
            <Text color="foregroundSecondary">{push.body}</Text>
          )}
        </View>
      }
      ListFooterComponent={
        <View className="px-5">
          {missingCount > 0 && (
            <Text
              variant="detail"
              color="foregroundSecondary"
              className="py-2 text-center">
              {formatCount(missingCount, 'place is', 'places are')} no longer in
              your feed.
            </Text>
          )}
          <BottomInset />
        </View>
      }
    />
  );
}

function AlertFailure({error, onRetry}: {error: unknown; onRetry(): void}) {
  const navigation = useNavigation();
  return getFailure(error).code === 'not_found' ? (
    <EmptyState
      icon="bell-off-outline"
      title="This alert is no longer available"
      message="Alerts are kept for 90 days."
      action={{label: 'Go back', onPress: navigation.goBack}}
    />
  ) : (
    <FailureState
      title="We couldn't load this alert"
      error={error}
      onRetry={onRetry}
    />
  );
}

export function AlertDetailScreen({route}: RootScreenProps<'AlertDetail'>) {
  const query = useGetPushQuery(route.params.pushId);
  const push = query.currentData;
  return (
    <Screen>
      <StackHeader title={push?.kind === 'digest' ? 'Digest' : 'Alert'} />
      {push ? (
        <AlertPlaces push={push} />
      ) : (
        <ScreenScrollView>
          {query.isError && !query.isFetching ? (
            <AlertFailure error={query.error} onRetry={query.refetch} />
          ) : (
            <CardListSkeleton label="Loading this alert" />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
