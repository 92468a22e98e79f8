import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {PressableCard} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {formatCount} from '../../../utils/text';

interface Props {
  count: number;
  limit: number;
  isAtLimit: boolean;
  pausedCount: number;
}

function describeLimit({isAtLimit, pausedCount}: Props): string | null {
  if (pausedCount > 0) {
    const areas = formatCount(pausedCount, 'more area is', 'more areas are');
    return `${areas} paused. Delete an area or upgrade to make room.`;
  }
  return isAtLimit ? 'Your plan has no room for another area.' : null;
}

export function UsageCard(props: Props) {
  const navigation = useNavigation();
  const {limit} = props;
  const usedCount = Math.min(props.count, limit);
  const usage = `${usedCount} of ${limit} areas`;
  const note = describeLimit(props);

  return (
    <PressableCard
      label={[`${usage}.`, note, 'Plans'].filter(Boolean).join(' ')}
      onPress={() => navigation.navigate('Plans')}
      className="mb-2 gap-2.5 p-3.5">
      <View className="flex-row justify-between gap-3">
        <Text variant="bodyStrong" className="shrink">
          {usage}
        </Text>
        <Text variant="bodyStrong" color="accentForeground">
          Plans
        </Text>
      </View>
      <View className={`flex-row ${limit > 10 ? 'gap-0.5' : 'gap-1'}`}>
        {Array.from({length: limit}, (_, index) => (
          <View
            key={index}
            className={`h-1.5 flex-1 rounded-full ${
              index < usedCount ? 'bg-accent-foreground' : 'bg-border'
            }`}
          />
        ))}
      </View>
      {note && (
        <Text variant="detail" color="foregroundSecondary">
          {note}
        </Text>
      )}
    </PressableCard>
  );
}
