import {createSelector} from '@reduxjs/toolkit';

import type {AppThunk, RootState} from '../../redux/store';
import type {PlaceFlagView, ReportReason} from '../../src/api/generated';
import {zReportPlace} from '../../src/api/generated/zod.gen';
import {selectQueue} from '../sync/queueSlice';
import {selectSnapshot} from '../sync/serverSlice';
import {queueOperation} from '../sync/writes';

export const MAX_REPORT_NOTE_LENGTH = zReportPlace.shape.note.maxLength!;

type FlaggedPlace = Pick<PlaceFlagView, 'name' | 'category'>;

/** The server's flags with the queued hides and reports applied, by event id. */
export const selectPlaceFlags = createSelector(
  [(state: RootState) => selectSnapshot(state)?.placeFlags, selectQueue],
  (stored, queue): ReadonlyMap<number, PlaceFlagView> => {
    const flags = new Map(stored?.map(flag => [flag.eventId, flag]));
    for (const {operation, place} of queue) {
      if ('eventId' in operation && place) {
        const {eventId} = operation;
        const flag = flags.get(eventId);
        flags.set(eventId, {
          eventId,
          ...place,
          hidden: 'hidden' in operation ? operation.hidden : !!flag?.hidden,
          reported: operation.type === 'reportPlace' || !!flag?.reported,
        });
      }
    }
    return flags;
  },
);

export function selectPlaceFlag(
  state: RootState,
  eventId: number | null,
): PlaceFlagView | undefined {
  return eventId === null ? undefined : selectPlaceFlags(state).get(eventId);
}

export const selectHiddenPlaces = createSelector([selectPlaceFlags], flags =>
  [...flags.values()]
    .filter(flag => flag.hidden)
    .sort((left, right) => right.eventId - left.eventId),
);

export const setPlaceHidden = (
  eventId: number,
  {name, category}: FlaggedPlace,
  hidden: boolean,
): AppThunk =>
  queueOperation({type: 'setPlaceHidden', eventId, hidden}, {name, category});

export const reportPlace = (
  eventId: number,
  {name, category}: FlaggedPlace,
  {reason, note}: {reason: ReportReason; note: string},
): AppThunk =>
  queueOperation(
    {type: 'reportPlace', eventId, reason, note: note.trim()},
    {name, category},
  );
