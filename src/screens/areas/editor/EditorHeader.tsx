import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAddressSearch} from '../../../../features/areas/useAddressSearch';
import type {GeocodeResult} from '../../../api/generated';
import {IconButton} from '../../../components/IconButton';
import {
  formatCoordinates,
  parseCoordinates,
} from '../../../components/map/coordinates';
import type {Coordinates} from '../../../components/map/types';
import {SearchField} from '../SearchField';
import {SearchSuggestions} from './SearchSuggestions';
import type {AreaDraft} from './useAreaDraft';

const TOP_MARGIN = 10;
const BAR_HEIGHT = 46;

/** Returns the distance from the top of the screen to the bottom of the header. */
export function useHeaderHeight(): number {
  return useSafeAreaInsets().top + TOP_MARGIN + BAR_HEIGHT;
}

interface Props {
  draft: AreaDraft;
  isReadOnly: boolean;
  isSearching: boolean;
  onSearchingChange(isSearching: boolean): void;
}

/** The close button and the search, floating over the whole editor. */
export function EditorHeader({
  draft,
  isReadOnly,
  isSearching,
  onSearchingChange,
}: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  // Coordinates need no geocoder, so they also work offline.
  const coordinates = isSearching ? parseCoordinates(text) : null;
  const search = useAddressSearch(isSearching && !coordinates ? text : '');

  const finishSearch = (label: string) => {
    setText(label);
    onSearchingChange(false);
    Keyboard.dismiss();
  };
  const selectResult = (result: GeocodeResult) => {
    draft.applySearchResult(result);
    finishSearch(result.shortLabel);
  };
  const selectCoordinates = (center: Coordinates) => {
    draft.moveCenter(center);
    finishSearch(formatCoordinates(center));
  };

  return (
    <View
      className="absolute inset-0 z-10 px-5"
      style={[styles.overlay, {paddingTop: insets.top + TOP_MARGIN}]}>
      <View className="flex-row items-center gap-3">
        <IconButton icon="close" label="Close" onPress={navigation.goBack} />
        {!isReadOnly && (
          <View className="flex-1">
            <SearchField
              label="Search for a street or place"
              placeholder="Street or place"
              value={text}
              onChangeText={value => {
                setText(value);
                onSearchingChange(true);
              }}
              onFocusChange={isFocused => isFocused && onSearchingChange(true)}
              onSubmit={() =>
                coordinates ? selectCoordinates(coordinates) : search.submit()
              }
            />
          </View>
        )}
      </View>
      <SearchSuggestions
        text={text}
        search={search}
        coordinates={coordinates}
        onSelectResult={selectResult}
        onSelectCoordinates={selectCoordinates}
      />
    </View>
  );
}

const styles = StyleSheet.create({overlay: {pointerEvents: 'box-none'}});
