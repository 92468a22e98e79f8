import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  isSameDay,
  isSameYear,
  parse,
} from 'date-fns';

/** An ISO 8601 timestamp, epoch milliseconds or a `Date`. Shown in the phone's time zone. */
export type Instant = string | number | Date;

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Returns "just now", "5 min ago", "3 h ago" or "2 d ago". */
export function formatRelativeTime(instant: Instant, now: Instant): string {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) {
    return 'just now';
  }
  if (minutes < MINUTES_PER_HOUR) {
    return `${minutes} min ago`;
  }
  if (minutes < MINUTES_PER_DAY) {
    return `${Math.floor(minutes / MINUTES_PER_HOUR)} h ago`;
  }
  return `${Math.floor(minutes / MINUTES_PER_DAY)} d ago`;
}

/** Returns "10 Feb", with the year unless it is the current one. */
export function formatDate(instant: Instant, now: Instant): string {
  return format(instant, isSameYear(instant, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "Sat 23 Jan", with the year unless it is the current one. */
export function formatWeekdayDate(instant: Instant, now: Instant): string {
  return `${format(instant, 'EEE')} ${formatDate(instant, now)}`;
}

/** Returns "Today", "Yesterday" or "Sat 23 Jan". */
export function formatDay(instant: Instant, now: Instant): string {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo <= 0) {
    return 'Today';
  }
  return daysAgo === 1 ? 'Yesterday' : formatWeekdayDate(instant, now);
}

/** Returns "14:05" or "2:05 PM". */
export function formatTime(instant: Instant, is24Hour: boolean): string {
  return format(instant, is24Hour ? 'HH:mm' : 'h:mm a');
}

/** Formats an `HH:mm` wall-clock time like `formatTime`. */
export function formatLocalTime(localTime: string, is24Hour: boolean): string {
  // The epoch has no daylight-saving change that could skip `localTime`.
  return formatTime(parse(localTime, 'HH:mm', 0), is24Hour);
}

/** Returns the separator to show above a list item, if its day differs from the item before. */
export function getDaySeparatorLabel(
  instant: Instant,
  previousInstant: Instant | undefined,
  now: Instant,
): string | undefined {
  const label = formatDay(instant, now);
  return previousInstant && formatDay(previousInstant, now) === label
    ? undefined
    : label;
}

/** Returns "14:05" for today, and "Sat 23 Jan, 14:05" for any other day. */
export function formatDateTime(
  instant: Instant,
  now: Instant,
  is24Hour: boolean,
): string {
  const time = formatTime(instant, is24Hour);
  return isSameDay(instant, now)
    ? time
    : `${formatWeekdayDate(instant, now)}, ${time}`;
}
