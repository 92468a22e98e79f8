import {useNavigation} from '@react-navigation/native';
import {memo, useRef} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';

import type {Area} from '../../../../features/areas/areas';
import {StackHeader} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Divider} from '../../../components/ListRow';
import {BottomInset, Screen} from '../../../components/Screen';
import {SectionLabel} from '../../../components/SectionLabel';
import {AreaSummary} from './AreaSummary';
import {PlaceFilters} from './PlaceFilters';
import type {PlaceItem} from './placeItems';
import {PlaceListStatus} from './PlaceListStatus';
import {MIN_ROW_HEIGHT, PlaceRow} from './PlaceRow';
import {useAreaPlaces} from './useAreaPlaces';

/** About the height of the header and the filters. */
const CONTROLS_HEIGHT = 200;

interface CardRowProps {
  item: PlaceItem;
  isFirst: boolean;
  isLast: boolean;
}

/** A virtualized list cannot wrap its rows in a card, so each draws its part of one. */
const CardRow = memo(function Row({item, isFirst, isLast}: CardRowProps) {
  return (
    <View
      className={`mx-5 border-x border-border bg-surface px-3.5 ${
        isFirst ? 'rounded-t-2xl border-t' : ''
      } ${isLast ? 'mb-3 rounded-b-2xl border-b' : ''}`}>
      {!isFirst && <Divider />}
      <PlaceRow item={item} />
    </View>
  );
});

export function AreaOverview({area}: {area: Area}) {
  const navigation = useNavigation();
  const places = useAreaPlaces(area);
  const listRef = useRef<FlatList<PlaceItem>>(null);
  const summaryHeightRef = useRef(0);
  const isSearchFocusedRef = useRef(false);
  const counts = places.summary?.categoryCounts ?? [];

  // Without this room, a short result would pull the filters from under the finger.
  const windowHeight = useWindowDimensions().height;
  const missingHeight =
    windowHeight - CONTROLS_HEIGHT - places.items.length * MIN_ROW_HEIGHT;
  const footerMinHeight = places.isFiltered ? Math.max(missingHeight, 0) : 0;

  const editArea = () => navigation.navigate('AreaEditor', {areaId: area.id});
  // Runs on focus, and again when the keyboard has shortened the list.
  const scrollToFocusedSearch = () => {
    if (isSearchFocusedRef.current) {
      listRef.current?.scrollToOffset({offset: summaryHeightRef.current});
    }
  };

  return (
    <Screen>
      <StackHeader
        title={area.name}
        trailing={
          <IconButton icon="pencil" label="Edit area" onPress={editArea} />
        }
      />
      <FlatList
        ref={listRef}
        tabIndex={0}
        data={places.items}
        renderItem={({item, index}) => (
          <CardRow
            item={item}
            isFirst={index === 0}
            isLast={index === places.items.length - 1}
          />
        )}
        // Android would detach the header on scrolling, which reloads its map.
        removeClippedSubviews={false}
        onLayout={scrollToFocusedSearch}
        onEndReached={places.loadMore}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <>
            <View
              onLayout={({nativeEvent}) => {
                summaryHeightRef.current = nativeEvent.layout.height;
              }}>
              <AreaSummary
                area={area}
                knownComingSoon={places.summary?.comingSoon ?? []}
              />
            </View>
            <View className="px-5">
              {!area.paused && <SectionLabel>Already here</SectionLabel>}
            </View>
            {(counts.length > 0 || places.isFiltered) && (
              <PlaceFilters
                places={places}
                counts={counts}
                onSearchFocusChange={isFocused => {
                  isSearchFocusedRef.current = isFocused;
                  scrollToFocusedSearch();
                }}
              />
            )}
          </>
        }
        ListFooterComponent={
          <View className="px-5" style={{minHeight: footerMinHeight}}>
            <PlaceListStatus area={area} places={places} onEdit={editArea} />
            <BottomInset />
          </View>
        }
      />
    </Screen>
  );
}
