import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {Text} from '../Text';
import {formatCoordinates} from './coordinates';
import {PIN_SIZE, PinMarker} from './markers';
import {Grid, GRID_SPACING} from './PlaceholderLayers';
import type {Coordinates} from './types';
import {
  unprojectOffset,
  type Offset,
  type Size,
  type Viewport,
} from './viewport';

const NO_OFFSET: Offset = {x: 0, y: 0};
const MOVE_STEP = 20;
const MOVE_ACTIONS = [
  {name: 'north', label: 'Move north', offset: {x: 0, y: -MOVE_STEP}},
  {name: 'south', label: 'Move south', offset: {x: 0, y: MOVE_STEP}},
  {name: 'east', label: 'Move east', offset: {x: MOVE_STEP, y: 0}},
  {name: 'west', label: 'Move west', offset: {x: -MOVE_STEP, y: 0}},
];

function snapToGrid(distance: number) {
  'worklet';
  return Math.round(distance / GRID_SPACING) * GRID_SPACING;
}

interface Props {
  viewport: Viewport;
  /** The size of the map, and of the part of it in which the pin can move. */
  mapSize: Size;
  frameHeight: number;
  onDrop(center: Coordinates): void;
  /** Moves with the pin. */
  children: ReactNode;
}

/** The placeholder's editable layer: its grid, pin and coordinates. */
export function DraggablePin({
  viewport,
  mapSize,
  frameHeight,
  onDrop,
  children,
}: Props) {
  const pinX = useSharedValue(0);
  const pinY = useSharedValue(0);
  const gridX = useSharedValue(0);
  const gridY = useSharedValue(0);
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const maxX = mapSize.width / 2;
  const maxY = frameHeight / 2;

  const dropPin = (offset: Offset) => {
    setDragOffset(NO_OFFSET);
    onDrop(unprojectOffset(viewport, offset));
  };

  const panGesture = usePanGesture({
    testID: 'map-pin',
    minDistance: 2,
    onUpdate: ({translationX, translationY}) => {
      'worklet';
      const x = clamp(translationX, -maxX, maxX);
      const y = clamp(translationY, -maxY, maxY);
      pinX.set(x);
      pinY.set(y);
      scheduleOnRN(setDragOffset, {x, y});
    },
    onDeactivate: () => {
      'worklet';
      const offset = {x: pinX.get(), y: pinY.get()};
      scheduleOnRN(dropPin, offset);
      // A jump by whole cells is invisible. Grid and pin then slide back
      // together, which looks like the camera following the pin.
      gridX.set(snapToGrid(offset.x));
      gridY.set(snapToGrid(offset.y));
      for (const translation of [pinX, pinY, gridX, gridY]) {
        translation.set(withTiming(0));
      }
    },
  });

  const handleAction = ({nativeEvent}: AccessibilityActionEvent) => {
    const action = MOVE_ACTIONS.find(
      ({name}) => name === nativeEvent.actionName,
    );
    if (action) {
      dropPin(action.offset);
    }
  };

  const coordinates = formatCoordinates(unprojectOffset(viewport, dragOffset));
  return (
    <>
      <Animated.View
        style={[
          styles.layer,
          {transform: [{translateX: gridX}, {translateY: gridY}]},
        ]}>
        <Grid {...mapSize} />
      </Animated.View>
      <Animated.View
        style={[
          styles.layer,
          {transform: [{translateX: pinX}, {translateY: pinY}]},
        ]}>
        {children}
        <GestureDetector gesture={panGesture}>
          <View
            accessible
            role="img"
            aria-label={`Pin at ${coordinates}`}
            accessibilityActions={MOVE_ACTIONS.map(({name, label}) => ({
              name,
              label,
            }))}
            onAccessibilityAction={handleAction}
            style={styles.pin}>
            <PinMarker />
          </View>
        </GestureDetector>
      </Animated.View>
      <View className="pointer-events-none absolute bottom-3 left-5 rounded-lg bg-surface px-2.5 py-1">
        <Text variant="detail" style={styles.coordinates}>
          {coordinates}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  coordinates: {fontVariant: ['tabular-nums']},
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The icon fills the upper half of the touch target, so its tip is the center.
  pin: {width: 2 * PIN_SIZE, height: 2 * PIN_SIZE, alignItems: 'center'},
});
