import {createSelector} from '@reduxjs/toolkit';
import {nanoid} from 'nanoid';

import type {AppThunk, RootState} from '../../redux/store';
import type {AreaFields, AreaView} from '../../src/api/generated';
import {selectPlanStatus} from '../plans/planStatus';
import {
  getAreaTarget,
  type QueueEntry,
  selectQueue,
  writeDiscarded,
} from '../sync/queueSlice';
import {selectSnapshot} from '../sync/serverSlice';
import {
  getWriteStatus,
  queueOperation,
  selectIsSyncFailing,
  type WriteStatus,
} from '../sync/writes';

export interface Area extends AreaView {
  write: WriteStatus;
  /** False for an area that exists only in the queue, and so is not watched. */
  isOnServer: boolean;
}

function applyQueue(stored: AreaView[], queue: QueueEntry[]): AreaView[] {
  const areas = new Map(stored.map(area => [area.id, area]));
  for (const {operation, rejection} of queue) {
    if (operation.type === 'deleteArea' && !rejection) {
      areas.delete(operation.areaId);
    } else if ('area' in operation) {
      const {areaId: id, area, updatedAt} = operation;
      areas.set(id, {
        id,
        createdAt: updatedAt,
        paused: false,
        watchStatus: {placeCount: null, lastCheckedAt: null, isDelayed: false},
        recentOpeningCount: 0,
        ...areas.get(id),
        ...area,
        updatedAt,
      });
    }
  }
  return [...areas.values()];
}

/** The server's areas with the queued writes applied, oldest first. */
export const selectAreas = createSelector(
  [selectSnapshot, selectQueue, selectIsSyncFailing],
  (snapshot, queue, isSyncFailing): Area[] => {
    const stored = snapshot?.areas ?? [];
    return applyQueue(stored, queue).map(area => ({
      ...area,
      write: getWriteStatus(queue, getAreaTarget(area.id), isSyncFailing),
      isOnServer: stored.some(({id}) => id === area.id),
    }));
  },
);

export function selectArea(
  state: RootState,
  areaId: string | undefined,
): Area | undefined {
  return selectAreas(state).find(area => area.id === areaId);
}

function isRefused(area: Area): boolean {
  return !area.isOnServer && area.write.state === 'rejected';
}

/** `count` includes paused areas, so it can exceed `limit`. */
export const selectAreaUsage = createSelector(
  [selectAreas, selectPlanStatus],
  (areas, {areaLimit}) => {
    const count = areas.filter(area => !isRefused(area)).length;
    return {count, limit: areaLimit, isAtLimit: count >= areaLimit};
  },
);

/** Updates the area `areaId`, or creates one, and returns the saved area's id. */
export const saveArea =
  (fields: AreaFields, areaId?: string): AppThunk<string> =>
  (dispatch, getState) => {
    const area = selectArea(getState(), areaId);
    if (area && !isRefused(area)) {
      dispatch(
        queueOperation({type: 'updateArea', areaId: area.id, area: fields}),
      );
      return area.id;
    }
    // An area that the server refused, or that another device deleted, is saved as a new one.
    if (area) {
      dispatch(writeDiscarded(area.write.target));
    }
    const newId = nanoid();
    dispatch(queueOperation({type: 'createArea', areaId: newId, area: fields}));
    return newId;
  };

export const deleteArea = (areaId: string): AppThunk =>
  queueOperation({type: 'deleteArea', areaId});
