import {View} from 'react-native';

import {useTintStyle, type ColorName} from '../theme/colors';
import {Icon, type IconName} from './Icon';
import {InlineAction, type Action} from './InlineAction';
import {Text} from './Text';

interface Props {
  icon: IconName;
  message: string;
  color?: ColorName;
  action?: Action;
  className?: string;
}

export function Banner({
  icon,
  message,
  color = 'warning',
  action,
  className = '',
}: Props) {
  const tintStyle = useTintStyle(color);
  return (
    <View
      role="status"
      aria-live="polite"
      className={`min-h-11 flex-row flex-wrap content-center items-center rounded-xl px-3.5 ${className}`}
      style={tintStyle}>
      <Icon name={icon} size={18} color={color} />
      <Text
        variant="detailStrong"
        color={color}
        className="min-w-[40%] flex-1 py-2.5 pl-2">
        {message}
      </Text>
      {action && <InlineAction {...action} color={color} />}
    </View>
  );
}
