import type {Coordinates} from '../components/map/types';

const EARTH_RADIUS_M = 6_371_008.8;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** Returns the haversine distance in metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Formats a distance to the nearest 10 m: "240 m", "1.2 km", "35 km". */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) {
    return `${roundedM} m`;
  }
  const stepM = roundedM < 10_000 ? 100 : 1000;
  return `${(Math.round(roundedM / stepM) * stepM) / 1000} km`;
}

/** Formats a radius without rounding: "500 m", "1.25 km". */
export function formatRadius(radiusM: number): string {
  return radiusM < 1000 ? `${radiusM} m` : `${radiusM / 1000} km`;
}
