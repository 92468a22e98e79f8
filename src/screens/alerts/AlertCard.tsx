import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import type {PushKind, PushSummary} from '../../api/generated';
import {Card, PressableCard} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {useServices} from '../../services/ServicesContext';
import type {ColorName} from '../../theme/colors';
import {formatTime} from '../../utils/dates';

interface PushKindDetails {
  label: string;
  icon: IconName;
  color: ColorName;
}

const PUSH_KIND_DETAILS: Record<PushKind, PushKindDetails> = {
  opening: {label: 'Opening', icon: 'storefront', color: 'success'},
  heads_up: {label: 'Heads-up', icon: 'calendar-star', color: 'warning'},
  digest: {
    label: 'Digest',
    icon: 'newspaper-variant',
    color: 'accentForeground',
  },
  test: {label: 'Test', icon: 'bell-ring', color: 'foregroundSecondary'},
};

const CARD_CLASSES = 'flex-row items-start gap-3.5 p-3.5';

/** A past notification. A press opens what the notification itself opened. */
export function AlertCard({push}: {push: PushSummary}) {
  const navigation = useNavigation();
  const {device} = useServices();
  const {label, icon, color} = PUSH_KIND_DETAILS[push.kind];
  const time = formatTime(push.sentAt, device.uses24HourClock());

  const openPlaces = () =>
    push.eventId === null
      ? navigation.navigate('AlertDetail', {pushId: push.id})
      : navigation.navigate('PlaceDetail', {eventId: push.eventId});

  const content = (
    <>
      <IconTile icon={icon} color={color} size={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="overline" color={color}>
            {label}
          </Text>
          <Text variant="detail" color="foregroundSecondary">
            {time}
          </Text>
        </View>
        <Text variant="cardTitle" numberOfLines={3}>
          {push.title}
        </Text>
        <Text variant="detail" color="foregroundSecondary" numberOfLines={3}>
          {push.body}
        </Text>
      </View>
    </>
  );

  return push.kind === 'test' ? (
    <Card accessible className={CARD_CLASSES}>
      {content}
    </Card>
  ) : (
    <PressableCard
      label={[push.title, push.body, label, time].join(', ')}
      onPress={openPlaces}
      className={CARD_CLASSES}>
      {content}
    </PressableCard>
  );
}
