import {screen, userEvent} from '@testing-library/react-native';

export function pressButton(name: string | RegExp): Promise<void> {
  return userEvent.press(screen.getByRole('button', {name}));
}
