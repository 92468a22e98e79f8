import {weakMapMemoize} from '@reduxjs/toolkit';

import type {AlertPreferences} from '../../src/api/generated';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

export interface QuietWindow {
  /** The same throughout one window, and different for the next. */
  id: string;
  /** `HH:mm` in the sync set's time zone. */
  end: string;
  /** By the wall clock, so an hour off before a daylight-saving change. */
  remainingMs: number;
}

/** Returns null if `timeZone` is unknown: Hermes has only the zone names of the phone's system. */
const getFormatter = weakMapMemoize((timeZone: string) => {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
  } catch {
    return null;
  }
});

/**
 * Returns the wall-clock time of `now` as minutes since 1970-01-01 00:00, in `timeZone` or,
 * if that is unknown, in the phone's zone.
 */
function getWallClockMinutes(now: number, timeZone: string): number {
  const formatter = getFormatter(timeZone);
  if (!formatter) {
    return Math.floor(now / MINUTE_MS) - new Date(now).getTimezoneOffset();
  }
  const {year, month, day, hour, minute} = Object.fromEntries(
    formatter.formatToParts(now).map(part => [part.type, Number(part.value)]),
  );
  return Date.UTC(year, month - 1, day, hour, minute) / MINUTE_MS;
}

/** Returns the minutes from `start` until the clock next reads `localTime`, from 1 to 1440. */
function getMinutesUntil(localTime: string, start: number): number {
  const [hour, minute] = localTime.split(':').map(Number);
  return DAY_MINUTES - ((start - hour * 60 - minute) % DAY_MINUTES);
}

/** Returns the window `[quietStart, quietEnd)` that contains `now`, if there is one. */
export function getQuietWindow(
  {quietEnabled, quietStart, quietEnd}: AlertPreferences,
  timeZone: string,
  now: number,
): QuietWindow | null {
  if (!quietEnabled) {
    return null;
  }
  const wallClock = getWallClockMinutes(now, timeZone);
  const remainingMinutes = getMinutesUntil(quietEnd, wallClock);
  const endsBeforeNextStart =
    remainingMinutes < getMinutesUntil(quietStart, wallClock);
  return endsBeforeNextStart
    ? {
        id: String(wallClock + remainingMinutes),
        end: quietEnd,
        remainingMs: remainingMinutes * MINUTE_MS - (now % MINUTE_MS),
      }
    : null;
}
