import DateTimePicker from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {TimePicker} from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const getPickerProps = () => DateTimePicker.mock.lastCall[0];

/** The user's actions: a sheet with buttons on iOS, a system dialog on Android. */
const user = Platform.select({
  ios: {
    confirm(time) {
      act(() => getPickerProps().onValueChange({}, time));
      fireEvent.press(screen.getByRole('button', {name: 'Done'}));
    },
    dismiss: () => fireEvent.press(screen.getByRole('button', {name: 'Close'})),
  },
  android: {
    confirm: time => getPickerProps().onValueChange({}, time),
    dismiss: () => getPickerProps().onDismiss(),
  },
});

function renderPicker() {
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(<TimePicker label="From" value="22:30" is24Hour {...handlers} />);
  return handlers;
}

test('starts at the given time', () => {
  renderPicker();

  const {value, timeZoneName} = getPickerProps();
  expect(value.toLocaleTimeString('en-GB', {timeZone: timeZoneName})).toBe(
    '22:30:00',
  );
  expect(timeZoneName).toBe('UTC');
});

test('confirms the chosen time as HH:mm', () => {
  const {onConfirm} = renderPicker();

  user.confirm(new Date('2001-01-01T07:05:00Z'));

  expect(onConfirm).toHaveBeenCalledWith('07:05');
});

test('cancels when it is dismissed', () => {
  const {onCancel} = renderPicker();

  user.dismiss();

  expect(onCancel).toHaveBeenCalled();
});
