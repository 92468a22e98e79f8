import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {check, PERMISSIONS, request} from 'react-native-permissions';

import type {LocationService} from '../types';
import {createPermissionService} from './permissions';

const PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;

export const location: LocationService = {
  ...createPermissionService({
    name: 'location',
    check: () => check(PERMISSION),
    request: () => request(PERMISSION),
  }),
  getPosition: () =>
    new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude}),
        ({code, message}) =>
          reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
        {
          accuracy: {android: 'balanced', ios: 'hundredMeters'},
          timeout: 10_000,
          maximumAge: 60_000,
          // The feed reads the position on every return to the app, which must not prompt.
          showLocationDialog: false,
        },
      ),
    ),
};
