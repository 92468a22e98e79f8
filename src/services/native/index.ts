import Clipboard from '@react-native-clipboard/clipboard';
import {Linking} from 'react-native';

import {appState} from '../appState';
import type {Services} from '../types';
import {hasMapsKey} from './buildSettings';
import {createDeviceService} from './device';
import {GoogleMap} from './GoogleMap';
import {location} from './location';
import {createNetworkService} from './network';
import {createNotificationService} from './notifications';
import {secureStorage} from './secureStorage';
import {share} from './share';
import {storage} from './storage';
import {TimePicker} from './TimePicker';

type NativeServices = Omit<Services, 'http' | 'live' | 'push' | 'billing'>;

/** Returns the services that the phone provides, in debug and release builds alike. */
export function createNativeServices(): NativeServices {
  return {
    notifications: createNotificationService(),
    storage,
    secureStorage,
    network: createNetworkService(),
    appState,
    location,
    clipboard: {copyText: text => Clipboard.setString(text)},
    share,
    links: {
      openUrl: url => Linking.openURL(url),
      openSettings: () => Linking.openSettings(),
    },
    clock: {now: Date.now},
    device: createDeviceService(),
    Map: hasMapsKey() ? GoogleMap : null,
    TimePicker,
  };
}
