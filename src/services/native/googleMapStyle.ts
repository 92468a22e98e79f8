import type {MapStyleElement} from 'react-native-maps';

import type {Colors} from '../../theme/colors';

/** A muted base map on which only the app's own markers stand out. */
export function createMapStyle(colors: Colors): MapStyleElement[] {
  return [
    {elementType: 'geometry', stylers: [{color: colors.mapPlaceholder}]},
    {elementType: 'labels.icon', stylers: [{visibility: 'off'}]},
    {
      elementType: 'labels.text.fill',
      stylers: [{color: colors.foregroundSecondary}],
    },
    {elementType: 'labels.text.stroke', stylers: [{color: colors.surface}]},
    {featureType: 'poi.business', stylers: [{visibility: 'off'}]},
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{color: colors.foregroundSecondary}, {weight: 0.5}],
    },
    {
      featureType: 'poi.park',
      elementType: 'geometry',
      stylers: [{color: colors.mapPark}],
    },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{color: colors.mapRoad}],
    },
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{color: colors.mapWater}],
    },
  ];
}
