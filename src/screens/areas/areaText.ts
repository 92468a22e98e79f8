import type {Area} from '../../../features/areas/areas';
import type {ColorName} from '../../theme/colors';
import {formatRelativeTime} from '../../utils/dates';
import {formatRadius} from '../../utils/distance';
import {formatCount} from '../../utils/text';

const WALKING_METERS_PER_MINUTE = 80;

export interface AreaStatus {
  text: string;
  color: ColorName;
}

/** Returns "800 m · 4 categories". */
export function describeAreaScope({radiusM, categories}: Area): string {
  const count = formatCount(categories.length, 'category', 'categories');
  return `${formatRadius(radiusM)} · ${count}`;
}

export function describeWalkingTime(distanceM: number): string {
  const minutes = Math.round(distanceM / WALKING_METERS_PER_MINUTE);
  return `about ${minutes} min on foot`;
}

/** Returns the most important fact about whether `area` is being watched. */
export function describeAreaStatus(area: Area, now: number): AreaStatus {
  const {placeCount, lastCheckedAt, isDelayed} = area.watchStatus;
  const checkTime = lastCheckedAt && formatRelativeTime(lastCheckedAt, now);
  const color = 'foregroundSecondary';

  if (area.write.state === 'rejected') {
    const text = area.isOnServer ? 'Your change was not saved' : 'Not saved';
    return {text, color: 'danger'};
  }
  if (area.write.state === 'unsynced') {
    const text = area.isOnServer
      ? 'Your edit is not synced yet'
      : 'Not synced or watched yet';
    return {text, color};
  }
  if (area.paused) {
    return {text: 'Not watched on your plan', color};
  }
  if (isDelayed) {
    const text = checkTime
      ? `Checks delayed · last ${checkTime}`
      : 'First check delayed';
    return {text, color: 'warning'};
  }
  if (!checkTime || placeCount === null) {
    return {text: 'First check pending', color};
  }
  const text = `${formatCount(placeCount, 'place')} · checked ${checkTime}`;
  return {text, color};
}
