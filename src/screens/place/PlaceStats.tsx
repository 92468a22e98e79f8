import {View} from 'react-native';

import type {PlaceEntry} from '../../../features/openings/entries';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {formatRelativeTime} from '../../utils/dates';
import {formatDistance} from '../../utils/distance';
import {formatOpeningDate} from '../../utils/places';
import {capitalize} from '../../utils/text';

const DATE_LABELS = {
  preopening: 'Opens',
  open: 'Opened',
  withdrawn: 'Was due',
};

function getStats(entry: PlaceEntry, now: number) {
  const {eventId, state, place, areas, userDistanceM} = entry;
  const openingDate =
    formatOpeningDate(place, now) ?? (state === 'preopening' && 'No date yet');
  return [
    openingDate && {label: DATE_LABELS[state], value: openingDate},
    areas[0] && {
      label: `From ${areas[0].name}`,
      value: formatDistance(areas[0].distanceM),
    },
    userDistanceM !== null && {
      label: 'From you',
      value: formatDistance(userDistanceM),
    },
    // Without an opening, `firstSeenAt` only records when the area was first checked.
    eventId !== null && {
      label: 'First seen',
      value: formatRelativeTime(
        entry.formerName ? entry.debutAt : place.firstSeenAt,
        now,
      ),
    },
  ].flatMap(stat => stat || []);
}

export function PlaceStats({entry}: {entry: PlaceEntry}) {
  const stats = getStats(entry, useNow());
  if (stats.length === 0) {
    return null;
  }
  // Four values do not fit one row, so they form two columns.
  const widthClass = stats.length === 4 ? 'w-[45%]' : 'max-w-full';
  return (
    <Card className="flex-row flex-wrap gap-x-3 gap-y-3 p-3.5">
      {stats.map(({label, value}, index) => (
        <View key={index} accessible className={`grow gap-0.5 ${widthClass}`}>
          <Text
            variant="overline"
            color="foregroundSecondary"
            numberOfLines={1}
            className="max-w-40">
            {label}
          </Text>
          <Text variant="cardTitle">{capitalize(value)}</Text>
        </View>
      ))}
    </Card>
  );
}
