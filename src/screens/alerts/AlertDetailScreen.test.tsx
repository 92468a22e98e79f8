import {screen, userEvent} from '@testing-library/react-native';

import {buildArea, buildFeedItems, buildPush} from '../../../jest/builders';
import {renderScreen} from '../../../jest/renderScreen';
import {buildErrorReply, NETWORK_FAILURE} from '../../../jest/ScriptedServer';
import {AlertDetailScreen} from './AlertDetailScreen';

jest.useFakeTimers();

const DIGEST = {
  ...buildPush({kind: 'digest', title: '3 new places', placeCount: 3}),
  items: buildFeedItems(2),
};

const renderAlert = (...replies) =>
  renderScreen(AlertDetailScreen, {
    params: {pushId: 'push-1'},
    snapshot: {areas: [buildArea()]},
    prepare: ({server}) => server.setReplies('GET /pushes/push-1', ...replies),
  });

test('shows a skeleton while loading', async () => {
  await renderScreen(AlertDetailScreen, {params: {pushId: 'push-1'}});

  expect(screen.getByLabelText('Loading this alert')).toBeOnTheScreen();
});

test('each place of the alert opens its detail', async () => {
  const {getRoute} = await renderAlert(DIGEST);

  await userEvent.press(await screen.findByRole('button', {name: /^Cafe 2/}));

  expect(getRoute()).toMatchObject({name: 'PlaceDetail', params: {eventId: 2}});
});

test('accounts for announced places that have left the feed', async () => {
  await renderAlert(DIGEST);

  expect(
    await screen.findByText('1 place is no longer in your feed.'),
  ).toBeOnTheScreen();
});

test('an expired alert offers a way back', async () => {
  const {getRoute} = await renderAlert(buildErrorReply(404, 'not_found'));

  await userEvent.press(await screen.findByRole('button', {name: 'Go back'}));

  expect(getRoute().name).toBe('Tabs');
});

test('a failed load can be retried', async () => {
  await renderAlert(NETWORK_FAILURE, DIGEST);

  await userEvent.press(await screen.findByRole('button', {name: 'Try again'}));

  expect(
    await screen.findByRole('heading', {name: '3 new places'}),
  ).toBeOnTheScreen();
});
