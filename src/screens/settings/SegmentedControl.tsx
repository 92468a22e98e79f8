import {Pressable, View} from 'react-native';

import {Text} from '../../components/Text';

interface Props<Value> {
  label: string;
  options: ReadonlyArray<{value: Value; label: string}>;
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-xl bg-surface-raised">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            className="min-h-11 flex-1 p-[3px] active:opacity-70">
            <View
              className={`grow justify-center rounded-[10px] px-2 py-1.5 ${
                isSelected ? 'bg-accent' : 'bg-transparent'
              }`}>
              <Text
                variant="control"
                color={isSelected ? 'onAccent' : 'foregroundSecondary'}
                className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
