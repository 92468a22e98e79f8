import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Button} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import type {Action} from './InlineAction';
import {Text} from './Text';

interface Props {
  title: string;
  message: string;
  icon?: IconName;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  action?: Action & {icon?: IconName};
  children?: ReactNode;
}

/** Fills the free space of a padded parent, such as `ScreenScrollView`. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  action,
  children,
}: Props) {
  return (
    <View className="grow justify-center gap-6 py-4">
      <View className="items-center gap-2">
        {illustration ?? (icon && <IconTile icon={icon} size={72} />)}
        <Text role="heading" variant="heading" className="mt-4 text-center">
          {title}
        </Text>
        <Text color="foregroundSecondary" className="max-w-72 text-center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}
