import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {request} from 'react-native-permissions';

import {location} from './location';

test('requests the least permission of the platform', async () => {
  await location.requestPermission();

  expect(request).toHaveBeenCalledWith(
    Platform.select({
      ios: 'ios.permission.LOCATION_WHEN_IN_USE',
      android: 'android.permission.ACCESS_COARSE_LOCATION',
    }),
  );
});

test('returns the coordinates of the position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 52.5, longitude: 13.4, accuracy: 100}}),
  );

  expect(await location.getPosition()).toEqual({lat: 52.5, lon: 13.4});
});

test('rejects with the code of a failure', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code: 3, message: 'Location request timed out.'}),
  );

  await expect(location.getPosition()).rejects.toThrow('code 3');
});
