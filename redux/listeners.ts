import {addListener, type UnknownAction} from '@reduxjs/toolkit';

import type {Unsubscribe} from '../src/services/types';
import type {AppDispatch, AppThunk, RootState} from './store';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/** Calls `handler` after each action for which `predicate` holds. */
export const subscribeToActions =
  (
    predicate: (
      action: UnknownAction,
      state: RootState,
      previousState: RootState,
    ) => boolean,
    handler: () => void,
  ): AppThunk<Unsubscribe> =>
  dispatch =>
    // The listener middleware returns the unsubscribe function in place of the action.
    dispatch(
      addAppListener({predicate, effect: () => handler()}),
    ) as unknown as Unsubscribe;

/** Calls `handler` after each action that changes the result of `selector`. */
export const subscribeToChanges = (
  selector: (state: RootState) => unknown,
  handler: () => void,
): AppThunk<Unsubscribe> =>
  subscribeToActions(
    (_action, state, previousState) =>
      selector(state) !== selector(previousState),
    handler,
  );

export function combineSubscriptions(
  ...subscriptions: Unsubscribe[]
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
