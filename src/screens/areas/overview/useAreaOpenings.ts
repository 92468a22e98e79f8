import {selectFeed} from '../../../../features/openings/feedSlice';
import {useFeed} from '../../../../features/openings/useFeed';
import {useAppSelector} from '../../../../redux/hooks';
import type {NearbyPlace} from '../../../api/generated';
import {buildComingSoonItem, buildOpeningItem} from './placeItems';

/**
 * Returns the area's recent openings, newest first, and what is coming soon,
 * nearest first. `knownComingSoon` adds the places that predate the area.
 */
export function useAreaOpenings(
  areaId: string,
  knownComingSoon: NearbyPlace[],
  now: number,
) {
  const {entries} = useFeed({areaId});
  const allFeedItems = useAppSelector(state => selectFeed(state).items);
  const buildItems = (state: 'open' | 'preopening') =>
    entries
      .filter(entry => entry.state === state)
      .map(entry => buildOpeningItem(entry, areaId, now));

  // The feed has the last word on its own places, the hidden ones included.
  const hasOpening = ({place}: NearbyPlace) =>
    allFeedItems.some(
      item =>
        item.place.id === place.id &&
        item.areas.some(area => area.areaId === areaId),
    );

  return {
    recent: buildItems('open'),
    comingSoon: [
      ...buildItems('preopening'),
      ...knownComingSoon
        .filter(row => !hasOpening(row))
        .map(row => buildComingSoonItem(row, areaId, now)),
    ].sort((first, second) => first.distanceM - second.distanceM),
  };
}
