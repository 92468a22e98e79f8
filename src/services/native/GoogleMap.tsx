import {useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera,
  type LatLng,
  type MapMarkerProps,
} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';

import {MapFrame, type MapContentProps} from '../../components/map/MapFrame';
import {
  CenterMarker,
  CIRCLE_FILL_OPACITY,
  CIRCLE_STROKE_WIDTH,
  PinMarker,
  PlaceMarker,
} from '../../components/map/markers';
import type {Coordinates, MapProps} from '../../components/map/types';
import {
  getViewport,
  NO_INSETS,
  normalizeCoordinates,
  WORLD_CENTER,
} from '../../components/map/viewport';
import {applyOpacity, useColors, useIsDarkScheme} from '../../theme/colors';
import {createMapStyle} from './googleMapStyle';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
/** The tip of the pin icon, which has a margin of one twelfth. */
const PIN_ANCHOR = {x: 0.5, y: 11 / 12};
const CAMERA_DURATION_MS = 300;

function toLatLng({lat, lon}: Coordinates): LatLng {
  return {latitude: lat, longitude: lon};
}

/**
 * The SDK draws a marker's children into a bitmap on every frame while
 * `tracksViewChanges` is on, so it is on only until they have been laid out.
 */
function BitmapMarker({children, ...props}: MapMarkerProps) {
  const colorScheme = useIsDarkScheme() ? 'dark' : 'light';
  const [drawnColorScheme, setDrawnColorScheme] = useState<string>();
  return (
    <Marker
      anchor={CENTER_ANCHOR}
      tracksViewChanges={drawnColorScheme !== colorScheme}
      {...props}>
      <View
        key={colorScheme}
        collapsable={false}
        onLayout={() => setDrawnColorScheme(colorScheme)}>
        {children}
      </View>
    </Marker>
  );
}

function GoogleMapContent({size, ...props}: MapContentProps) {
  const {circle, markers = [], insets = NO_INSETS, onCenterChange} = props;
  const isEditable = onCenterChange !== undefined;
  const isCompact = markers.length > 1;
  const colors = useColors();
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  // A camera, unlike a region's bounds, stays valid across the antimeridian.
  const {center, zoom} = getViewport(props, size);
  const {lat, lon} = center;
  const camera = useMemo<Camera>(
    () => ({center: toLatLng({lat, lon}), zoom, heading: 0, pitch: 0}),
    [lat, lon, zoom],
  );
  const [initialCamera] = useState(camera);

  useEffect(() => {
    if (!isReady) {
      return;
    }
    if (isMotionReduced) {
      mapRef.current?.setCamera(camera);
    } else {
      mapRef.current?.animateCamera(camera, {duration: CAMERA_DURATION_MS});
    }
  }, [camera, isMotionReduced, isReady]);

  const movePin = ({nativeEvent}: {nativeEvent: {coordinate: LatLng}}) => {
    const {latitude, longitude} = nativeEvent.coordinate;
    onCenterChange?.(normalizeCoordinates({lat: latitude, lon: longitude}));
  };

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      mapPadding={{...insets, left: 0, right: 0}}
      paddingAdjustmentBehavior="never"
      // `mapStyle` draws both schemes; the SDK's own dark scheme must not apply.
      userInterfaceStyle="light"
      customMapStyle={mapStyle}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={isEditable}
      zoomEnabled={isEditable}
      onMapReady={() => setIsReady(true)}
      onPress={event => {
        if (event.nativeEvent.action !== 'marker-press') {
          movePin(event);
        }
      }}>
      {circle && (
        <Circle
          center={toLatLng(circle)}
          radius={circle.radiusM}
          strokeWidth={CIRCLE_STROKE_WIDTH}
          strokeColor={colors.accentForeground}
          fillColor={applyOpacity(colors.accentForeground, CIRCLE_FILL_OPACITY)}
        />
      )}
      {circle &&
        props.showsDistanceLines &&
        markers.map(marker => (
          <Polyline
            key={marker.id}
            coordinates={[toLatLng(circle), toLatLng(marker)]}
            strokeColor={colors.foregroundSecondary}
            lineDashPattern={[6, 8]}
          />
        ))}
      {circle && !isEditable && (
        <BitmapMarker coordinate={toLatLng(circle)}>
          <CenterMarker />
        </BitmapMarker>
      )}
      {markers.map(marker => (
        <BitmapMarker
          key={`${marker.id}:${isCompact}`}
          coordinate={toLatLng(marker)}
          zIndex={1}>
          <PlaceMarker category={marker.category} isCompact={isCompact} />
        </BitmapMarker>
      ))}
      {isEditable && (
        <BitmapMarker
          draggable
          accessibilityLabel="Pin"
          coordinate={toLatLng(circle ?? WORLD_CENTER)}
          anchor={PIN_ANCHOR}
          onDragEnd={movePin}>
          <PinMarker />
        </BitmapMarker>
      )}
    </MapView>
  );
}

/** Google Maps. The SDK drags a marker after a long press, so a tap moves the pin too. */
export function GoogleMap(props: MapProps) {
  return <MapFrame {...props} Content={GoogleMapContent} />;
}
