import {useState} from 'react';
import type {ScrollViewProps} from 'react-native';

const SCROLL_THROTTLE_MS = 32;

/** Tells whether the scroll view that receives `scrollProps` is beyond `offset` points. */
export function useScrolledPast(offset: number) {
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> =
    {
      scrollEventThrottle: SCROLL_THROTTLE_MS,
      onScroll: event =>
        setIsScrolled(event.nativeEvent.contentOffset.y > offset),
    };
  return {isScrolled, scrollProps};
}
