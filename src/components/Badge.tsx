import {View} from 'react-native';

import {useTintStyle, type ColorName} from '../theme/colors';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Badge({label, color = 'accentForeground', icon}: Props) {
  const tintStyle = useTintStyle(color);
  return (
    <View
      className="flex-row items-center gap-1 rounded-[9px] px-2.5 py-[3px]"
      style={tintStyle}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}
