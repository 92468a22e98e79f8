import {Platform} from 'react-native';
import {getLocales, getTimeZone, uses24HourClock} from 'react-native-localize';

import type {DeviceService} from '../types';

const MAX_LABEL_LENGTH = 60;

/** Returns the model. The name that the user gave the device often identifies them. */
function getModelName(): string {
  if (Platform.OS === 'android') {
    return Platform.constants.Model.slice(0, MAX_LABEL_LENGTH) || 'Android';
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createDeviceService(): DeviceService {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    label: getModelName(),
    getLocale: () => getLocales()[0].languageTag,
    getTimeZone,
    uses24HourClock,
  };
}
