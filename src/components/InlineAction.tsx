import {Pressable} from 'react-native';

import type {ColorName} from '../theme/colors';
import {Text} from './Text';

export interface Action {
  label: string;
  onPress(): void;
}

interface Props extends Action {
  color: ColorName;
}

/** The text button at the end of a banner or toast. */
export function InlineAction({label, onPress, color}: Props) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-mr-3.5 ml-auto min-h-11 justify-center px-3.5 active:opacity-60">
      <Text variant="control" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
