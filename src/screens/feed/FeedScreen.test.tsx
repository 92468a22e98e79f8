import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';

import {feedItemsReplaced} from '../../../features/openings/feedSlice';
import {
  buildArea,
  buildFeedItem,
  buildFeedItems,
  buildId,
  buildSyncResponse,
  getTimeBefore,
  HOME_ID,
  NOW,
} from '../../../jest/builders';
import {pressButton} from '../../../jest/pressButton';
import {renderScreen} from '../../../jest/renderScreen';
import {buildErrorReply} from '../../../jest/ScriptedServer';
import {FeedScreen} from './FeedScreen';

jest.useFakeTimers();

const WORK_ID = buildId('work');
const AREAS = [buildArea(), buildArea({id: WORK_ID, name: 'Work'})];

const KILN = buildFeedItem({eventId: 2});
const PETIT_VERRE = buildFeedItem({
  eventId: 1,
  state: 'preopening',
  debutAt: getTimeBefore({days: 1}),
  place: {
    name: 'Petit Verre',
    category: 'wine_bar',
    openingDate: '2027-03-20',
    openingDatePrecision: 'day',
  },
  areas: [
    {areaId: HOME_ID, distanceM: 310},
    {areaId: WORK_ID, distanceM: 480},
  ],
});

const renderFeed = (feed = {items: [KILN, PETIT_VERRE]}, options = {}) =>
  renderScreen(FeedScreen, {snapshot: {areas: AREAS}, feed, ...options});

const getCardLabels = () =>
  screen
    .queryAllByRole('button', {name: /, (just now|\d+ \w+ ago)$/})
    .map(card => card.props.accessibilityLabel);

const pressChip = name => userEvent.press(screen.getByRole('radio', {name}));

test('lists openings newest first with distance, areas and debut time', async () => {
  await renderFeed();

  expect(getCardLabels()).toEqual([
    'Kiln, Cafe, Auguststraße 21, 240 m, Home, just now',
    'Petit Verre, Wine bar, Soon, Opens Sat 20 Mar, 310 m, Home, Work, 1 d ago',
  ]);
});

test('separates each day once', async () => {
  await renderFeed({items: [buildFeedItem({eventId: 3}), KILN, PETIT_VERRE]});

  const separators = screen.getAllByRole('heading', {name: /day$/});
  expect(separators.map(node => node.props.children)).toEqual([
    'Today',
    'Yesterday',
  ]);
});

test('counts only the last seven days in the header', async () => {
  const older = buildFeedItem({eventId: 3, debutAt: getTimeBefore({days: 8})});
  await renderFeed({items: [KILN, PETIT_VERRE, older]});

  expect(screen.getByText('2 new this week')).toBeOnTheScreen();
});

test.each([
  [{formerName: 'Blumen Vogt'}, 'Formerly Blumen Vogt'],
  [{place: {name: null}}, 'New cafe'],
])('a card for %j reads %s', async (fields, text) => {
  await renderFeed({items: [buildFeedItem(fields)]});

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("measures from the user's position when it is known", async () => {
  const position = {lat: KILN.place.lat + 0.01, lon: KILN.place.lon};
  await renderFeed({items: [KILN]}, {permissions: {position}});

  expect(screen.getByText('1.1 km away')).toBeOnTheScreen();
});

test('debut times stay current', async () => {
  const {services} = await renderFeed({items: [KILN]});

  services.clock.now.mockReturnValue(Date.parse(NOW) + 5 * 60_000);
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('5 min ago')).toBeOnTheScreen();
});

test('a card opens its place', async () => {
  const {getRoute} = await renderFeed();

  await pressButton(/^Kiln/);

  expect(getRoute()).toMatchObject({name: 'PlaceDetail', params: {eventId: 2}});
});

test('the bell opens the alert history', async () => {
  const {getRoute} = await renderFeed();

  await pressButton('Alert history');

  expect(getRoute().name).toBe('AlertHistory');
});

describe('filters', () => {
  test("an area chip keeps that area's places and measures from it", async () => {
    await renderFeed();

    await pressChip('Work');

    expect(getCardLabels()).toEqual([
      expect.stringMatching(/^Petit Verre.*480 m, Work, Home/),
    ]);
  });

  test('a category chip keeps that category', async () => {
    await renderFeed();

    await pressChip('Cafe');

    expect(getCardLabels()).toEqual([expect.stringMatching(/^Kiln/)]);
  });

  test('Clear filters leaves a combination that matches nothing', async () => {
    await renderFeed();
    await pressChip('Work');
    await pressChip('Cafe');

    await pressButton('Clear filters');

    expect(getCardLabels()).toHaveLength(2);
  });

  test('Saved lists a copy whose area is gone', async () => {
    const areas = [{areaId: buildId('old'), name: 'Old flat', distanceM: 90}];
    await renderScreen(FeedScreen, {savedPlaces: [{...KILN, areas}]});

    await pressChip('Saved');

    expect(getCardLabels()).toEqual([
      expect.stringContaining('90 m, Old flat'),
    ]);
  });
});

describe('loading', () => {
  const reachEnd = () =>
    act(async () => fireEvent(screen.getByTestId('feed'), 'endReached'));

  test('renders only the first screenful of 2,000 items', async () => {
    await renderFeed({items: buildFeedItems(2000)});

    expect(getCardLabels().length).toBeLessThan(20);
  });

  test('the end of the list requests the next page', async () => {
    const {server} = await renderFeed({
      items: buildFeedItems(50),
      nextCursor: 'page-2',
    });

    await reachEnd();

    expect(server.getRequests('GET /feed')).toMatchObject([
      {params: {cursor: 'page-2'}},
    ]);
    expect(screen.getByLabelText('Loading more')).toBeOnTheScreen();
  });

  test('a failed page can be requested again', async () => {
    const {server} = await renderFeed({
      items: buildFeedItems(50),
      nextCursor: 'page-2',
    });
    server.setReplies('GET /feed', buildErrorReply(503, 'service_unavailable'));
    await reachEnd();

    await pressButton('Try again');

    expect(server.getRequests('GET /feed')).toHaveLength(2);
  });

  test("pull to refresh shows the server's feed", async () => {
    const {server} = await renderFeed({items: [PETIT_VERRE]});
    server.setReplies('POST /sync', buildSyncResponse({areas: AREAS}));
    server.setReplies('GET /feed', {items: [KILN], nextCursor: null});

    const {refreshControl} = screen.getByTestId('feed').props;
    await act(refreshControl.props.onRefresh);

    expect(getCardLabels()).toEqual([expect.stringMatching(/^Kiln/)]);
  });

  test('an arrival above a scrolled list is announced by a button', async () => {
    const {store} = await renderFeed({items: [PETIT_VERRE]});
    fireEvent.scroll(screen.getByTestId('feed'), {
      nativeEvent: {
        contentOffset: {x: 0, y: 600},
        contentSize: {width: 390, height: 2000},
        layoutMeasurement: {width: 390, height: 700},
      },
    });

    await act(async () =>
      store.dispatch(
        feedItemsReplaced({items: [KILN, PETIT_VERRE], nextCursor: null}),
      ),
    );

    expect(screen.getByRole('button', {name: '1 new place'})).toBeOnTheScreen();
  });
});
