import {Platform} from 'react-native';
import {getLocales} from 'react-native-localize';

import {createDeviceService} from './device';

function setModel(model) {
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({Model: model});
}

test('labels the device with its model', () => {
  setModel('Pixel 9');

  expect(createDeviceService().label).toBe(
    Platform.select({ios: 'iPhone', android: 'Pixel 9'}),
  );
});

test("keeps the label within the API's limit", () => {
  setModel('x'.repeat(100));

  expect(createDeviceService().label.length).toBeLessThanOrEqual(60);
});

test('reports the preferred locale', () => {
  setModel('Pixel 9');
  getLocales.mockReturnValue([{languageTag: 'de-AT'}, {languageTag: 'en-GB'}]);

  expect(createDeviceService().getLocale()).toBe('de-AT');
});
