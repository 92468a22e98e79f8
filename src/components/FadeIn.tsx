import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

const FADE_IN = {
  animationName: {
    from: {opacity: 0, transform: [{translateY: 16}]},
    to: {opacity: 1, transform: [{translateY: 0}]},
  },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
} as const;

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fades and lifts its children into position on mount, unless Reduce Motion is on. */
export function FadeIn({children, style}: Props) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[style, !isMotionReduced && FADE_IN]}>
      {children}
    </Animated.View>
  );
}
