import {createEmitter} from '../src/services/emitter';
import type {
  KeyValueStorage,
  PermissionStatus,
  Unsubscribe,
} from '../src/services/types';

export const CONDITIONS_KEY = 'awning.dev.conditions';

export type PermissionName = 'notifications' | 'location';

export type BillingOutcome =
  | 'success'
  | 'cancel'
  | 'refusal'
  | 'offline'
  | 'unavailable'
  | 'pending';

/** What the app's stored data is replaced with at the next start. */
export type Setup =
  | {type: 'freshInstall'}
  | {type: 'member'; syncCode: string; deviceToken?: string};

/** The simulated circumstances of one device. They survive a restart. */
export interface Conditions {
  isOffline: boolean;
  /** An absent permission is left to the operating system. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  billingOutcome: BillingOutcome;
  /** The subscription in the simulated store account. */
  receipt: string | null;
  pendingSetup: Setup | null;
}

export const DEFAULT_CONDITIONS: Conditions = {
  isOffline: false,
  permissions: {},
  billingOutcome: 'success',
  receipt: null,
  pendingSetup: null,
};

export interface ConditionStore {
  get(): Conditions;
  update(changes: Partial<Conditions>): Promise<void>;
  setPermissions(permissions: Conditions['permissions']): Promise<void>;
  /** Calls `handler` with the changed fields after each update. */
  subscribe(handler: (changes: Partial<Conditions>) => void): Unsubscribe;
}

export async function loadConditionStore(
  storage: KeyValueStorage,
): Promise<ConditionStore> {
  const updates = createEmitter<Partial<Conditions>>();
  let conditions: Conditions = {
    ...DEFAULT_CONDITIONS,
    ...JSON.parse((await storage.getItem(CONDITIONS_KEY)) ?? '{}'),
  };

  function update(changes: Partial<Conditions>) {
    conditions = {...conditions, ...changes};
    updates.emit(changes);
    return storage.setItem(CONDITIONS_KEY, JSON.stringify(conditions));
  }

  return {
    get: () => conditions,
    update,
    setPermissions: permissions =>
      update({permissions: {...conditions.permissions, ...permissions}}),
    subscribe: updates.subscribe,
  };
}
