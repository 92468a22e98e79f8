import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';

import {buildPush, getTimeBefore} from '../../../jest/builders';
import {renderScreen} from '../../../jest/renderScreen';
import {NETWORK_FAILURE} from '../../../jest/ScriptedServer';
import {AlertHistoryScreen} from './AlertHistoryScreen';

jest.useFakeTimers();

const DIGEST = buildPush({
  id: 'digest-1',
  kind: 'digest',
  title: '3 new places',
  eventId: null,
  sentAt: getTimeBefore({days: 1, hours: 3}),
});

const buildPage = (pushes, nextCursor = null) => ({pushes, nextCursor});

const renderHistory = (...replies) =>
  renderScreen(AlertHistoryScreen, {
    prepare: ({server}) => server.setReplies('GET /pushes', ...replies),
  });

test('shows a skeleton while loading', async () => {
  await renderScreen(AlertHistoryScreen);

  expect(screen.getByLabelText('Loading your alerts')).toBeOnTheScreen();
});

test('shows the day and time of each alert', async () => {
  await renderHistory(buildPage([DIGEST]));

  expect(
    await screen.findByRole('heading', {name: 'Yesterday'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('09:00')).toBeOnTheScreen();
});

test.each([
  [/^Kiln/, {name: 'PlaceDetail', params: {eventId: 1}}],
  [/^3 new places/, {name: 'AlertDetail', params: {pushId: 'digest-1'}}],
])('the alert %s opens %j', async (name, route) => {
  const {getRoute} = await renderHistory(buildPage([buildPush(), DIGEST]));

  await userEvent.press(await screen.findByRole('button', {name}));

  expect(getRoute()).toMatchObject(route);
});

test('a test notification has no places to open', async () => {
  await renderHistory(
    buildPage([buildPush({kind: 'test', title: 'It works'})]),
  );

  expect(await screen.findByText('It works')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /It works/})).toBeNull();
});

test('the end of the list loads older alerts', async () => {
  await renderHistory(buildPage([buildPush()], 'page-2'), buildPage([DIGEST]));
  await screen.findByText('Kiln just opened');

  fireEvent(screen.getByTestId('alert-history'), 'endReached');

  expect(await screen.findByText('3 new places')).toBeOnTheScreen();
});

test('an empty history leads to the alert settings', async () => {
  const {getRoute} = await renderHistory(buildPage([]));

  await userEvent.press(
    await screen.findByRole('button', {name: 'Choose how alerts arrive'}),
  );

  expect(getRoute()).toMatchObject({
    name: 'Tabs',
    params: {screen: 'Settings'},
  });
});

test('a failed first load can be retried', async () => {
  await renderHistory(NETWORK_FAILURE, buildPage([DIGEST]));

  await userEvent.press(await screen.findByRole('button', {name: 'Try again'}));

  expect(await screen.findByText('3 new places')).toBeOnTheScreen();
});

test('a failed refresh keeps the list and says why', async () => {
  await renderHistory(buildPage([DIGEST]), NETWORK_FAILURE);
  await screen.findByText('3 new places');

  const {refreshControl} = screen.getByTestId('alert-history').props;
  await act(refreshControl.props.onRefresh);

  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
  expect(screen.getByText('3 new places')).toBeOnTheScreen();
});
