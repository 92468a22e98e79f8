import type {PlaceEntry} from '../../../../features/openings/entries';
import type {NearbyPlace, PlaceView} from '../../../api/generated';
import type {RootStackParamList} from '../../../navigation/types';
import {CATEGORY_DETAILS} from '../../../theme/categories';
import {formatRelativeTime} from '../../../utils/dates';
import {describeUpcomingOpening, getPlaceName} from '../../../utils/places';

/** One row of the overview. `distanceM` is measured from the area's center. */
export interface PlaceItem {
  key: string;
  place: PlaceView;
  name: string;
  detail: string;
  distanceM: number;
  detailParams: RootStackParamList['PlaceDetail'];
}

function describePlace(place: PlaceView, fact: string | null): string {
  const {label} = CATEGORY_DETAILS[place.category];
  return fact ? `${label} · ${fact}` : label;
}

/** `entry` must be an opening of the area `areaId`. */
export function buildOpeningItem(
  {eventId, place, state, debutAt, areas}: PlaceEntry,
  areaId: string,
  now: number,
): PlaceItem {
  const timing =
    state === 'preopening'
      ? describeUpcomingOpening(place, now)
      : formatRelativeTime(debutAt, now);
  return {
    key: String(eventId),
    place,
    name: getPlaceName(place),
    detail: describePlace(place, timing),
    distanceM: areas.find(area => area.areaId === areaId)!.distanceM,
    detailParams: {eventId: eventId!},
  };
}

export function buildComingSoonItem(
  {place, distanceM}: NearbyPlace,
  areaId: string,
  now: number,
): PlaceItem {
  return {
    key: place.id,
    place,
    name: getPlaceName(place),
    detail: describePlace(place, describeUpcomingOpening(place, now)),
    distanceM,
    detailParams: {place, areaId, isComingSoon: true},
  };
}

export function buildExistingItem(
  {place, distanceM}: NearbyPlace,
  areaId: string,
): PlaceItem {
  return {
    key: place.id,
    place,
    name: getPlaceName(place, {isNew: false}),
    detail: describePlace(place, place.addressText),
    distanceM,
    detailParams: {place, areaId},
  };
}
