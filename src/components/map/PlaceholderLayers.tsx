import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

import {applyOpacity, useColors} from '../../theme/colors';
import {
  CenterMarker,
  CIRCLE_FILL_OPACITY,
  CIRCLE_STROKE_WIDTH,
} from './markers';
import type {Offset, Size} from './viewport';

export const GRID_SPACING = 40;

interface CenteredProps {
  offset?: Offset;
  children: ReactNode;
}

/** Centers `children` on the parent's center, moved by `offset`. */
export function Centered({offset = {x: 0, y: 0}, children}: CenteredProps) {
  return (
    <View
      className="pointer-events-none absolute inset-0 items-center justify-center"
      style={{transform: [{translateX: offset.x}, {translateY: offset.y}]}}>
      {children}
    </View>
  );
}

function getLinePositions(length: number): number[] {
  const lineCount = Math.ceil((2 * length) / GRID_SPACING);
  return Array.from({length: lineCount}, (_, index) => index * GRID_SPACING);
}

/** Twice as large as the map, so that it still covers it while sliding. */
export const Grid = memo(function GridLines({width, height}: Size) {
  return (
    <View
      className="pointer-events-none absolute opacity-5"
      style={{
        left: -width / 2,
        top: -height / 2,
        width: 2 * width,
        height: 2 * height,
      }}>
      {getLinePositions(width).map(left => (
        <View
          key={`x${left}`}
          className="absolute inset-y-0 w-px bg-foreground"
          style={{left}}
        />
      ))}
      {getLinePositions(height).map(top => (
        <View
          key={`y${top}`}
          className="absolute inset-x-0 h-px bg-foreground"
          style={{top}}
        />
      ))}
    </View>
  );
});

/** An area of `radius` points, with a dashed ring at half that distance. */
export function CircleShape({radius}: {radius: number}) {
  const {accentForeground} = useColors();
  return (
    <Centered>
      <View
        testID="map-circle"
        className="items-center justify-center rounded-full border-accent-foreground"
        style={{
          width: 2 * radius,
          height: 2 * radius,
          borderWidth: CIRCLE_STROKE_WIDTH,
          backgroundColor: applyOpacity(accentForeground, CIRCLE_FILL_OPACITY),
        }}>
        <View className="size-1/2 items-center justify-center rounded-full border border-dashed border-accent-foreground/30">
          <CenterMarker />
        </View>
      </View>
    </Centered>
  );
}
