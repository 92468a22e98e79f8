import {formatDay, formatLocalTime, formatRelativeTime} from './dates';

const NOW = '2027-01-10T12:00:00Z';

test.each([
  ['2027-01-10T12:05:00Z', 'just now'],
  ['2027-01-10T11:59:01Z', 'just now'],
  ['2027-01-10T11:01:00Z', '59 min ago'],
  ['2027-01-10T08:30:00Z', '3 h ago'],
  ['2027-01-08T11:00:00Z', '2 d ago'],
])('%s is %s at noon on 10 January', (instant, expected) => {
  expect(formatRelativeTime(instant, NOW)).toBe(expected);
});

test.each([
  ['2027-01-10T00:00:00Z', 'Today'],
  ['2027-01-09T23:59:00Z', 'Yesterday'],
  ['2027-01-02T12:00:00Z', 'Sat 2 Jan'],
  ['2026-12-31T12:00:00Z', 'Thu 31 Dec 2026'],
])('the day of %s is %s on 10 January', (instant, expected) => {
  expect(formatDay(instant, NOW)).toBe(expected);
});

test.each([
  [true, '22:05'],
  [false, '10:05 PM'],
])('with is24Hour %s, 22:05 reads %s', (is24Hour, expected) => {
  expect(formatLocalTime('22:05', is24Hour)).toBe(expected);
});
