import {
  CREDENTIALS_KEY,
  saveCredentials,
} from '../features/devices/credentials';
import {registerDevice} from '../features/devices/membership';
import {onboardingCompleted} from '../features/settings/localSlice';
import {persistState, selectRecords} from '../redux/persistence';
import {getRecordKey, type RecordName} from '../redux/records';
import {createStore} from '../redux/store';
import type {Services} from '../src/services/types';
import type {Setup} from './conditions';

/** Erases the app's stored data and writes that of `setup`. The app must not be running. */
export async function applySetup(
  setup: Setup,
  services: Services,
): Promise<void> {
  const {dispatch, getState} = createStore(services);
  for (const name of Object.keys(selectRecords(getState()))) {
    await services.storage.removeItem(getRecordKey(name as RecordName));
  }
  await services.secureStorage.removeItem(CREDENTIALS_KEY);

  if (setup.type === 'member') {
    const {syncCode, deviceToken} = setup;
    if (deviceToken) {
      await dispatch(
        saveCredentials({deviceToken, membership: null, isJoining: false}),
      );
    }
    await dispatch(registerDevice(syncCode));
    dispatch(onboardingCompleted());
    await dispatch(persistState());
  }
}
