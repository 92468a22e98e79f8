import {act, fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '../../../../jest/renderScreen';
import {LocateButton} from './LocateButton';

const POSITION = {lat: 48.85, lon: 2.35};

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));

async function renderButton(permission, answer = permission) {
  const onLocate = jest.fn();
  const {services} = await renderScreen(
    () => <LocateButton onLocate={onLocate} />,
    {permissions: {location: permission}},
  );
  services.location.requestPermission.mockResolvedValue(answer);
  services.location.getPosition.mockResolvedValue(POSITION);
  return {onLocate, services};
}

test('reports the position at once when permission is granted', async () => {
  const {onLocate} = await renderButton('granted');

  await pressButton('Use my location');

  expect(onLocate).toHaveBeenCalledWith(POSITION);
});

test('explains the permission before the system asks', async () => {
  const {onLocate, services} = await renderButton('undetermined', 'granted');

  await pressButton('Use my location');
  expect(screen.getByText(/stays on this phone/)).toBeOnTheScreen();
  expect(services.location.requestPermission).not.toHaveBeenCalled();

  await pressButton('Continue');
  expect(onLocate).toHaveBeenCalledWith(POSITION);
});

test('a denied request points to search and the pin', async () => {
  const {onLocate} = await renderButton('undetermined', 'denied');

  await pressButton('Use my location');
  await pressButton('Continue');

  expect(screen.getByText(/Search or drag the pin/)).toBeOnTheScreen();
  expect(onLocate).not.toHaveBeenCalled();
});

test('a blocked permission leads to the system settings', async () => {
  const {services} = await renderButton('blocked');

  await pressButton('Use my location');
  await pressButton('Open settings');

  expect(services.links.openSettings).toHaveBeenCalledTimes(1);
});

test('a blocked permission that the system prompts for again reports the position', async () => {
  const {onLocate} = await renderButton('blocked', 'granted');

  await pressButton('Use my location');
  await pressButton('Open settings');

  expect(onLocate).toHaveBeenCalledWith(POSITION);
});

test('a missing position fix is reported', async () => {
  const {services} = await renderButton('granted');
  services.location.getPosition.mockRejectedValue(new Error('Timed out'));

  await pressButton('Use my location');

  expect(screen.getByText(/can't get your location/)).toBeOnTheScreen();
});
