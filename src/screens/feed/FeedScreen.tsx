import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {View, type FlatList, type ListRenderItem} from 'react-native';

import {selectAreas} from '../../../features/areas/areas';
import type {FeedFilter, PlaceEntry} from '../../../features/openings/entries';
import {selectSavedPlaces} from '../../../features/openings/savedPlacesSlice';
import {useFeed} from '../../../features/openings/useFeed';
import {useAppSelector} from '../../../redux/hooks';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {useNow} from '../../hooks/useNow';
import {useScrolledPast} from '../../hooks/useScrolledPast';
import {getDaySeparatorLabel} from '../../utils/dates';
import {ArrivalsButton} from './ArrivalsButton';
import {FeedBanners} from './FeedBanners';
import {FeedEmptyState} from './FeedEmptyState';
import {FeedFilters} from './FeedFilters';
import {FeedHeader} from './FeedHeader';
import {FeedRow} from './FeedRow';
import {useSeenUntil} from './useSeenUntil';

const NO_FILTER: FeedFilter = {};
/** The scroll offset at which the first card has left the screen. */
const FIRST_CARD_OFFSET = 240;

const getEntryKey = ({eventId, place}: PlaceEntry) =>
  String(eventId ?? place.id);

export function FeedScreen() {
  const now = useNow();
  const areas = useAppSelector(selectAreas);
  const hasSavedPlaces = useAppSelector(
    state => selectSavedPlaces(state).length > 0,
  );

  const [chosenFilter, setFilter] = useState(NO_FILTER);
  const isAreaDeleted =
    chosenFilter.areaId && !areas.some(({id}) => id === chosenFilter.areaId);
  const filter = isAreaDeleted ? NO_FILTER : chosenFilter;
  const feed = useFeed(filter);

  const listRef = useRef<FlatList<PlaceEntry>>(null);
  useScrollToTop(listRef);
  const {isScrolled, scrollProps} = useScrolledPast(FIRST_CARD_OFFSET);
  const seenUntil = useSeenUntil(useIsFocused() && !isScrolled);
  const isArrival = (entry: PlaceEntry) =>
    !filter.isSaved && Date.parse(entry.debutAt) > seenUntil;
  const arrivalCount = isScrolled ? feed.entries.filter(isArrival).length : 0;

  // Saved places are in the order they were saved, so they have no day separators.
  const renderRow: ListRenderItem<PlaceEntry> = ({item, index}) => (
    <FeedRow
      entry={item}
      now={now}
      areaId={filter.areaId}
      isHighlighted={isArrival(item)}
      dayLabel={
        filter.isSaved
          ? undefined
          : getDaySeparatorLabel(
              item.debutAt,
              feed.entries[index - 1]?.debutAt,
              now,
            )
      }
    />
  );

  return (
    <Screen>
      <FeedHeader now={now} />
      <View className="flex-1">
        <PagedList
          ref={listRef}
          testID="feed"
          data={feed.entries}
          keyExtractor={getEntryKey}
          renderItem={renderRow}
          isRefreshing={feed.isRefreshing}
          onRefresh={feed.refresh}
          isLoadingMore={feed.isLoadingMore && feed.entries.length > 0}
          hasLoadMoreFailed={feed.hasMore && feed.loadMoreFailure !== null}
          onLoadMore={feed.loadMore}
          // An arrival must not move the cards that the user is reading.
          maintainVisibleContentPosition={
            isScrolled ? {minIndexForVisible: 0} : undefined
          }
          {...scrollProps}
          ListHeaderComponent={
            <>
              <FeedBanners feed={feed} areas={areas} now={now} />
              {(areas.length > 0 || hasSavedPlaces || filter.isSaved) && (
                <FeedFilters
                  areas={areas}
                  filter={filter}
                  onChange={setFilter}
                />
              )}
            </>
          }
          ListEmptyComponent={
            <View className="grow px-5">
              <FeedEmptyState
                feed={feed}
                areas={areas}
                filter={filter}
                now={now}
                onClearFilter={() => setFilter(NO_FILTER)}
              />
            </View>
          }
        />
        {arrivalCount > 0 && (
          <ArrivalsButton
            count={arrivalCount}
            onPress={() => listRef.current?.scrollToOffset({offset: 0})}
          />
        )}
      </View>
    </Screen>
  );
}
