import {createSocketPush} from '../src/services/socketPush';
import type {Services} from '../src/services/types';
import {
  applyOfflineCondition,
  applyPermissionCondition,
  createConditionalHttp,
  createConditionalLive,
  reportPermissionChanges,
} from './applyConditions';
import {applySetup} from './applySetup';
import type {ConditionStore} from './conditions';
import {createDevServerClient, type DevServerClient} from './devServerClient';
import {FakeBilling} from './FakeBilling';
import {FakePush} from './FakePush';

/** The services that the phone's adapters or the browser's stand-ins supply. */
export type PlatformServices = Omit<
  Services,
  'http' | 'live' | 'push' | 'billing'
>;

/** A running app's services, and the controls that the dev panel has over them. */
export interface DevDevice {
  services: Services & {push: FakePush; billing: FakeBilling};
  conditions: ConditionStore;
  server: DevServerClient;
  /** Reloads the JavaScript bundle. */
  restart(): void;
}

interface DevDeviceOptions {
  apiUrl: string;
  conditions: ConditionStore;
  platformServices: PlatformServices;
  restart(): void;
}

/** Adds the fakes and the simulated conditions to `platformServices`, then runs any pending setup. */
export async function startDevDevice({
  apiUrl,
  conditions,
  platformServices,
  restart,
}: DevDeviceOptions): Promise<DevDevice> {
  const {appState, location, network, notifications, secureStorage} =
    platformServices;
  const server = createDevServerClient(apiUrl);
  const live = createConditionalLive(apiUrl, conditions);
  const services = {
    ...platformServices,
    http: createConditionalHttp(apiUrl, conditions),
    live,
    push: new FakePush(createSocketPush(live, secureStorage)),
    billing: new FakeBilling(
      conditions,
      async () => (await server.getStatus()).now,
    ),
    network: applyOfflineCondition(network, conditions),
    appState: reportPermissionChanges(appState, conditions),
    location: applyPermissionCondition(location, 'location', conditions),
    notifications: applyPermissionCondition(
      notifications,
      'notifications',
      conditions,
    ),
  };

  const {pendingSetup} = conditions.get();
  if (pendingSetup) {
    await conditions.update({pendingSetup: null});
    await applySetup(pendingSetup, services);
  }
  return {services, conditions, server, restart};
}
