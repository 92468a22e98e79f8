import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {selectArea} from '../../../features/areas/areas';
import type {PlaceEntry} from '../../../features/openings/entries';
import {useAppSelector} from '../../../redux/hooks';
import {Button} from '../../components/Button';
import {AreaMap} from '../../components/map/AreaMap';
import {BottomBar, Screen} from '../../components/Screen';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useScrolledPast} from '../../hooks/useScrolledPast';
import {useServices} from '../../services/ServicesContext';
import {getPlaceName} from '../../utils/places';
import {BookmarkButton} from './BookmarkButton';
import {OpeningActions} from './OpeningActions';
import {PlaceFactList} from './PlaceFactList';
import {getMapsUrl} from './placeLinks';
import {PlaceStats} from './PlaceStats';
import {PlaceTitle} from './PlaceTitle';
import {PlaceToolbar, TOOLBAR_HEIGHT} from './PlaceToolbar';

/** The share of the window's height that the map takes below the status bar. */
const MAP_HEIGHT_RATIO = 0.29;

export function PlaceDetail({entry}: {entry: PlaceEntry}) {
  const {eventId, place} = entry;
  const {device} = useServices();
  const openUrl = useOpenUrl();
  const insets = useSafeAreaInsets();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const {isScrolled, scrollProps} = useScrolledPast(mapHeight - TOOLBAR_HEIGHT);
  const nearestArea = useAppSelector(state =>
    selectArea(state, entry.areas[0]?.areaId),
  );
  const name = getPlaceName(place, {isNew: eventId !== null});

  return (
    <Screen isFullBleed>
      <PlaceToolbar place={place} name={name} isOpaque={isScrolled} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        {...scrollProps}>
        <View style={{height: insets.top + mapHeight}}>
          <AreaMap
            label={`Map of ${name}`}
            circle={nearestArea ?? null}
            markers={[place]}
            showsDistanceLines
            insets={{top: insets.top, bottom: 0}}
          />
        </View>
        <View className="gap-2.5 px-5 py-4">
          <PlaceTitle entry={entry} name={name} />
          <PlaceStats entry={entry} />
          <PlaceFactList entry={entry} />
          {eventId !== null && (
            <OpeningActions eventId={eventId} place={place} />
          )}
        </View>
      </ScrollView>
      <BottomBar>
        <View className="flex-row items-center gap-3">
          <Button
            label="Open in maps"
            icon="directions"
            className="flex-1"
            onPress={() => openUrl(getMapsUrl(place, name, device.platform))}
          />
          <BookmarkButton entry={entry} />
        </View>
      </BottomBar>
    </Screen>
  );
}
