import {screen, userEvent} from '@testing-library/react-native';

import {DEFAULT_PREFERENCES} from '../../../features/settings/preferences';
import {selectQueue} from '../../../features/sync/queueSlice';
import {
  buildPlanStatus,
  buildPush,
  buildQueueEntry,
} from '../../../jest/builders';
import {pressButton} from '../../../jest/pressButton';
import {renderScreen} from '../../../jest/renderScreen';
import {SettingsScreen} from './SettingsScreen';

test.each([
  ['Plans, Free', 'Plans'],
  ['Devices, 1', 'Devices'],
  ['Your data', 'YourData'],
  ['Hidden places', 'HiddenPlaces'],
])('the row "%s" opens %s', async (rowName, routeName) => {
  const {getRoute} = await renderScreen(SettingsScreen);

  await pressButton(rowName);

  expect(getRoute()?.name).toBe(routeName);
});

test('shows the plan with its renewal date', async () => {
  await renderScreen(SettingsScreen, {
    snapshot: {planStatus: buildPlanStatus('pro')},
  });

  expect(screen.getByLabelText('Plans, Renews 10 Apr, Pro')).toBeOnTheScreen();
});

test('says when there are no purchases to restore', async () => {
  await renderScreen(SettingsScreen);

  await pressButton('Restore purchases');

  expect(await screen.findByText(/No active purchases/)).toBeOnTheScreen();
});

describe('OpenStreetMap credit', () => {
  test('opens the copyright page', async () => {
    const {services} = await renderScreen(SettingsScreen);

    await userEvent.press(screen.getByRole('link', {name: /OpenStreetMap/}));

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'https://www.openstreetmap.org/copyright',
    );
  });

  test('says when no app opens the page', async () => {
    const {services} = await renderScreen(SettingsScreen);
    services.links.openUrl.mockRejectedValue(new Error('No handler'));

    await userEvent.press(screen.getByRole('link', {name: /OpenStreetMap/}));

    expect(await screen.findByText(/No app/)).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test('the banner disappears once they are granted', async () => {
    await renderScreen(SettingsScreen, {
      permissions: {notifications: 'denied'},
    });
    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();

    await pressButton('Turn on');

    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  test('sends a test notification', async () => {
    const {server} = await renderScreen(SettingsScreen);
    server.setReplies('POST /pushes/test', buildPush({kind: 'test'}));

    await pressButton('Send a test notification');

    expect(await screen.findByText('Test notification sent')).toBeOnTheScreen();
  });

  test('a test notification reports that the device is offline', async () => {
    await renderScreen(SettingsScreen, {isOffline: true});

    await pressButton('Send a test notification');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  });

  test('no test notification is sent without the permission', async () => {
    const {server} = await renderScreen(SettingsScreen, {
      permissions: {notifications: 'blocked'},
    });

    await pressButton('Send a test notification');

    expect(screen.getByText('Turn on notifications first.')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });
});

describe('location', () => {
  test('is requested from its row', async () => {
    await renderScreen(SettingsScreen);

    await pressButton(/^Distance from you.*Off$/);

    expect(screen.getByLabelText(/^Distance from you.*On$/)).toBeOnTheScreen();
  });

  test('is turned off in the system settings', async () => {
    const {services} = await renderScreen(SettingsScreen, {
      permissions: {location: 'granted'},
    });

    await pressButton(/^Distance from you/);

    expect(services.links.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('rejected writes', () => {
  const queue = [
    buildQueueEntry(
      {
        type: 'updatePreferences',
        preferences: {...DEFAULT_PREFERENCES, quietEnabled: true},
      },
      {rejection: 'invalid_request'},
    ),
  ];

  test('Discard returns to the settings that the server holds', async () => {
    await renderScreen(SettingsScreen, {queue});
    expect(screen.getByText(/couldn't be accepted/)).toBeOnTheScreen();

    await pressButton('Discard');

    expect(screen.getByRole('switch', {name: /Quiet hours/})).not.toBeChecked();
  });

  test('Retry queues the write again', async () => {
    const {store} = await renderScreen(SettingsScreen, {queue});

    await pressButton('Retry');

    expect(screen.queryByText(/Couldn't save/)).toBeNull();
    expect(selectQueue(store.getState())).toHaveLength(1);
  });

  test('a rejected hide names the place and the reason', async () => {
    await renderScreen(SettingsScreen, {
      queue: [
        buildQueueEntry(
          {type: 'setPlaceHidden', eventId: 1, hidden: true},
          {
            place: {name: 'Kiln', category: 'cafe'},
            rejection: 'place_not_found',
          },
        ),
      ],
    });

    expect(screen.getByText("Couldn't hide Kiln")).toBeOnTheScreen();
    expect(screen.getByText(/no longer in your feed/)).toBeOnTheScreen();
  });
});
