import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useColors} from '../../theme/colors';

const RING_RADII = [49.8, 35, 20];

interface Props {
  size: number;
  children: ReactNode;
}

/** The decorative backdrop of every illustration. It centres its children. */
export function RadarRings({size, children}: Props) {
  const {accentForeground} = useColors();
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{width: size, height: size}}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          {RING_RADII.map(radius => (
            <Circle
              key={radius}
              r={radius}
              fill={accentForeground}
              fillOpacity={0.06}
              stroke={accentForeground}
              strokeOpacity={0.25}
              strokeWidth={100 / size}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}
