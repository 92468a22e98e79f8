import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform, StyleSheet, View} from 'react-native';

import {renderScreen} from '../../jest/renderScreen';
import {Screen} from './Screen';

const KEYBOARD_EVENT = Platform.select({
  ios: 'keyboardWillShow',
  android: 'keyboardDidShow',
});

test('the content fills the screen and ends at the top of the keyboard', async () => {
  await renderScreen(() => (
    <Screen>
      <View testID="content" />
    </Screen>
  ));
  const getContainer = () =>
    screen.root.findAll(
      node =>
        node.type === 'View' &&
        node.props.children?.props?.testID === 'content',
    )[0];

  await act(async () => {
    await getContainer().props.onLayout({
      persist() {},
      nativeEvent: {layout: {y: 50, height: 750}},
    });
    DeviceEventEmitter.emit(KEYBOARD_EVENT, {endCoordinates: {screenY: 500}});
  });

  expect(StyleSheet.flatten(getContainer().props.style)).toMatchObject({
    flexGrow: 1,
    paddingBottom: 300,
  });
});
