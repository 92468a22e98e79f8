import {format, isSameDay, isSameYear, parseISO} from 'date-fns';

import type {PlaceView} from '../api/generated';
import {CATEGORY_DETAILS} from '../theme/categories';
import {formatWeekdayDate, type Instant} from './dates';

/**
 * Returns the place's name. Without one, an opening is "New cafe" and a place that was
 * already there is "Unnamed cafe".
 */
export function getPlaceName(
  {name, category}: Pick<PlaceView, 'name' | 'category'>,
  {isNew} = {isNew: true},
): string {
  const noun =
    category === 'fitness'
      ? 'gym'
      : CATEGORY_DETAILS[category].label.toLowerCase();
  return name ?? `${isNew ? 'New' : 'Unnamed'} ${noun}`;
}

/** Returns "Sat 23 Jan", "May" or "2028", as precisely as the date is known. */
export function formatOpeningDate(
  {openingDate, openingDatePrecision}: PlaceView,
  now: Instant,
): string | null {
  if (!openingDate) {
    return null;
  }
  // `parseISO` reads a date without a time as local midnight; `new Date` would use UTC.
  const date = parseISO(openingDate);
  switch (openingDatePrecision) {
    case 'year':
      return format(date, 'yyyy');
    case 'month':
      return format(date, isSameYear(date, now) ? 'MMMM' : 'MMMM yyyy');
    default:
      return isSameDay(date, now) ? 'today' : formatWeekdayDate(date, now);
  }
}

/** Describes a pre-opening place: "Opens Sat 23 Jan", "Opens in May" or "Opening soon". */
export function describeUpcomingOpening(
  place: PlaceView,
  now: Instant,
): string {
  const date = formatOpeningDate(place, now);
  if (!date) {
    return 'Opening soon';
  }
  return place.openingDatePrecision === 'day'
    ? `Opens ${date}`
    : `Opens in ${date}`;
}
