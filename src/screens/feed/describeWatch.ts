import {min} from 'date-fns';

import type {Area} from '../../../features/areas/areas';
import {formatRelativeTime} from '../../utils/dates';
import {formatCount} from '../../utils/text';

/** Says how many places are watched in `areas`, and when the stalest area was checked. */
export function describeWatch(areas: Area[], now: number): string {
  const checkTimes = areas.flatMap(
    area => area.watchStatus.lastCheckedAt ?? [],
  );
  const scope =
    areas.length === 1 ? areas[0].name : `your ${areas.length} areas`;
  if (!areas.some(area => area.isOnServer)) {
    return `We'll start on ${scope} as soon as your changes sync.`;
  }
  if (checkTimes.length === 0) {
    return `We're taking a first look around ${scope}.`;
  }
  const placeCount = areas.reduce(
    (total, area) => total + (area.watchStatus.placeCount ?? 0),
    0,
  );
  const lastChecked = formatRelativeTime(min(checkTimes), now);
  return `Keeping an eye on ${formatCount(
    placeCount,
    'place',
  )} in ${scope}.\nLast checked ${lastChecked}.`;
}
