import {act, renderHook, screen} from '@testing-library/react-native';

import {ToastProvider, useToast} from './Toast';

jest.useFakeTimers();

function renderToasts() {
  const {result} = renderHook(useToast, {wrapper: ToastProvider});
  return toast => act(() => result.current(toast));
}

test('a toast disappears after four seconds', () => {
  const showToast = renderToasts();
  showToast({message: 'Copied'});
  expect(screen.getByText('Copied')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Copied')).toBeNull();
});

test('a toast with an action replaces the previous one and outlasts its timeout', () => {
  const showToast = renderToasts();
  showToast({message: 'Copied'});
  showToast({message: 'Hidden', action: {label: 'Undo', onPress: jest.fn()}});

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Copied')).toBeNull();
  expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
});
