import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';

import {useAppSelector} from '../../redux/hooks';
import type {RootState} from '../../redux/store';
import {type Failure, getFailure} from '../../src/api/errors';
import type {FeedItem, PlaceView} from '../../src/api/generated';
import {zFeedItem} from '../../src/api/generated/zod.gen';
import {getDistanceM} from '../../src/utils/distance';
import {selectArea} from '../areas/areas';
import {selectPosition} from '../permissions/permissionsSlice';
import {api} from '../sync/api';
import {buildEntry, type PlaceEntry, selectAreaNames} from './entries';
import {selectFeed} from './feedSlice';
import {type SavedPlace, selectSavedPlaces} from './savedPlacesSlice';

const {useGetFeedItemQuery} = api.injectEndpoints({
  endpoints: build => ({
    getFeedItem: build.query<FeedItem, number>({
      query: eventId => ({url: `/feed/${eventId}`, schema: zFeedItem}),
      providesTags: ['Places'],
    }),
  }),
});

function selectEntry(state: RootState, item: FeedItem | SavedPlace) {
  return buildEntry(item, selectAreaNames(state), selectPosition(state));
}

export interface OpeningLookup {
  entry: PlaceEntry | undefined;
  /** Set only without an entry. The code is `place_not_found` if the place is gone. */
  failure: Failure | null;
  isLoading: boolean;
  retry(): void;
}

/** Finds an opening in the cached feed, else on the server, else among the saved places. */
export function useOpening(eventId: number): OpeningLookup {
  const hasEventId = (item: FeedItem | SavedPlace) => item.eventId === eventId;
  const cached = useAppSelector(state =>
    selectFeed(state).items.find(hasEventId),
  );
  const saved = useAppSelector(state =>
    selectSavedPlaces(state).find(hasEventId),
  );
  const query = useGetFeedItemQuery(cached ? skipToken : eventId);
  const failure = query.error ? getFailure(query.error) : null;
  // RTK Query keeps the previous data beside the error of a refetch.
  const fetched =
    failure?.code === 'place_not_found' ? undefined : query.currentData;
  const item = cached ?? fetched ?? saved;
  const entry = useAppSelector(state => item && selectEntry(state, item));
  const isLoading = !entry && (query.isFetching || !failure);
  return {
    entry,
    failure: entry || isLoading ? null : failure,
    isLoading,
    retry: query.refetch,
  };
}

/** Builds the entry of a place that has no opening, as listed in an area's overview. */
export function useNearbyPlace(
  place: PlaceView,
  areaId: string | undefined,
  isComingSoon = false,
): PlaceEntry {
  const area = useAppSelector(state => selectArea(state, areaId));
  const item = useMemo(
    (): SavedPlace => ({
      eventId: null,
      state: isComingSoon ? 'preopening' : 'open',
      debutAt: place.firstSeenAt,
      formerName: null,
      place,
      areas: (area ? [area] : []).map(center => ({
        areaId: center.id,
        name: center.name,
        distanceM: Math.floor(getDistanceM(center, place)),
      })),
    }),
    [place, area, isComingSoon],
  );
  return useAppSelector(state => selectEntry(state, item));
}
