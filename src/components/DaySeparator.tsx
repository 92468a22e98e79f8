import {View} from 'react-native';

import {SectionLabel} from './SectionLabel';

export function DaySeparator({label}: {label: string}) {
  return (
    <View className="flex-row items-center gap-3 px-2 pb-2.5 pt-1">
      <View className="h-px flex-1 bg-border" />
      <SectionLabel className="shrink">{label}</SectionLabel>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}
