import type {Coordinates} from './types';

const DEGREES = String.raw`([-+]?\d{1,3}(?:\.\d+)?)\s*°?`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^${DEGREES}\s*([NS])?[,;\s]+${DEGREES}\s*([EW])?$`,
);

export function formatCoordinates({lat, lon}: Coordinates): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}

/**
 * Parses decimal degrees such as `52.52, 13.40` or `33.87° S, 151.21° E`.
 * Returns null for other text and for values that are not on the globe.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text.trim().toUpperCase());
  if (!match) {
    return null;
  }
  const [, latText, latHemisphere, lonText, lonHemisphere] = match;
  const lat = Number(latText) * (latHemisphere === 'S' ? -1 : 1);
  const lon = Number(lonText) * (lonHemisphere === 'W' ? -1 : 1);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? {lat, lon} : null;
}
