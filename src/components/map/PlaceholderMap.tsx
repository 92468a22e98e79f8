import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {useColors} from '../../theme/colors';
import {DraggablePin} from './DraggablePin';
import {MapFrame, type MapContentProps} from './MapFrame';
import {PlaceMarker} from './markers';
import {Centered, CircleShape, Grid} from './PlaceholderLayers';
import type {MapProps} from './types';
import {
  convertMetersToPoints,
  getViewport,
  NO_INSETS,
  projectCoordinates,
} from './viewport';

function PlaceholderContent({size, ...props}: MapContentProps) {
  const {circle, markers = [], insets = NO_INSETS, onCenterChange} = props;
  const colors = useColors();
  const viewport = getViewport(props, size);
  const frameHeight = size.height - insets.top - insets.bottom;
  const projectedMarkers = markers.map(marker => ({
    ...marker,
    offset: projectCoordinates(viewport, marker),
  }));
  const circleShape = circle && (
    <CircleShape radius={convertMetersToPoints(viewport, circle.radiusM)} />
  );

  return (
    <View className="absolute inset-x-0" style={insets}>
      {onCenterChange ? (
        <DraggablePin
          viewport={viewport}
          mapSize={size}
          frameHeight={frameHeight}
          onDrop={onCenterChange}>
          {circleShape}
        </DraggablePin>
      ) : (
        <>
          <Grid {...size} />
          {circleShape}
        </>
      )}
      {circle && props.showsDistanceLines && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {projectedMarkers.map(({id, offset}) => (
            <Line
              key={id}
              x1={size.width / 2}
              y1={frameHeight / 2}
              x2={size.width / 2 + offset.x}
              y2={frameHeight / 2 + offset.y}
              stroke={colors.foreground}
              strokeOpacity={0.6}
              strokeDasharray={[3, 4]}
            />
          ))}
        </Svg>
      )}
      {projectedMarkers.map(({id, category, offset}) => (
        <Centered key={id} offset={offset}>
          <PlaceMarker category={category} isCompact={markers.length > 1} />
        </Centered>
      ))}
    </View>
  );
}

/** A grid with the content to scale, for when map tiles are unavailable. */
export function PlaceholderMap(props: MapProps) {
  return <MapFrame {...props} Content={PlaceholderContent} />;
}
