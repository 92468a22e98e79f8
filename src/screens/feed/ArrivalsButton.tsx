import {Pressable, View} from 'react-native';

import {FadeIn} from '../../components/FadeIn';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {formatCount} from '../../utils/text';

interface Props {
  count: number;
  onPress(): void;
}

/** Floats over a scrolled feed when cards have arrived above the visible ones. */
export function ArrivalsButton({count, onPress}: Props) {
  return (
    <View className="absolute top-2 self-center">
      <FadeIn>
        <Pressable
          role="button"
          onPress={onPress}
          className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-accent px-4 active:opacity-80">
          <Icon name="arrow-up" size={18} color="onAccent" />
          <Text variant="control" color="onAccent">
            {formatCount(count, 'new place')}
          </Text>
        </Pressable>
      </FadeIn>
    </View>
  );
}
