import {useEffect, useState} from 'react';

import {selectFeed} from '../../../features/openings/feedSlice';
import {useAppSelector} from '../../../redux/hooks';
import type {RootState} from '../../../redux/store';

const HIGHLIGHT_DURATION_MS = 8000;

/** Returns null until the feed has loaded, and 0 for an empty feed. */
function selectNewestDebutTime(state: RootState): number | null {
  const {items, updatedAt} = selectFeed(state);
  if (updatedAt === null) {
    return null;
  }
  return items.length > 0 ? Date.parse(items[0].debutAt) : 0;
}

/**
 * Returns the debut time, in epoch milliseconds, after which a card counts as a live
 * arrival. It catches up once the top of the feed has been visible for a few seconds.
 */
export function useSeenUntil(isTopVisible: boolean): number {
  const newestTime = useAppSelector(selectNewestDebutTime);
  const [seenUntil, setSeenUntil] = useState(newestTime);

  useEffect(() => {
    if (newestTime === null || seenUntil === null) {
      // The first page, also after joining another set, is not an arrival.
      setSeenUntil(newestTime);
    } else if (isTopVisible && newestTime > seenUntil) {
      const timer = setTimeout(
        () => setSeenUntil(newestTime),
        HIGHLIGHT_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isTopVisible, newestTime, seenUntil]);

  return seenUntil ?? Infinity;
}
