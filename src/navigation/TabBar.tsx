import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {Pressable, View} from 'react-native';

import {Icon, type IconName} from '../components/Icon';
import {BottomInset} from '../components/Screen';
import {Text} from '../components/Text';
import type {TabParamList} from './types';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, {selected: IconName; default: IconName}> = {
  Feed: {selected: 'storefront', default: 'storefront-outline'},
  Areas: {selected: 'map-marker-radius', default: 'map-marker-radius-outline'},
  Settings: {selected: 'cog', default: 'cog-outline'},
};

const MAX_LABEL_SCALE = 1.5;

interface TabProps {
  name: TabName;
  isSelected: boolean;
  onPress(): void;
}

function Tab({name, isSelected, onPress}: TabProps) {
  const color = isSelected ? 'accentForeground' : 'foregroundSecondary';
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 pt-2 active:opacity-60">
      <View
        className={`h-8 w-[58px] items-center justify-center overflow-hidden rounded-2xl ${
          isSelected ? 'bg-accent-foreground/tint' : 'bg-accent-foreground/0'
        }`}>
        <Icon
          name={TAB_ICONS[name][isSelected ? 'selected' : 'default']}
          size={22}
          color={color}
        />
      </View>
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {name}
      </Text>
    </Pressable>
  );
}

export function TabBar({state, navigation}: BottomTabBarProps) {
  return (
    <View className="border-t border-border bg-background">
      <View role="tablist" className="flex-row">
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => {
              // `useScrollToTop` listens for this event.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
      <BottomInset />
    </View>
  );
}
