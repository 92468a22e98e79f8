import type {ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

const PULSE = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.5}},
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface Props {
  /** What is loading, such as "Loading plans". */
  label: string;
  children: ReactNode;
}

/** Pulses a layout of `SkeletonBlock`s and announces it as one progress indicator. */
export function Skeleton({label, children}: Props) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={!isMotionReduced && PULSE}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({className}: {className: string}) {
  return <View className={`rounded-lg bg-surface-raised ${className}`} />;
}
