import {act, screen, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {buildArea, buildFeedItem} from './jest/builders';
import {pressButton} from './jest/pressButton';
import {renderApp} from './jest/renderApp';

jest.useFakeTimers();

const STATE = {
  snapshot: {areas: [buildArea()]},
  feed: {items: [buildFeedItem()]},
};
const PLACE_LINK = 'awning://places/1';

const findHeading = name => screen.findByRole('heading', {name});

const startFromNotification = ({services}) =>
  services.notifications.getInitialLink.mockResolvedValue(PLACE_LINK);

test('an onboarded device starts on Feed', async () => {
  await renderApp(STATE);

  expect(screen.getByRole('tab', {name: 'Feed'})).toBeSelected();
});

test('a tab shows its screen', async () => {
  await renderApp(STATE);

  await userEvent.press(screen.getByRole('tab', {name: 'Settings'}));

  expect(await findHeading('Settings')).toBeOnTheScreen();
});

test('a notification pressed while the app runs opens its place', async () => {
  const {events} = await renderApp(STATE);

  await act(async () => events.notificationPress.emit(PLACE_LINK));

  expect(await findHeading('Kiln')).toBeOnTheScreen();
});

test('a notification that starts the app opens its place above Feed', async () => {
  await renderApp({...STATE, prepare: startFromNotification});
  expect(await findHeading('Kiln')).toBeOnTheScreen();

  await pressButton('Back');

  expect(await findHeading('Feed')).toBeOnTheScreen();
});

test('a URL that starts the app opens its screen', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('awning://alerts');

  await renderApp(STATE);

  expect(await findHeading('Alert history')).toBeOnTheScreen();
});

test('a link does not skip onboarding', async () => {
  await renderApp({
    ...STATE,
    local: {isOnboarded: false},
    prepare: startFromNotification,
  });

  expect(screen.getByRole('button', {name: 'Continue'})).toBeOnTheScreen();
});

test('a screen that throws offers a way back, which does not reopen it', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp({
    ...STATE,
    prepare: context => {
      startFromNotification(context);
      Object.defineProperty(context.services, 'Map', {
        get() {
          throw new Error('Map failed');
        },
      });
    },
  });
  expect(await findHeading('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();

  await pressButton('Back to the start');

  expect(await findHeading('Feed')).toBeOnTheScreen();
});
