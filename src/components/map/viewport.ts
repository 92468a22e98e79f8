import {zAreaFields} from '../../api/generated/zod.gen';
import {toRadians} from '../../utils/distance';
import type {Coordinates, MapCircle, MapInsets, MapProps} from './types';

const EQUATOR_LENGTH_M = 40_030_174;
const TILE_SIZE = 256;
const MAX_LATITUDE = zAreaFields.shape.lat.maxValue!;
const FRAME_MARGIN = 16;
const MIN_FRAME_RADIUS = 24;
const MARKER_FRAME_RADIUS_M = 300;
/** An editable map zooms in steps, so that the circle grows with its radius. */
const EDITABLE_FRAME_RADII_M = [250, 500, 1000, 2000, 3000];

export const WORLD_CENTER: Coordinates = {lat: 20, lon: 0};
export const NO_INSETS: MapInsets = {top: 0, bottom: 0};

export interface Size {
  width: number;
  height: number;
}

/** A distance in points from the center of a viewport. `y` grows southward. */
export interface Offset {
  x: number;
  y: number;
}

/** A Web Mercator camera. The world is 256 × 2^`zoom` points wide. */
export interface Viewport {
  center: Coordinates;
  zoom: number;
}

const toMercatorY = (lat: number) => Math.asinh(Math.tan(toRadians(lat)));
const getWorldWidth = (zoom: number) => TILE_SIZE * 2 ** zoom;
const getParallelLengthM = (lat: number) =>
  EQUATOR_LENGTH_M * Math.cos(toRadians(lat));
const wrapLongitude = (lon: number) => lon - 360 * Math.round(lon / 360);

/** Clamps `lat` to ±85° and wraps `lon` to ±180°, the range of an area center. */
export function normalizeCoordinates({lat, lon}: Coordinates): Coordinates {
  return {
    lat: Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)),
    lon: wrapLongitude(lon),
  };
}

function getFrame({circle, markers, onCenterChange}: MapProps) {
  if (circle && onCenterChange) {
    const radiusM = EDITABLE_FRAME_RADII_M.find(step => step >= circle.radiusM);
    return {...circle, radiusM: radiusM ?? circle.radiusM};
  }
  const marker = markers?.[0];
  return circle ?? (marker && {...marker, radiusM: MARKER_FRAME_RADIUS_M});
}

/** Returns the camera that frames a map's content between its insets. */
export function getViewport(props: MapProps, size: Size): Viewport {
  const frame: MapCircle | undefined = getFrame(props);
  if (!frame) {
    return {center: WORLD_CENTER, zoom: Math.log2(size.width / TILE_SIZE)};
  }
  const {top, bottom} = props.insets ?? NO_INSETS;
  const frameRadius = Math.max(
    Math.min(size.width, size.height - top - bottom) / 2 - FRAME_MARGIN,
    MIN_FRAME_RADIUS,
  );
  const worldWidth =
    (getParallelLengthM(frame.lat) * frameRadius) / frame.radiusM;
  return {
    center: {lat: frame.lat, lon: frame.lon},
    zoom: Math.log2(worldWidth / TILE_SIZE),
  };
}

export function convertMetersToPoints(viewport: Viewport, meters: number) {
  return (
    (meters * getWorldWidth(viewport.zoom)) /
    getParallelLengthM(viewport.center.lat)
  );
}

/** Takes the shorter way around the globe, across the antimeridian if needed. */
export function projectCoordinates(
  {center, zoom}: Viewport,
  {lat, lon}: Coordinates,
): Offset {
  const pointsPerRadian = getWorldWidth(zoom) / (2 * Math.PI);
  return {
    x: toRadians(wrapLongitude(lon - center.lon)) * pointsPerRadian,
    y: (toMercatorY(center.lat) - toMercatorY(lat)) * pointsPerRadian,
  };
}

export function unprojectOffset(
  {center, zoom}: Viewport,
  {x, y}: Offset,
): Coordinates {
  const radiansPerPoint = (2 * Math.PI) / getWorldWidth(zoom);
  const mercatorY = toMercatorY(center.lat) - y * radiansPerPoint;
  return normalizeCoordinates({
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lon: center.lon + (x * radiansPerPoint * 180) / Math.PI,
  });
}
