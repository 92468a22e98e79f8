import NetInfo from '@react-native-community/netinfo';

import type {NetworkService} from '../types';

export function createNetworkService(): NetworkService {
  // The default reachability probe contacts a Google host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while the status is unknown.
    onChange: handler =>
      NetInfo.addEventListener(state => handler(state.isConnected !== false)),
  };
}
