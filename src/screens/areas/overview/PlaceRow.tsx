import {useNavigation} from '@react-navigation/native';
import {Pressable, View} from 'react-native';

import {CategoryTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {formatDistance} from '../../../utils/distance';
import type {PlaceItem} from './placeItems';

export const MIN_ROW_HEIGHT = 62;

export function PlaceRow({item}: {item: PlaceItem}) {
  const navigation = useNavigation();
  const distance = formatDistance(item.distanceM);
  return (
    <Pressable
      role="button"
      aria-label={`${item.name}, ${item.detail}, ${distance}`}
      onPress={() => navigation.navigate('PlaceDetail', item.detailParams)}
      style={{minHeight: MIN_ROW_HEIGHT}}
      className="flex-row items-center gap-3 py-2.5 active:opacity-60">
      <CategoryTile category={item.place.category} size={40} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="detail" color="foregroundSecondary" numberOfLines={2}>
          {item.detail}
        </Text>
      </View>
      <Text variant="detailStrong">{distance}</Text>
    </Pressable>
  );
}
