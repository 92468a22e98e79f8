import {formatDistance, formatRadius, getDistanceM} from './distance';

test.each([
  [244, '240 m'],
  [996, '1 km'],
  [1240, '1.2 km'],
  [35_400, '35 km'],
])('%d m reads %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test('a radius keeps its 50 m step', () => {
  expect(formatRadius(1250)).toBe('1.25 km');
});

test('distance takes the short way across the antimeridian', () => {
  const distanceM = getDistanceM(
    {lat: 0, lon: 179.999},
    {lat: 0, lon: -179.999},
  );

  expect(distanceM).toBeCloseTo(222.4, 1);
});
