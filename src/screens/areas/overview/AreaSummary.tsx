import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import type {Area} from '../../../../features/areas/areas';
import type {NearbyPlace} from '../../../api/generated';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {AreaMap} from '../../../components/map/AreaMap';
import {Text} from '../../../components/Text';
import {useNow} from '../../../hooks/useNow';
import {describeAreaScope, describeAreaStatus} from '../areaText';
import {PlaceSection} from './PlaceSection';
import {useAreaOpenings} from './useAreaOpenings';

/** More markers of one kind would cover each other on a map of this size. */
const MAX_MARKER_COUNT = 12;

function AreaNotice({area}: {area: Area}) {
  const navigation = useNavigation();
  if (area.write.message) {
    return (
      <Banner
        icon="alert-circle"
        color="danger"
        message={area.write.message}
        className="mb-3"
      />
    );
  }
  if (area.paused) {
    return (
      <Banner
        icon="lock"
        message="Paused. Delete another area or upgrade to resume it."
        action={{label: 'Plans', onPress: () => navigation.navigate('Plans')}}
        className="mb-3"
      />
    );
  }
  return area.watchStatus.isDelayed ? (
    <Banner
      icon="clock-alert-outline"
      message="The map data isn't answering. We'll catch up on anything that opens meanwhile."
      className="mb-3"
    />
  ) : null;
}

interface Props {
  area: Area;
  knownComingSoon: NearbyPlace[];
}

/** The area's map and status, then what opened recently and what is coming. */
export function AreaSummary({area, knownComingSoon}: Props) {
  const now = useNow();
  const {recent, comingSoon} = useAreaOpenings(area.id, knownComingSoon, now);
  const status = describeAreaStatus(area, now);
  const markers = [recent, comingSoon]
    .flatMap(items => items.slice(0, MAX_MARKER_COUNT))
    .map(({key, place: {lat, lon, category}}) => ({
      id: key,
      lat,
      lon,
      category,
    }));

  return (
    <View className="px-5">
      <AreaNotice area={area} />
      <Card className="overflow-hidden">
        <View className="h-56">
          <AreaMap
            label={`Map of ${area.name}`}
            circle={area}
            markers={markers}
          />
        </View>
        <View className="gap-0.5 px-3.5 py-3">
          <Text variant="bodyStrong">{describeAreaScope(area)}</Text>
          <Text variant="detail" color={status.color}>
            {status.text}
          </Text>
        </View>
      </Card>
      {markers.length === 0 && !area.paused && (
        <Text
          variant="detail"
          color="foregroundSecondary"
          className="mt-2 px-1">
          New openings will appear on this map.
        </Text>
      )}
      <PlaceSection title="Opened recently" items={recent} />
      <PlaceSection title="Coming soon" items={comingSoon} />
    </View>
  );
}
