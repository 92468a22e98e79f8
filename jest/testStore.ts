import {CREDENTIALS_KEY} from '../features/devices/credentials';
import {type FeedState, initialFeedState} from '../features/openings/feedSlice';
import type {SavedPlace} from '../features/openings/savedPlacesSlice';
import type {PermissionsState} from '../features/permissions/permissionsSlice';
import {localSlice} from '../features/settings/localSlice';
import {api} from '../features/sync/api';
import type {QueueEntry} from '../features/sync/queueSlice';
import {
  initialSessionState,
  type SessionState,
} from '../features/sync/sessionSlice';
import {startBackgroundTasks} from '../redux/backgroundTasks';
import {persistState, selectRecords} from '../redux/persistence';
import {type RecordName, writeRecord} from '../redux/records';
import {
  type AppStore,
  createStore,
  loadStore,
  type RootState,
} from '../redux/store';
import type {SyncState} from '../src/api/generated';
import {buildSyncState, DEVICE_TOKEN, NOW, SYNC_CODE} from './builders';
import {ScriptedServer} from './ScriptedServer';
import {setSyncReplies} from './syncReplies';
import {createTestServices} from './testServices';

/** By default: an onboarded, online device on Free, with no areas and an empty feed. */
export interface TestState {
  /** What the server last reported; null for a device that has never reached it. */
  snapshot?: Partial<SyncState> | null;
  feed?: Partial<FeedState>;
  queue?: QueueEntry[];
  savedPlaces?: SavedPlace[];
  permissions?: Partial<PermissionsState>;
  local?: Partial<RootState['local']>;
  session?: Partial<SessionState>;
  /** Also fails every request. */
  isOffline?: boolean;
}

const stores: AppStore[] = [];
const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach(stop => stop()));

// Clears RTK Query's cache timers, which would keep the process alive.
afterAll(() =>
  stores.forEach(store => store.dispatch(api.util.resetApiState())),
);

function buildState(state: TestState): Omit<RootState, 'api' | 'purchases'> {
  const snapshot =
    state.snapshot === null ? null : buildSyncState(state.snapshot);
  return {
    server: {
      snapshot,
      syncedAt: snapshot ? Date.parse(NOW) : 0,
      clockOffsetMs: 0,
    },
    queue: state.queue ?? [],
    savedPlaces: state.savedPlaces ?? [],
    feed: {
      ...initialFeedState,
      ...(snapshot && {updatedAt: Date.parse(NOW), isStale: false}),
      ...state.feed,
    },
    permissions: {
      notifications: 'granted',
      location: state.permissions?.position ? 'granted' : 'undetermined',
      position: null,
      ...state.permissions,
    },
    local: {...localSlice.getInitialState(), isOnboarded: true, ...state.local},
    session: {
      ...initialSessionState,
      credentials: snapshot && {
        deviceToken: DEVICE_TOKEN,
        membership: {
          syncSetId: snapshot.syncSetId,
          deviceId: snapshot.deviceId,
          syncCode: SYNC_CODE,
        },
        isJoining: false,
      },
      isServerReachable: !state.isOffline,
      ...state.session,
    },
  };
}

/** Returns a store in `state`. Nothing syncs until the test calls `startTasks` or a thunk. */
export function createTestStore(state: TestState = {}) {
  const preloadedState = buildState(state);
  const server = new ScriptedServer();
  server.isOffline = state.isOffline ?? false;
  const {services, events} = createTestServices(
    server.http,
    preloadedState.permissions,
  );
  const {credentials} = preloadedState.session;
  if (credentials) {
    services.secureStorage.rows.set(
      CREDENTIALS_KEY,
      JSON.stringify(credentials),
    );
  }
  const store = createStore(services, preloadedState);
  stores.push(store);
  return {store, services, server, events};
}

export type TestContext = ReturnType<typeof createTestStore>;

/** Like `createTestStore`, with `state` also in storage, as an earlier launch leaves it. */
export async function createStoredContext(
  state?: TestState,
): Promise<TestContext> {
  const context = createTestStore(state);
  const records = selectRecords(context.store.getState());
  for (const name of Object.keys(records) as RecordName[]) {
    await writeRecord(context.services.storage, name, records[name]!);
  }
  return context;
}

/** Starts the store's background tasks, and stops them after the test. */
export function startTasks(store: AppStore): () => void {
  const stop = store.dispatch(startBackgroundTasks());
  stopFunctions.push(stop);
  return stop;
}

/** Like `createTestStore`, with a server that accepts every sync and reports `state.snapshot`. */
export function createSyncingStore(state: TestState = {}): TestContext {
  const context = createTestStore(state);
  setSyncReplies(context.server, state.snapshot ?? undefined);
  return context;
}

/** Returns the store of the next launch, which has only what `context` wrote to storage. */
export async function relaunchApp({store, services}: TestContext) {
  await store.dispatch(persistState());
  const nextStore = await loadStore(services);
  stores.push(nextStore);
  return nextStore;
}

/** Runs everything that is due within `durationMs`. Requires fake timers. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}
