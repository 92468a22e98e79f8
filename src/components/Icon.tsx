import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import {useColors, type ColorName} from '../theme/colors';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({name, size = 20, color = 'foreground'}: Props) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
