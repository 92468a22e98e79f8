import type {ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import {Text} from '../../components/Text';

const MAX_ILLUSTRATION_SIZE = 320;
const GUTTER_WIDTH = 20;
// The part of the window's height that the bars, the title and the message need.
const RESERVED_HEIGHT = 440;
const MIN_ILLUSTRATION_SIZE = 160;

interface Props {
  title: string;
  message: string;
  renderIllustration(size: number): ReactNode;
  /** False while the panel is scrolled out of view. */
  isActive?: boolean;
}

/** One window-wide page of onboarding. It scrolls where large text overflows it. */
export function Panel({
  title,
  message,
  renderIllustration,
  isActive = true,
}: Props) {
  const {width, height} = useWindowDimensions();
  const illustrationSize = Math.min(
    MAX_ILLUSTRATION_SIZE,
    width - 2 * GUTTER_WIDTH,
    Math.max(height - RESERVED_HEIGHT, MIN_ILLUSTRATION_SIZE),
  );
  return (
    <ScrollView
      aria-hidden={!isActive}
      tabIndex={isActive ? 0 : -1}
      alwaysBounceVertical={false}
      style={{width}}
      contentContainerClassName="grow px-5">
      <View className="grow items-center justify-center py-3">
        {renderIllustration(illustrationSize)}
      </View>
      {/* The native scroll view ignores `aria-hidden`. */}
      <View
        aria-hidden={!isActive}
        aria-live="polite"
        className="min-h-[180px] gap-2.5 pb-2">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="foregroundSecondary">{message}</Text>
      </View>
    </ScrollView>
  );
}
