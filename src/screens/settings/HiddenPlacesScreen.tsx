import {memo} from 'react';
import {FlatList} from 'react-native';

import {
  selectHiddenPlaces,
  setPlaceHidden,
} from '../../../features/openings/placeFlags';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import type {PlaceFlagView} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {BottomInset, Screen, ScreenScrollView} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {CATEGORY_DETAILS} from '../../theme/categories';
import {getPlaceName} from '../../utils/places';

const HiddenPlaceRow = memo(({place}: {place: PlaceFlagView}) => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const name = getPlaceName(place);
  const {icon, label} = CATEGORY_DETAILS[place.category];

  function restorePlace() {
    dispatch(setPlaceHidden(place.eventId, place, false));
    showToast({
      message: `${name} is back in your feed`,
      action: {
        label: 'Undo',
        onPress: () => dispatch(setPlaceHidden(place.eventId, place, true)),
      },
    });
  }

  return (
    <Card className="px-3.5 py-1">
      <ListRow
        icon={icon}
        iconColor={place.category}
        title={name}
        subtitle={label}
        trailing={
          <Button
            label="Restore"
            accessibilityLabel={`Restore ${name}`}
            variant="text"
            onPress={restorePlace}
          />
        }
      />
    </Card>
  );
});

export function HiddenPlacesScreen() {
  const places = useAppSelector(selectHiddenPlaces);
  return (
    <Screen>
      <StackHeader title="Hidden places" />
      {places.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon="eye-off-outline"
            title="Nothing hidden"
            message="Places you hide from your feed are listed here, in case you change your mind."
          />
        </ScreenScrollView>
      ) : (
        <FlatList
          data={places}
          keyExtractor={place => String(place.eventId)}
          renderItem={({item}) => <HiddenPlaceRow place={item} />}
          contentContainerClassName="gap-2.5 px-5"
          ListHeaderComponent={
            <Text color="foregroundSecondary" className="mb-1">
              These stay out of your feed and alerts, on all your devices.
            </Text>
          }
          ListFooterComponent={BottomInset}
        />
      )}
    </Screen>
  );
}
