import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {IconButton} from './IconButton';
import {Text} from './Text';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

interface TabHeaderProps extends HeaderProps {
  overline: string;
}

/** The large title of a tab. */
export function TabHeader({overline, title, trailing}: TabHeaderProps) {
  return (
    <View className="flex-row items-center gap-2 px-5 pb-3 pt-2">
      <View className="flex-1">
        <Text variant="overline" color="foregroundSecondary">
          {overline}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

export function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />
  );
}

/** The back button and title of a stacked screen. */
export function StackHeader({title, trailing}: HeaderProps) {
  return (
    <View className="flex-row items-center gap-3.5 px-5 pb-3 pt-2">
      <BackButton />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
