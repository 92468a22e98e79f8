import {fireEvent, render, screen} from '@testing-library/react-native';

import * as themeColors from '../../theme/colors';
import tokens from '../../theme/tokens.json';
import {GoogleMap} from './GoogleMap';

const mockAnimateCamera = jest.fn();

// As in the library, the map mounts its children only after `onMapReady`.
jest.mock('react-native-maps', () => {
  const {useImperativeHandle, useState} = require('react');
  const {View} = require('react-native');

  function MapView({ref, children, onMapReady, ...props}) {
    const [isReady, setIsReady] = useState(false);
    useImperativeHandle(ref, () => ({animateCamera: mockAnimateCamera}));
    const handleReady = () => {
      setIsReady(true);
      onMapReady();
    };
    return (
      <View testID="map" onMapReady={handleReady} {...props}>
        {isReady && children}
      </View>
    );
  }

  return {
    __esModule: true,
    default: MapView,
    PROVIDER_GOOGLE: 'google',
    Circle: props => <View testID="circle" {...props} />,
    Marker: props => <View testID="marker" {...props} />,
    Polyline: props => <View testID="polyline" {...props} />,
  };
});

const CIRCLE = {lat: 52.5, lon: 13.4, radiusM: 500};
const CAFE = {id: 'node/1', category: 'cafe', lat: 52.501, lon: 13.401};

const getMap = () => screen.getByTestId('map');

function renderMap(props, {isReady = true} = {}) {
  render(<GoogleMap label="Map" circle={CIRCLE} {...props} />);
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: {layout: {width: 512, height: 232}},
  });
  if (isReady) {
    fireEvent(getMap(), 'mapReady');
  }
}

beforeEach(() => {
  mockAnimateCamera.mockClear();
  jest.spyOn(themeColors, 'useColors').mockReturnValue(tokens.light);
});

test('uses the Google provider without the Android toolbar', () => {
  renderMap();

  expect(getMap().props).toMatchObject({
    provider: 'google',
    toolbarEnabled: false,
  });
});

test.each(['light', 'dark'])('styles the map for the %s scheme', scheme => {
  themeColors.useColors.mockReturnValue(tokens[scheme]);

  renderMap();

  expect(getMap().props.customMapStyle).toContainEqual({
    elementType: 'geometry',
    stylers: [{color: tokens[scheme].mapPlaceholder}],
  });
});

test('a static map draws the circle, the place and the line between them', () => {
  renderMap({markers: [CAFE], showsDistanceLines: true});

  const center = {latitude: 52.5, longitude: 13.4};
  const cafe = {latitude: 52.501, longitude: 13.401};
  expect(screen.getByTestId('circle').props).toMatchObject({
    center,
    radius: 500,
  });
  expect(screen.getByTestId('polyline')).toHaveProp('coordinates', [
    center,
    cafe,
  ]);
  expect(
    screen.getAllByTestId('marker').map(marker => marker.props.coordinate),
  ).toEqual([center, cafe]);
  expect(getMap()).toHaveProp('scrollEnabled', false);
});

test('without a circle the camera starts on the whole world', () => {
  renderMap({circle: null, onCenterChange: jest.fn()});

  expect(getMap().props.initialCamera.zoom).toBe(1);
  expect(screen.getByLabelText('Pin')).toHaveProp('draggable', true);
});

test('sends no camera command before the map is ready', () => {
  renderMap({}, {isReady: false});

  expect(mockAnimateCamera).not.toHaveBeenCalled();
});

test('the camera follows a circle that moves to the antimeridian', () => {
  renderMap();

  screen.rerender(
    <GoogleMap label="Map" circle={{lat: -16.8, lon: 180, radiusM: 500}} />,
  );

  expect(mockAnimateCamera.mock.lastCall[0]).toMatchObject({
    center: {latitude: -16.8, longitude: 180},
    zoom: expect.closeTo(14.9, 1),
  });
});

test('dropping the pin reports its coordinates, clamped to latitude 85', () => {
  const onCenterChange = jest.fn();
  renderMap({onCenterChange});

  fireEvent(screen.getByLabelText('Pin'), 'dragEnd', {
    nativeEvent: {coordinate: {latitude: 85.04, longitude: 13}},
  });

  expect(onCenterChange).toHaveBeenCalledWith({lat: 85, lon: 13});
});

test.each([
  ['press', [[{lat: 48, lon: 2}]]],
  ['marker-press', []],
])('a %s event on the map reports %j', (action, expectedCalls) => {
  const onCenterChange = jest.fn();
  renderMap({onCenterChange});

  fireEvent(getMap(), 'press', {
    nativeEvent: {action, coordinate: {latitude: 48, longitude: 2}},
  });

  expect(onCenterChange.mock.calls).toEqual(expectedCalls);
});

test('a marker stops redrawing its bitmap after layout', () => {
  renderMap({onCenterChange: jest.fn()});
  const pin = screen.getByLabelText('Pin');
  expect(pin).toHaveProp('tracksViewChanges', true);

  fireEvent(pin.children[0], 'layout');

  expect(pin).toHaveProp('tracksViewChanges', false);
});
