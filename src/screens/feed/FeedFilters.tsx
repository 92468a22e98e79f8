import {memo} from 'react';
import {View} from 'react-native';

import type {Area} from '../../../features/areas/areas';
import type {FeedFilter} from '../../../features/openings/entries';
import {Chip, ChipRow} from '../../components/Chip';
import {CATEGORIES, CATEGORY_DETAILS} from '../../theme/categories';

interface Props {
  areas: Area[];
  filter: FeedFilter;
  onChange(filter: FeedFilter): void;
}

function FeedFiltersView({areas, filter, onChange}: Props) {
  const {category} = filter;
  return (
    <View className="pb-2">
      <ChipRow label="Area">
        <Chip
          role="radio"
          label="All areas"
          isSelected={!filter.areaId && !filter.isSaved}
          onPress={() => onChange({category})}
        />
        <Chip
          role="radio"
          label="Saved"
          icon="bookmark"
          isSelected={Boolean(filter.isSaved)}
          onPress={() => onChange({category, isSaved: true})}
        />
        {areas.map(area => (
          <Chip
            key={area.id}
            role="radio"
            label={area.name}
            icon={area.paused ? 'lock' : undefined}
            isSelected={area.id === filter.areaId}
            onPress={() => onChange({category, areaId: area.id})}
          />
        ))}
      </ChipRow>
      <ChipRow label="Category">
        <Chip
          role="radio"
          label="All"
          accessibilityLabel="All categories"
          icon="view-grid"
          isSelected={!category}
          onPress={() => onChange({...filter, category: undefined})}
        />
        {CATEGORIES.map(option => (
          <Chip
            key={option}
            role="radio"
            {...CATEGORY_DETAILS[option]}
            color={option}
            isSelected={option === category}
            onPress={() => onChange({...filter, category: option})}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export const FeedFilters = memo(FeedFiltersView);
