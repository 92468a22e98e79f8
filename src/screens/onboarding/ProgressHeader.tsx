import {Pressable, View} from 'react-native';

import {Text} from '../../components/Text';

interface Props {
  stepIndex: number;
  stepCount: number;
  onSkip(): void;
}

export function ProgressHeader({stepIndex, stepCount, onSkip}: Props) {
  return (
    <View className="mt-2 min-h-11 flex-row items-center gap-2 px-5">
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        className="flex-1 flex-row gap-1.5">
        {Array.from({length: stepCount}, (_, index) => (
          <View
            key={index}
            className={`h-1 flex-1 rounded-full ${
              index <= stepIndex ? 'bg-accent-foreground' : 'bg-border'
            }`}
          />
        ))}
      </View>
      <Pressable
        role="button"
        onPress={() => onSkip()}
        className="min-h-11 min-w-11 items-end justify-center active:opacity-60">
        <Text variant="bodyStrong" color="foregroundSecondary">
          Skip
        </Text>
      </Pressable>
    </View>
  );
}
