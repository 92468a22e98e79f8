import {formatCoordinates, parseCoordinates} from './coordinates';

test('formats coordinates with four decimals', () => {
  expect(formatCoordinates({lat: 52.52681, lon: -13.4})).toBe(
    '52.5268, -13.4000',
  );
});

test.each([
  ['52.5268, 13.3962', {lat: 52.5268, lon: 13.3962}],
  ['  -33.87 151.21 ', {lat: -33.87, lon: 151.21}],
  ['34.6° s, 58.38° w', {lat: -34.6, lon: -58.38}],
  ['0;180', {lat: 0, lon: 180}],
])('parses %j', (text, expected) => {
  expect(parseCoordinates(text)).toEqual(expected);
});

test.each(['Torstraße 12', '10119', '91, 0', '0, 181', '52.5,', ''])(
  'does not parse %j',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
