import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type {Area} from '../../../../features/areas/areas';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {DeleteAreaSheet} from '../DeleteAreaSheet';
import {AreaCard} from './AreaCard';

function renderDeleteHint() {
  return (
    <View aria-hidden className="w-28 pl-2.5">
      <View className="flex-1 items-center justify-center gap-1 rounded-2xl bg-danger/tint">
        <Icon name="trash-can-outline" size={24} color="danger" />
        <Text variant="detailStrong" color="danger">
          Delete
        </Text>
      </View>
    </View>
  );
}

interface Props {
  area: Area;
  now: number;
}

/** An area's card. A swipe, a long press or an accessibility action asks to delete it. */
export function AreaRow({area, now}: Props) {
  const navigation = useNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const isSwipingRef = useRef(false);

  // The card moves with a mouse pointer, so releasing a swipe also clicks it.
  const openOverview = () => {
    if (!isSwipingRef.current) {
      navigation.navigate('AreaOverview', {areaId: area.id});
    }
  };
  const cancelDeletion = () => {
    setIsConfirming(false);
    swipeableRef.current?.close();
  };

  return (
    <>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderDeleteHint}
        onSwipeableOpenStartDrag={() => {
          isSwipingRef.current = true;
        }}
        onSwipeableClose={() => {
          isSwipingRef.current = false;
        }}
        onSwipeableWillOpen={() => setIsConfirming(true)}>
        <AreaCard
          area={area}
          now={now}
          onPress={openOverview}
          onDelete={() => setIsConfirming(true)}
        />
      </Swipeable>
      <DeleteAreaSheet
        area={area}
        isVisible={isConfirming}
        onCancel={cancelDeletion}
      />
    </>
  );
}
