import {View} from 'react-native';

import {MAX_RADIUS_M} from '../../../../features/areas/areaForm';
import {useColors, useTintStyle} from '../../../theme/colors';

const MIN_DIAMETER = 14;
const MAX_DIAMETER = 52;

interface Props {
  radiusM: number;
  isPaused: boolean;
}

export function AreaThumbnail({radiusM, isPaused}: Props) {
  const colorName = isPaused ? 'foregroundSecondary' : 'accentForeground';
  const color = useColors()[colorName];
  const tintStyle = useTintStyle(colorName);
  // The square root keeps small radii apart without letting large ones overflow.
  const diameter =
    MIN_DIAMETER +
    (MAX_DIAMETER - MIN_DIAMETER) * Math.sqrt(radiusM / MAX_RADIUS_M);

  return (
    <View className="size-14 items-center justify-center rounded-[14px] bg-map-placeholder">
      <View
        className="items-center justify-center rounded-full border"
        style={[
          tintStyle,
          {width: diameter, height: diameter, borderColor: color},
        ]}>
        <View
          className="size-[5px] rounded-full"
          style={{backgroundColor: color}}
        />
      </View>
    </View>
  );
}
