import {View} from 'react-native';

import type {Category} from '../../api/generated';
import {CATEGORY_DETAILS} from '../../theme/categories';
import {useColors} from '../../theme/colors';
import {Icon} from '../Icon';

export const CIRCLE_FILL_OPACITY = 0.18;
export const CIRCLE_STROKE_WIDTH = 2;
export const PIN_SIZE = 48;

export function PinMarker() {
  return <Icon name="map-marker" size={PIN_SIZE} color="accentForeground" />;
}

export function CenterMarker() {
  return <View className="size-2.5 rounded-full bg-accent-foreground" />;
}

interface PlaceMarkerProps {
  category: Category;
  isCompact: boolean;
}

export function PlaceMarker({category, isCompact}: PlaceMarkerProps) {
  const colors = useColors();
  return (
    <View
      className={`items-center justify-center rounded-full border-background ${
        isCompact ? 'size-7 border-2' : 'size-10 border-[3px]'
      }`}
      style={{backgroundColor: colors[category]}}>
      <Icon
        name={CATEGORY_DETAILS[category].icon}
        size={isCompact ? 14 : 19}
        color="background"
      />
    </View>
  );
}
