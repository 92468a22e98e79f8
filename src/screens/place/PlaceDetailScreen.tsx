import {useNavigation} from '@react-navigation/native';

import {useNearbyPlace, useOpening} from '../../../features/openings/usePlace';
import {EmptyState} from '../../components/EmptyState';
import {FailureState} from '../../components/FailureState';
import {StackHeader} from '../../components/Header';
import {Screen, ScreenScrollView} from '../../components/Screen';
import type {NearbyPlaceParams, RootScreenProps} from '../../navigation/types';
import {PlaceDetail} from './PlaceDetail';
import {PlaceSkeleton} from './PlaceSkeleton';

function OpeningDetail({eventId}: {eventId: number}) {
  const navigation = useNavigation();
  const {entry, failure, retry} = useOpening(eventId);
  if (entry) {
    return <PlaceDetail entry={entry} />;
  }
  if (!failure) {
    return <PlaceSkeleton />;
  }
  return (
    <Screen>
      <StackHeader title="Place" />
      <ScreenScrollView>
        {failure.code === 'place_not_found' ? (
          <EmptyState
            icon="map-marker-off-outline"
            title="This place is no longer in your feed"
            message="Places leave after 90 days, or when their area is deleted."
            action={{label: 'Go back', onPress: navigation.goBack}}
          />
        ) : (
          <FailureState
            title="We couldn't load this place"
            error={failure}
            onRetry={retry}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function NearbyPlaceDetail({place, areaId, isComingSoon}: NearbyPlaceParams) {
  return <PlaceDetail entry={useNearbyPlace(place, areaId, isComingSoon)} />;
}

export function PlaceDetailScreen({
  route: {params},
}: RootScreenProps<'PlaceDetail'>) {
  // A notification can replace the params of an open screen. The key resets its state.
  return 'eventId' in params ? (
    <OpeningDetail key={params.eventId} eventId={params.eventId} />
  ) : (
    <NearbyPlaceDetail {...params} />
  );
}
