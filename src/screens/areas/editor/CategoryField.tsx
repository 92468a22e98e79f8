import {View} from 'react-native';

import type {Category} from '../../../api/generated';
import {Chip} from '../../../components/Chip';
import {InlineAction} from '../../../components/InlineAction';
import {Text} from '../../../components/Text';
import {FieldError} from '../../../components/TextField';
import {CATEGORIES, CATEGORY_DETAILS} from '../../../theme/categories';

const LABEL = 'Tell me about';

interface Props {
  selected: Category[];
  error: string | undefined;
  isDisabled: boolean;
  onChange(categories: Category[]): void;
}

export function CategoryField({selected, error, isDisabled, onChange}: Props) {
  const hasAll = selected.length === CATEGORIES.length;
  const toggleCategory = (toggled: Category) =>
    onChange(
      CATEGORIES.filter(
        category => selected.includes(category) !== (category === toggled),
      ),
    );

  return (
    <View role="group" aria-label={LABEL}>
      <View className="-mb-2 min-h-11 flex-row items-center justify-between">
        <Text aria-hidden variant="overline" color="foregroundSecondary">
          {LABEL}
        </Text>
        {!isDisabled && (
          <InlineAction
            label={hasAll ? 'Clear all' : 'Select all'}
            color="accentForeground"
            onPress={() => onChange(hasAll ? [] : CATEGORIES)}
          />
        )}
      </View>
      {error && (
        <View className="-mt-1.5 mb-1">
          <FieldError message={error} />
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            {...CATEGORY_DETAILS[category]}
            color={category}
            isSelected={selected.includes(category)}
            isDisabled={isDisabled}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </View>
    </View>
  );
}
