import Clipboard from '@react-native-clipboard/clipboard';
import {Linking, Platform} from 'react-native';
import Config from 'react-native-config';

import {createNativeServices} from '.';
import {GoogleMap} from './GoogleMap';

jest.mock('./GoogleMap', () => ({GoogleMap: () => null}));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('react-native-keychain', () => ({}));

beforeEach(() => {
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({Model: 'Pixel 9'});
});

test('offers the Google map with a Maps key', () => {
  Config.GOOGLE_MAPS_API_KEY = 'key';

  expect(createNativeServices().Map).toBe(GoogleMap);
});

test('offers no map without a Maps key', () => {
  Config.GOOGLE_MAPS_API_KEY = '';

  expect(createNativeServices().Map).toBeNull();
});

test('copies text to the clipboard', () => {
  createNativeServices().clipboard.copyText('Kiln');

  expect(Clipboard.setString).toHaveBeenCalledWith('Kiln');
});

test('rejects a URL that no app handles', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('no handler'));

  await expect(createNativeServices().links.openUrl('tel:1')).rejects.toThrow(
    'no handler',
  );
});

test('reads back a stored value', async () => {
  await createNativeServices().storage.setItem('key', 'value');

  expect(await createNativeServices().storage.getItem('key')).toBe('value');
});
