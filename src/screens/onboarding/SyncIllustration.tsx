import {View} from 'react-native';
import Svg, {Circle, G, Rect} from 'react-native-svg';

import {RadarRings} from '../../components/brand/RadarRings';
import {useColors} from '../../theme/colors';
import {SymbolTile} from './SymbolTile';

const SYMBOL_SIZE = 0.2;

/** A phone that shows an area and two feed cards, centred on the origin. */
function Phone({transform}: {transform: string}) {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Rect
        x={-14}
        y={-27}
        width={28}
        height={54}
        rx={5}
        fill={colors.surface}
        stroke={colors.accentForeground}
        strokeOpacity={0.45}
        strokeWidth={0.5}
      />
      <Rect x={-3.5} y={-25} width={7} height={2} rx={1} fill={colors.border} />
      <Circle
        cy={-9}
        r={9.5}
        fill={colors.accentForeground}
        fillOpacity={0.16}
        stroke={colors.accentForeground}
        strokeWidth={0.6}
      />
      <Circle cy={-9} r={1.3} fill={colors.accentForeground} />
      {[colors.cafe, colors.wine_bar].map((color, index) => (
        <G key={color} transform={`translate(-10.5 ${6 + index * 9})`}>
          <Rect width={6.5} height={6.5} rx={1.8} fill={color} />
          <G fill={colors.border}>
            <Rect x={8.5} y={0.8} width={12.5} height={1.8} rx={0.9} />
            <Rect x={8.5} y={3.9} width={8} height={1.8} rx={0.9} />
          </G>
        </G>
      ))}
    </G>
  );
}

/** Two phones with the same area, joined by a lock. */
export function SyncIllustration({size}: {size: number}) {
  return (
    <RadarRings size={size}>
      <View className="absolute">
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Phone transform="translate(-22 -3) rotate(-8)" />
          <Phone transform="translate(22 3) rotate(8)" />
        </Svg>
      </View>
      <SymbolTile icon="shield-lock" size={size * SYMBOL_SIZE} />
    </RadarRings>
  );
}
