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
 * The system reports `denied` both before the first request and after a refusal, so a stored
 * flag tells the two apart. Android reveals "don't ask again" only in the result of a request.
 */
export function createPermissionService({
  name,
  check,
  request,
}: SystemPermission): PermissionService {
  const requestedKey = `awning.permissionRequested.${name}`;
  return {
    async getPermission() {
      const status = STATUSES[await check()];
      const wasRequested = (await storage.getItem(requestedKey)) !== null;
      return status === 'denied' && !wasRequested ? 'undetermined' : status;
    },
    async requestPermission() {
      await storage.setItem(requestedKey, 'true');
      return STATUSES[await request()];
    },
  };
}
