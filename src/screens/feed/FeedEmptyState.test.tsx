import {screen, userEvent} from '@testing-library/react-native';

import {buildArea, buildId, HOME_ID} from '../../../jest/builders';
import {pressButton} from '../../../jest/pressButton';
import {renderScreen} from '../../../jest/renderScreen';
import {FeedScreen} from './FeedScreen';

jest.useFakeTimers();

const snapshot = {areas: [buildArea()]};

test('without areas, the button opens the area editor', async () => {
  const {getRoute} = await renderScreen(FeedScreen, {
    snapshot: null,
    isOffline: true,
  });

  await pressButton('Add your first area');

  expect(getRoute().name).toBe('AreaEditor');
});

test('without openings, says how much is watched and when it was checked', async () => {
  await renderScreen(FeedScreen, {snapshot});

  expect(
    screen.getByText("Nothing new yet – we're watching."),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/143 places in Home.*checked 1 min ago/),
  ).toBeOnTheScreen();
});

test("without openings, the button opens the only area's overview", async () => {
  const {getRoute} = await renderScreen(FeedScreen, {snapshot});

  await pressButton("See what's already there");

  expect(getRoute()).toMatchObject({
    name: 'AreaOverview',
    params: {areaId: HOME_ID},
  });
});

test('before the first check, claims no place count', async () => {
  const watchStatus = {placeCount: null, lastCheckedAt: null, isDelayed: false};
  await renderScreen(FeedScreen, {
    snapshot: {areas: [buildArea({watchStatus})]},
  });

  expect(
    screen.getByText("We're taking a first look around Home."),
  ).toBeOnTheScreen();
});

test('a paused area is not described as watched', async () => {
  const work = buildArea({id: buildId('work'), name: 'Work', paused: true});
  await renderScreen(FeedScreen, {snapshot: {areas: [buildArea(), work]}});

  await userEvent.press(screen.getByRole('radio', {name: 'Work'}));

  expect(screen.getByText('This area is paused')).toBeOnTheScreen();
});

test('without saved places, explains how to save one', async () => {
  await renderScreen(FeedScreen, {snapshot});

  await userEvent.press(screen.getByRole('radio', {name: 'Saved'}));

  expect(screen.getByText(/Tap the bookmark/)).toBeOnTheScreen();
});

test('shows a skeleton until the first page arrives', async () => {
  await renderScreen(FeedScreen, {snapshot, feed: {updatedAt: null}});

  expect(screen.getByLabelText('Loading your feed')).toBeOnTheScreen();
});

test('after a server error with no cache, Try again contacts the server', async () => {
  const refreshFailure = {code: 'service_unavailable', retryAfterSeconds: null};
  const {server} = await renderScreen(FeedScreen, {
    snapshot,
    feed: {updatedAt: null, refreshFailure},
  });

  await pressButton('Try again');

  expect(server.getRequests('POST /sync')).toHaveLength(1);
});
