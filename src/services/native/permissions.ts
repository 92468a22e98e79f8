import {Platform} from 'react-native';
import type {PermissionStatus as SystemStatus} from 'react-native-permissions';

import type {PermissionService, PermissionStatus} from '../types';
import {storage} from './storage';

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

interface SystemPermission {
  name: string;
  check(): Promise<SystemStatus>;
  request(): Promise<SystemStatus>;
}

/**
 * A check reports `denied` for a permission that was never requested. On Android it also does
 * after a refusal and after "don't ask again", so the result of the last request is stored.
 */
export function createPermissionService({
  name,
  check,
  request,
}: SystemPermission): PermissionService {
  const resultKey = `awning.permissionResult.${name}`;
  // The end of a prompt starts a check, which can read storage before the result is written.
  let sessionResult: PermissionStatus | undefined;

  return {
    async getPermission() {
      const status = STATUSES[await check()];
      if (status !== 'denied') {
        return status;
      }
      const storedResult = await storage.getItem(resultKey);
      const lastResult = sessionResult ?? storedResult;
      if (Platform.OS === 'ios' || lastResult === null) {
        return 'undetermined';
      }
      return lastResult === 'blocked' ? 'blocked' : 'denied';
    },
    async requestPermission() {
      const result = STATUSES[await request()];
      sessionResult = result;
      // A full disk must not lose the user's answer for this session.
      await storage.setItem(resultKey, result).catch(() => {});
      return result;
    },
  };
}
