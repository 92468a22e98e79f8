import {screen} from '@testing-library/react-native';

import {
  buildAlertSettings,
  buildArea,
  buildFeedItem,
  getTimeBefore,
} from '../../../jest/builders';
import {pressButton} from '../../../jest/pressButton';
import {renderScreen} from '../../../jest/renderScreen';
import {FeedScreen} from './FeedScreen';

jest.useFakeTimers();

const renderFeed = ({snapshot, feed, ...options}) =>
  renderScreen(FeedScreen, {
    snapshot: {areas: [buildArea()], ...snapshot},
    feed: {items: [buildFeedItem()], ...feed},
    ...options,
  });

test.each([
  [{hours: 2}, '10:00'],
  [{days: 2}, 'Mon 8 Mar, 12:00'],
])('offline for %j, the cached feed was last updated %s', async (age, time) => {
  const updatedAt = Date.parse(getTimeBefore(age));
  await renderFeed({isOffline: true, feed: {updatedAt}});

  expect(
    screen.getByText(`You're offline. Last updated ${time}`),
  ).toBeOnTheScreen();
  expect(screen.getByText('Kiln')).toBeOnTheScreen();
});

test('a server error over a cached feed is not called offline', async () => {
  const refreshFailure = {code: 'service_unavailable', retryAfterSeconds: null};
  await renderFeed({feed: {refreshFailure}});

  expect(
    screen.getByText("We couldn't refresh. Last updated 12:00"),
  ).toBeOnTheScreen();
});

test('delayed checks are disclosed', async () => {
  const watchStatus = {...buildArea().watchStatus, isDelayed: true};
  await renderFeed({snapshot: {areas: [buildArea({watchStatus})]}});

  expect(screen.getByText(/^Checks are delayed/)).toBeOnTheScreen();
});

test('blocked notifications link to the system settings', async () => {
  const {services} = await renderFeed({
    permissions: {notifications: 'blocked'},
  });

  await pressButton('Open settings');

  expect(services.links.openSettings).toHaveBeenCalledTimes(1);
});

test('granting skipped notifications removes the banner', async () => {
  await renderFeed({permissions: {notifications: 'undetermined'}});

  await pressButton('Turn on');

  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
});

test("running quiet hours show their end in the phone's time format", async () => {
  const alertSettings = buildAlertSettings({
    quietEnabled: true,
    quietStart: '11:00',
    quietEnd: '15:00',
  });
  await renderFeed({
    snapshot: {alertSettings},
    prepare: ({services}) =>
      services.device.uses24HourClock.mockReturnValue(false),
  });

  expect(screen.getByText('Quiet until 3:00 PM')).toBeOnTheScreen();
});

test('failing storage is disclosed', async () => {
  await renderFeed({session: {isStorageFailing: true}});

  expect(screen.getByText(/can't save to this phone/)).toBeOnTheScreen();
});

test('the notice of unreadable data can be dismissed', async () => {
  await renderFeed({session: {hasLostData: true}});

  await pressButton('Dismiss');

  expect(screen.queryByText(/couldn't be read/)).toBeNull();
});
