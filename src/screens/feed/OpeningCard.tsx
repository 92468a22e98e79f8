import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';

import type {PlaceEntry} from '../../../features/openings/entries';
import {Badge} from '../../components/Badge';
import {PressableCard} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {CategoryTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import type {RootStackParamList} from '../../navigation/types';
import {CATEGORY_DETAILS} from '../../theme/categories';
import {useColors} from '../../theme/colors';
import {formatRelativeTime} from '../../utils/dates';
import {formatDistance} from '../../utils/distance';
import {describeUpcomingOpening, getPlaceName} from '../../utils/places';

function getSubtitle({state, place, formerName}: PlaceEntry, now: number) {
  if (state === 'withdrawn') {
    return 'No longer opening';
  }
  if (state === 'preopening') {
    return describeUpcomingOpening(place, now);
  }
  return formerName ? `Formerly ${formerName}` : place.addressText;
}

/** Measures from the user if possible, else from the first area that the card names. */
function getLocation(entry: PlaceEntry, firstAreaId: string | undefined) {
  const areas = [
    ...entry.areas.filter(area => area.areaId === firstAreaId),
    ...entry.areas.filter(area => area.areaId !== firstAreaId),
  ];
  const areaNames = areas.map(area => area.name).join(', ');
  if (entry.userDistanceM !== null) {
    return {distance: `${formatDistance(entry.userDistanceM)} away`, areaNames};
  }
  return {distance: areas[0] && formatDistance(areas[0].distanceM), areaNames};
}

function getDetailParams({
  eventId,
  place,
  areas,
  state,
}: PlaceEntry): RootStackParamList['PlaceDetail'] {
  return eventId === null
    ? {place, areaId: areas[0]?.areaId, isComingSoon: state === 'preopening'}
    : {eventId};
}

interface Props {
  entry: PlaceEntry;
  now: number;
  /** The area to name first and to measure from. Defaults to the nearest. */
  areaId?: string;
  isHighlighted?: boolean;
}

function OpeningCardView({entry, now, areaId, isHighlighted}: Props) {
  const navigation = useNavigation();
  const colors = useColors();
  const {category} = entry.place;
  const isNew = entry.eventId !== null;
  const isSoon = entry.state === 'preopening';
  const name = getPlaceName(entry.place, {isNew});
  const categoryLabel = CATEGORY_DETAILS[category].label;
  const debutTime = isNew && formatRelativeTime(entry.debutAt, now);
  const subtitle = getSubtitle(entry, now);
  const {distance, areaNames} = getLocation(entry, areaId);

  return (
    <PressableCard
      label={[
        name,
        categoryLabel,
        isSoon && 'Soon',
        subtitle,
        distance,
        areaNames,
        debutTime,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('PlaceDetail', getDetailParams(entry))}
      className="flex-row items-center gap-3.5 px-3.5 py-3"
      style={{
        borderColor: isHighlighted ? colors.accentForeground : colors.border,
      }}>
      <CategoryTile category={category} size={64} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="overline" color={category}>
            {categoryLabel}
          </Text>
          {debutTime && (
            <Text
              variant="detail"
              color={
                isHighlighted ? 'accentForeground' : 'foregroundSecondary'
              }>
              {debutTime}
            </Text>
          )}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="cardTitle" numberOfLines={3} className="shrink">
            {name}
          </Text>
          {isSoon && <Badge label="Soon" color="warning" />}
        </View>
        {subtitle ? (
          <Text variant="detail" color="foregroundSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {distance && (
          <View className="flex-row gap-1">
            <View className="pt-px">
              <Icon
                name={
                  entry.userDistanceM === null
                    ? 'map-marker'
                    : 'navigation-variant'
                }
                size={15}
                color="accentForeground"
              />
            </View>
            <Text
              variant="detail"
              color="foregroundSecondary"
              numberOfLines={3}
              className="flex-1">
              <Text variant="detailStrong">{distance}</Text>
              {areaNames && ` · ${areaNames}`}
            </Text>
          </View>
        )}
      </View>
    </PressableCard>
  );
}

/** A place in a list. A press opens its detail. */
export const OpeningCard = memo(OpeningCardView);
