import {View} from 'react-native';

import type {CategoryCount} from '../../../api/generated';
import {Chip, ChipRow} from '../../../components/Chip';
import {CATEGORY_DETAILS} from '../../../theme/categories';
import {formatCount} from '../../../utils/text';
import {SearchField} from '../SearchField';
import type {AreaPlaces} from './useAreaPlaces';

interface Props {
  places: AreaPlaces;
  counts: CategoryCount[];
  onSearchFocusChange(isFocused: boolean): void;
}

export function PlaceFilters({places, counts, onSearchFocusChange}: Props) {
  return (
    <View className="gap-1.5 pb-2">
      <View className="px-5">
        <SearchField
          label="Search places in this area"
          placeholder="Search these places"
          value={places.text}
          onChangeText={places.setText}
          onFocusChange={onSearchFocusChange}
        />
      </View>
      <ChipRow label="Category">
        <Chip
          role="radio"
          label="All"
          icon="view-grid"
          isSelected={!places.category}
          onPress={() => places.setCategory(undefined)}
        />
        {counts.map(({category, count}) => {
          const {label, icon} = CATEGORY_DETAILS[category];
          return (
            <Chip
              key={category}
              role="radio"
              label={`${label} · ${count}`}
              accessibilityLabel={`${label}, ${formatCount(count, 'place')}`}
              icon={icon}
              color={category}
              isSelected={places.category === category}
              onPress={() => places.setCategory(category)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}
