import {nanoid} from 'nanoid';
import * as z from 'zod';

import type {AppThunk, RootState} from '../../redux/store';
import {ApiError} from '../../src/api/errors';
import type {LiveCredentials} from '../../src/api/generated';
import {zMembership} from '../../src/api/generated/zod.gen';
import {credentialsChanged} from '../sync/sessionSlice';
import {requeueRestoredData} from './backup';

export const CREDENTIALS_KEY = 'awning.credentials';
const DEVICE_TOKEN_LENGTH = 43;

const zCredentials = z.object({
  deviceToken: z.string(),
  /** Null until the server has confirmed a sync set. */
  membership: zMembership.nullable(),
  /** A join was sent and its outcome is unknown, so `membership` may be outdated. */
  isJoining: z.boolean(),
});

export type Credentials = z.infer<typeof zCredentials>;

function throwKeychainError(): never {
  throw new ApiError('keychain_unavailable');
}

/** Returns the credentials of the confirmed membership, if there is one. */
export function selectMembership(state: RootState): LiveCredentials | null {
  const {credentials} = state.session;
  return credentials?.membership && !credentials.isJoining
    ? {
        syncCode: credentials.membership.syncCode,
        deviceToken: credentials.deviceToken,
      }
    : null;
}

export const saveCredentials =
  (credentials: Credentials): AppThunk<Promise<Credentials>> =>
  async (dispatch, _getState, {services}) => {
    await services.secureStorage
      .setItem(CREDENTIALS_KEY, JSON.stringify(credentials))
      .catch(throwKeychainError);
    dispatch(credentialsChanged(credentials));
    return credentials;
  };

/** Stores a new device token. It is stored before its first use, so no set is orphaned. */
export const resetCredentials = (): AppThunk<Promise<Credentials>> =>
  saveCredentials({
    deviceToken: nanoid(DEVICE_TOKEN_LENGTH),
    membership: null,
    isJoining: false,
  });

/** Only an empty keychain starts a new identity. An unreadable one throws. */
export const loadCredentials =
  (): AppThunk<Promise<Credentials>> =>
  async (dispatch, getState, {services}) => {
    const cached = getState().session.credentials;
    if (cached) {
      return cached;
    }
    const text = await services.secureStorage
      .getItem(CREDENTIALS_KEY)
      .catch(throwKeychainError);
    if (text === null) {
      await dispatch(requeueRestoredData());
      return dispatch(resetCredentials());
    }
    const credentials = zCredentials.parse(JSON.parse(text));
    dispatch(credentialsChanged(credentials));
    return credentials;
  };

/** Stores the set's current code, which changes whenever a device is removed. */
export const saveSyncCode =
  (syncCode: string): AppThunk<Promise<void>> =>
  async dispatch => {
    const credentials = await dispatch(loadCredentials());
    const {membership} = credentials;
    if (membership && membership.syncCode !== syncCode) {
      await dispatch(
        saveCredentials({
          ...credentials,
          membership: {...membership, syncCode},
        }),
      );
    }
  };
