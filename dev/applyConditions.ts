import {AxiosError} from 'axios';

import {createHttpClient} from '../src/services/httpClient';
import {createLiveConnection} from '../src/services/liveConnection';
import type {
  AppStateService,
  LiveConnection,
  NetworkService,
  PermissionService,
} from '../src/services/types';
import type {ConditionStore, PermissionName} from './conditions';

/** Returns the app's HTTP client, whose requests fail while `isOffline` is set. */
export function createConditionalHttp(
  apiUrl: string,
  conditions: ConditionStore,
) {
  const http = createHttpClient(apiUrl);
  http.interceptors.request.use(config => {
    if (conditions.get().isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
  return http;
}

/** Returns the app's live connection, which drops and refuses while `isOffline` is set. */
export function createConditionalLive(
  apiUrl: string,
  conditions: ConditionStore,
): LiveConnection {
  const live = createLiveConnection(apiUrl);
  return {
    onMessage: live.onMessage,
    open(credentials, onClose) {
      if (conditions.get().isOffline) {
        const timer = setTimeout(() => onClose(''), 0);
        return () => clearTimeout(timer);
      }
      const closeSocket = live.open(credentials, handleClose);
      const unsubscribe = conditions.subscribe(({isOffline}) => {
        if (isOffline) {
          handleClose('');
        }
      });
      function closeConnection() {
        unsubscribe();
        closeSocket();
      }
      function handleClose(reason: string) {
        closeConnection();
        onClose(reason);
      }
      return closeConnection;
    },
  };
}

export function applyOfflineCondition(
  network: NetworkService,
  conditions: ConditionStore,
): NetworkService {
  return {
    onChange(handler) {
      let isConnected = true;
      const reportStatus = () =>
        handler(isConnected && !conditions.get().isOffline);
      const unsubscribeNetwork = network.onChange(value => {
        isConnected = value;
        reportStatus();
      });
      const unsubscribeConditions = conditions.subscribe(changes => {
        if ('isOffline' in changes) {
          reportStatus();
        }
      });
      return () => {
        unsubscribeNetwork();
        unsubscribeConditions();
      };
    },
  };
}

export function applyPermissionCondition<Service extends PermissionService>(
  service: Service,
  name: PermissionName,
  conditions: ConditionStore,
): Service {
  const getOverride = () => conditions.get().permissions[name];
  return {
    ...service,
    getPermission: async () => getOverride() ?? service.getPermission(),
    async requestPermission() {
      const override = getOverride() ?? 'undetermined';
      return override === 'undetermined'
        ? service.requestPermission()
        : override;
    },
  };
}

/** Reports a permission change as a return from the system settings, where a user makes it. */
export function reportPermissionChanges(
  appState: AppStateService,
  conditions: ConditionStore,
): AppStateService {
  return {
    onChange(handler) {
      const unsubscribeAppState = appState.onChange(handler);
      const unsubscribeConditions = conditions.subscribe(changes => {
        if (changes.permissions) {
          handler(false);
          handler(true);
        }
      });
      return () => {
        unsubscribeAppState();
        unsubscribeConditions();
      };
    },
  };
}
