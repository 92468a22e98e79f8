import {Pressable, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';

const THUMB_TRAVEL = 20;
const THUMB_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 150,
} as const;

function SwitchTrack({isOn}: {isOn: boolean}) {
  const isMotionReduced = useReducedMotion();
  const thumbPosition = {transform: [{translateX: isOn ? THUMB_TRAVEL : 0}]};
  return (
    <View
      className={`w-[50px] rounded-full p-0.5 ${
        isOn ? 'bg-accent' : 'bg-foreground-secondary/50'
      }`}>
      <Animated.View
        style={[thumbPosition, !isMotionReduced && THUMB_TRANSITION]}>
        <View className="size-[26px] rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A list row that is one switch, so all of it is the touch target. */
export function SwitchRow({isOn, onChange, ...rowProps}: Props) {
  return (
    <Pressable
      role="switch"
      aria-label={`${rowProps.title}, ${rowProps.subtitle}`}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="active:opacity-60">
      <ListRow {...rowProps} trailing={<SwitchTrack isOn={isOn} />} />
    </Pressable>
  );
}
