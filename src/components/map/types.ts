import type {ComponentType} from 'react';

import type {Category} from '../../api/generated';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface MapCircle extends Coordinates {
  radiusM: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  category: Category;
}

/** The height in points that overlays cover at each edge of the map. */
export interface MapInsets {
  top: number;
  bottom: number;
}

/**
 * A map fills its parent. It frames `circle`, or else the first marker, or
 * else the world.
 */
export interface MapProps {
  /** The screen reader's description of the map. */
  label: string;
  circle: MapCircle | null;
  markers?: readonly MapMarker[];
  /** Joins each marker to the center of `circle` with a dashed line. */
  showsDistanceLines?: boolean;
  insets?: MapInsets;
  /**
   * Makes the map editable: it shows a draggable pin and reports where the pin
   * was dropped. Without it the map is static and ignores touches.
   */
  onCenterChange?: (center: Coordinates) => void;
}

export type MapComponent = ComponentType<MapProps>;
