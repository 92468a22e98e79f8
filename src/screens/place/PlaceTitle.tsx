import {View} from 'react-native';

import type {PlaceEntry} from '../../../features/openings/entries';
import {
  selectPlaceFlag,
  setPlaceHidden,
} from '../../../features/openings/placeFlags';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {Badge} from '../../components/Badge';
import {Banner} from '../../components/Banner';
import {Text} from '../../components/Text';
import {CATEGORY_DETAILS} from '../../theme/categories';

const STATE_BADGES = {
  preopening: {label: 'Soon', color: 'warning'},
  open: {label: 'Now open', color: 'success'},
  withdrawn: {label: 'Withdrawn', color: 'danger'},
} as const;

interface Props {
  entry: PlaceEntry;
  name: string;
}

/** The badges, name and address, and the notices that change how to read the rest. */
export function PlaceTitle({entry, name}: Props) {
  const {eventId, state, formerName, place} = entry;
  const dispatch = useAppDispatch();
  const flag = useAppSelector(root => selectPlaceFlag(root, eventId));
  const isEstablished = eventId === null && state === 'open';

  return (
    <View className="gap-2.5">
      <View className="pb-1">
        <View className="mb-2 flex-row flex-wrap gap-2">
          <Badge
            label={CATEGORY_DETAILS[place.category].label}
            color={place.category}
          />
          {!isEstablished && <Badge {...STATE_BADGES[state]} />}
          {flag?.reported && <Badge label="Reported" icon="flag" />}
        </View>
        <Text role="heading" variant="title" selectable>
          {name}
        </Text>
        {formerName ? (
          <Text
            variant="bodyStrong"
            color="foregroundSecondary"
            className="mt-0.5">
            Formerly {formerName}
          </Text>
        ) : null}
        <Text color="foregroundSecondary" selectable>
          {place.addressText ?? 'No street address on the map yet'}
        </Text>
      </View>
      {state === 'withdrawn' && (
        <Banner
          icon="store-remove-outline"
          color="danger"
          message="This place was taken off the map before it opened."
        />
      )}
      {flag?.hidden && (
        <Banner
          icon="eye-off-outline"
          color="accentForeground"
          message="Hidden from your feed"
          action={{
            label: 'Undo',
            onPress: () => dispatch(setPlaceHidden(flag.eventId, place, false)),
          }}
        />
      )}
    </View>
  );
}
