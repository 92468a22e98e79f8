import {describeUpcomingOpening, getPlaceName} from './places';

const NOW = '2027-01-10T12:00:00Z';

test.each([
  ['2027-01-23', 'day', 'Opens Sat 23 Jan'],
  ['2027-01-10', 'day', 'Opens today'],
  ['2027-05-01', 'month', 'Opens in May'],
  ['2028-05-01', 'month', 'Opens in May 2028'],
  ['2028-01-01', 'year', 'Opens in 2028'],
  [null, null, 'Opening soon'],
])('%s known to the %s reads %s', (openingDate, precision, expected) => {
  const place = {openingDate, openingDatePrecision: precision};

  expect(describeUpcomingOpening(place, NOW)).toBe(expected);
});

test.each([
  [true, 'New wine bar'],
  [false, 'Unnamed wine bar'],
])('with isNew %s, a place without a name is %s', (isNew, expected) => {
  expect(getPlaceName({name: null, category: 'wine_bar'}, {isNew})).toBe(
    expected,
  );
});
