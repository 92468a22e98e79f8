import {View} from 'react-native';

import type {Category} from '../api/generated';
import {CATEGORY_DETAILS} from '../theme/categories';
import {useTintStyle, type ColorName} from '../theme/colors';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({icon, color = 'accentForeground', size = 34}: Props) {
  const tintStyle = useTintStyle(color);
  return (
    <View
      className="items-center justify-center border"
      style={[tintStyle, {width: size, height: size, borderRadius: size / 4}]}>
      <Icon name={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}

interface CategoryTileProps {
  category: Category;
  size?: number;
}

export function CategoryTile({category, size}: CategoryTileProps) {
  return (
    <IconTile
      icon={CATEGORY_DETAILS[category].icon}
      color={category}
      size={size}
    />
  );
}
