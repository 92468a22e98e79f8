import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import {PlaceholderMap} from './PlaceholderMap';

// In a 400 x 232 pt map this circle has a radius of 100 pt: 5 m per point.
const CIRCLE = {lat: 0, lon: 10, radiusM: 500};

function renderMap(props) {
  render(<PlaceholderMap label="Map" circle={CIRCLE} {...props} />, {
    wrapper: GestureHandlerRootView,
  });
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: {layout: {width: 400, height: 232}},
  });
}

async function startDrag(translation) {
  const gesture = createGestureController('map-pin');
  await act(async () => {
    gesture.begin();
    gesture.activate();
    gesture.update(translation);
  });
  return {end: () => act(async () => gesture.end(translation))};
}

test('a static map is one image without a pin', () => {
  renderMap();

  expect(screen.getByRole('img', {name: 'Map'})).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Pin/)).toBeNull();
});

test('an editable map draws a 400 m circle at 80% of its 500 m frame', () => {
  renderMap({circle: {...CIRCLE, radiusM: 400}, onCenterChange: jest.fn()});

  const {style} = screen.getByTestId('map-circle').props;
  expect(StyleSheet.flatten(style).width).toBeCloseTo(160);
});

test('the coordinates follow the pin before it is dropped', async () => {
  const onCenterChange = jest.fn();
  renderMap({onCenterChange});

  await startDrag({translationX: 100, translationY: 0});

  expect(screen.getByText('0.0000, 10.0045')).toBeOnTheScreen();
  expect(onCenterChange).not.toHaveBeenCalled();
});

test('dropping the pin one radius up reports a center 500 m north', async () => {
  const onCenterChange = jest.fn();
  renderMap({onCenterChange});

  const drag = await startDrag({translationX: 0, translationY: -100});
  await drag.end();

  expect(onCenterChange.mock.calls).toEqual([
    [{lat: expect.closeTo(0.0045, 5), lon: 10}],
  ]);
});

test('the pin stops at the edge of the map', async () => {
  renderMap({onCenterChange: jest.fn()});

  await startDrag({translationX: 900, translationY: 0});

  expect(screen.getByText('0.0000, 10.0090')).toBeOnTheScreen();
});

test('the "Move west" accessibility action moves the pin 100 m', () => {
  const onCenterChange = jest.fn();
  renderMap({onCenterChange});

  fireEvent(
    screen.getByLabelText('Pin at 0.0000, 10.0000'),
    'accessibilityAction',
    {nativeEvent: {actionName: 'west'}},
  );

  expect(onCenterChange).toHaveBeenCalledWith({
    lat: expect.closeTo(0, 5),
    lon: expect.closeTo(9.9991, 5),
  });
});

test('the world view has a pin and no circle', () => {
  renderMap({circle: null, onCenterChange: jest.fn()});

  expect(screen.getByLabelText('Pin at 20.0000, 0.0000')).toBeOnTheScreen();
  expect(screen.queryByTestId('map-circle')).toBeNull();
});
