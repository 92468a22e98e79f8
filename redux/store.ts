import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import {feedSlice} from '../features/openings/feedSlice';
import {savedPlacesSlice} from '../features/openings/savedPlacesSlice';
import {permissionsSlice} from '../features/permissions/permissionsSlice';
import {purchasesSlice} from '../features/plans/purchasesSlice';
import {localSlice} from '../features/settings/localSlice';
import {api} from '../features/sync/api';
import {queueSlice} from '../features/sync/queueSlice';
import {serverSlice} from '../features/sync/serverSlice';
import {sessionSlice} from '../features/sync/sessionSlice';
import type {Services} from '../src/services/types';
import {persistState, readStoredState, selectRecords} from './persistence';
import {TaskQueue} from './taskQueue';

const rootReducer = combineSlices(
  api,
  feedSlice,
  localSlice,
  permissionsSlice,
  purchasesSlice,
  queueSlice,
  savedPlacesSlice,
  serverSlice,
  sessionSlice,
);

/** The third argument of every thunk. */
export interface ThunkContext {
  services: Services;
  /** Syncs and changes of membership, which must not overlap. */
  syncTasks: TaskQueue;
  feedTasks: TaskQueue;
  receiptTasks: TaskQueue;
  storageTasks: TaskQueue;
  /** The data last written to each storage record, by record name. */
  writtenRecords: Map<string, unknown>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppStore = ReturnType<typeof createStore>;

/** Creates a store that persists its changes. `storedState` is what storage already holds. */
export function createStore(
  services: Services,
  storedState?: Partial<RootState>,
) {
  const preloadedState = rootReducer(storedState, {type: 'store/created'});
  const context: ThunkContext = {
    services,
    syncTasks: new TaskQueue(),
    feedTasks: new TaskQueue(),
    receiptTasks: new TaskQueue(),
    storageTasks: new TaskQueue(),
    // Rewriting everything replaces the damaged record, so the loss is reported only once.
    writtenRecords: new Map(
      preloadedState.session.hasLostData
        ? []
        : Object.entries(selectRecords(preloadedState)),
    ),
  };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState,
    // The state holds credentials and the user's position.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Both checks walk the whole feed on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
  store.subscribe(() => store.dispatch(persistState()));
  return store;
}

export async function loadStore(services: Services): Promise<AppStore> {
  return createStore(services, await readStoredState(services.storage));
}
