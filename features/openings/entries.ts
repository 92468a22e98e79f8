import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import type {RootState} from '../../redux/store';
import type {Category, FeedItem} from '../../src/api/generated';
import type {Coordinates} from '../../src/components/map/types';
import {getDistanceM} from '../../src/utils/distance';
import {selectAreas} from '../areas/areas';
import {selectPosition} from '../permissions/permissionsSlice';
import {selectPlaceFlags} from './placeFlags';
import {type SavedPlace, selectSavedPlaces} from './savedPlacesSlice';

/** What a card or the detail screen shows: a feed item or saved place with named areas. */
export interface PlaceEntry extends SavedPlace {
  /** Null without a position; the distance from `areas[0]` is shown instead. */
  userDistanceM: number | null;
}

export interface FeedFilter {
  areaId?: string;
  category?: Category;
  isSaved?: boolean;
}

type AreaNames = Partial<Record<string, string>>;

export const selectAreaNames = createSelector(
  [selectAreas],
  (areas): AreaNames =>
    Object.fromEntries(areas.map(area => [area.id, area.name])),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** Omits deleted areas, except from a saved copy. Memoized, so that cards keep their props. */
export const buildEntry = weakMapMemoize(
  (
    item: FeedItem | SavedPlace,
    areaNames: AreaNames,
    position: Coordinates | null,
  ): PlaceEntry => ({
    ...item,
    areas: item.areas.flatMap(area => {
      const name = areaNames[area.areaId] ?? ('name' in area && area.name);
      return typeof name === 'string' ? {...area, name} : [];
    }),
    userDistanceM: position && getDistanceM(position, item.place),
  }),
);

export const selectEntries = createSelector(
  [
    (_state: RootState, items: readonly (FeedItem | SavedPlace)[]) => items,
    selectAreaNames,
    selectPosition,
  ],
  (items, areaNames, position) =>
    items.map(item => buildEntry(item, areaNames, position)),
);

/** The feed without hidden places and without the openings of deleted areas. */
export const selectFeedEntries = createSelector(
  [
    (state: RootState) => selectEntries(state, state.feed.items),
    selectPlaceFlags,
  ],
  (entries, flags) =>
    entries.filter(
      ({eventId, areas}) => areas.length > 0 && !flags.get(eventId!)?.hidden,
    ),
);

export function selectSavedEntries(state: RootState): PlaceEntry[] {
  return selectEntries(state, selectSavedPlaces(state));
}

export function filterEntries(
  entries: PlaceEntry[],
  {areaId, category}: FeedFilter,
): PlaceEntry[] {
  return entries.filter(
    ({place, areas}) =>
      (!category || place.category === category) &&
      (!areaId || areas.some(area => area.areaId === areaId)),
  );
}
