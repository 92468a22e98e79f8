import {
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import {
  buildArea,
  buildAreaFields,
  buildFeedItem,
  buildFeedItems,
  buildPlace,
  buildQueueEntry,
  getTimeBefore,
  HOME_ID,
} from '../../../jest/builders';
import {renderScreen} from '../../../jest/renderScreen';
import {NETWORK_FAILURE} from '../../../jest/ScriptedServer';
import {AreaOverviewScreen} from './AreaOverviewScreen';

const ROUTE = `GET /areas/${HOME_ID}/places`;

const buildNearby = (name, distanceM, fields = {}) => ({
  place: buildPlace({id: `node/${distanceM}`, name, ...fields}),
  distanceM,
});
const MOKKA = buildNearby('Mokka', 80);
const CRUMB = buildNearby('Crumb', 150, {category: 'bakery'});
const buildPage = (fields = {}) => ({
  places: [MOKKA, CRUMB],
  nextOffset: null,
  categoryCounts: [
    {category: 'cafe', count: 1},
    {category: 'bakery', count: 1},
  ],
  comingSoon: [],
  ...fields,
});

const findButton = name => screen.findByRole('button', {name});
const pressButton = async name => fireEvent.press(await findButton(name));
const getRowLabels = pattern =>
  screen.queryAllByLabelText(pattern).map(row => row.props.accessibilityLabel);
const reachListEnd = () =>
  fireEvent(screen.getByText('Already here'), 'endReached');

function renderOverview({replies = [buildPage()], ...options} = {}) {
  return renderScreen(AreaOverviewScreen, {
    params: {areaId: HOME_ID},
    snapshot: {areas: [buildArea()]},
    prepare: ({server}) => server.setReplies(ROUTE, ...replies),
    ...options,
  });
}

jest.useFakeTimers();

test('Edit opens the editor for this area', async () => {
  const {getRoute} = await renderOverview();

  await pressButton('Edit area');

  expect(getRoute()).toMatchObject({
    name: 'AreaEditor',
    params: {areaId: HOME_ID},
  });
});

describe('openings', () => {
  test('a recent opening opens by its event id', async () => {
    const item = buildFeedItem({
      eventId: 7,
      debutAt: getTimeBefore({hours: 3}),
    });
    const {getRoute} = await renderOverview({feed: {items: [item]}});

    await pressButton('Kiln, Cafe · 3 h ago, 240 m');

    expect(getRoute().params).toEqual({eventId: 7});
  });

  test('three are listed until "Show more" is pressed', async () => {
    await renderOverview({feed: {items: buildFeedItems(5)}});
    expect(getRowLabels(/^Cafe \d/)).toHaveLength(3);

    await pressButton('Show more: Opened recently');

    expect(getRowLabels(/^Cafe \d/)).toHaveLength(5);
  });

  test('coming soon merges the feed and the known places, nearest first', async () => {
    const item = buildFeedItem({state: 'preopening'});
    const comingSoon = [
      buildNearby('Verre', 90),
      {place: item.place, distanceM: 240},
    ];

    await renderOverview({
      feed: {items: [item]},
      replies: [buildPage({comingSoon})],
    });

    await findButton(/^Verre/);
    expect(getRowLabels(/Opening soon/)).toEqual([
      'Verre, Cafe · Opening soon, 90 m',
      'Kiln, Cafe · Opening soon, 240 m',
    ]);
  });

  test('coming soon omits a hidden place', async () => {
    const item = buildFeedItem({state: 'preopening'});
    const flag = {eventId: 1, name: 'Kiln', category: 'cafe', hidden: true};

    await renderOverview({
      snapshot: {areas: [buildArea()], placeFlags: [flag]},
      feed: {items: [item]},
      replies: [buildPage({comingSoon: [{place: item.place, distanceM: 240}]})],
    });

    await findButton(/^Mokka/);
    expect(screen.queryByText('Kiln')).toBeNull();
  });
});

describe('places already there', () => {
  test('a row opens Place detail with the place and area', async () => {
    const {getRoute} = await renderOverview();

    await pressButton('Mokka, Cafe · Auguststraße 21, 80 m');

    expect(getRoute()).toMatchObject({
      name: 'PlaceDetail',
      params: {place: MOKKA.place, areaId: HOME_ID},
    });
  });

  test('a category chip filters the list', async () => {
    const replyByCategory = ({params}) =>
      buildPage(params.category === 'bakery' ? {places: [CRUMB]} : {});
    await renderOverview({replies: [replyByCategory]});

    fireEvent.press(
      await screen.findByRole('radio', {name: 'Bakery, 1 place'}),
    );

    await waitForElementToBeRemoved(() => screen.queryByText('Mokka'));
    expect(screen.getByText('Crumb')).toBeOnTheScreen();
  });

  test('a search without matches can be cleared', async () => {
    const replyByText = ({params}) => buildPage(params.q ? {places: []} : {});
    await renderOverview({replies: [replyByText]});

    fireEvent.changeText(await screen.findByRole('searchbox'), 'xyz');
    await pressButton('Show all places');

    expect(await screen.findByText('Mokka')).toBeOnTheScreen();
  });

  test('the next page is appended without repeating a row', async () => {
    const {server} = await renderOverview({
      replies: [buildPage({places: [MOKKA], nextOffset: 1}), buildPage()],
    });
    await findButton(/^Mokka/);

    reachListEnd();

    await findButton(/^Crumb/);
    expect(screen.getAllByText('Mokka')).toHaveLength(1);
    expect(server.getRequests(ROUTE)[1].params.offset).toBe(1);
  });

  test('a failed page keeps the rows and can be retried', async () => {
    await renderOverview({
      replies: [
        buildPage({places: [MOKKA], nextOffset: 1}),
        NETWORK_FAILURE,
        buildPage({places: [CRUMB]}),
      ],
    });
    await findButton(/^Mokka/);

    reachListEnd();
    await pressButton('Try again');

    await findButton(/^Crumb/);
    expect(screen.getByText('Mokka')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('shows a skeleton while loading', async () => {
    await renderOverview({replies: [new Promise(() => {})]});

    expect(screen.getByLabelText('Loading places')).toBeOnTheScreen();
  });

  test('offline, it still lists the cached openings', async () => {
    await renderOverview({isOffline: true, feed: {items: [buildFeedItem()]}});

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByText('Kiln')).toBeOnTheScreen();
  });

  test('an area without places suggests widening it', async () => {
    const {getRoute} = await renderOverview({
      replies: [buildPage({places: [], categoryCounts: []})],
    });

    await pressButton('Adjust this area');

    expect(getRoute().name).toBe('AreaEditor');
  });

  const pending = {placeCount: null, lastCheckedAt: null, isDelayed: false};
  const create = {type: 'createArea', areaId: HOME_ID, area: buildAreaFields()};

  test.each([
    [/first look/, {snapshot: {areas: [buildArea({watchStatus: pending})]}}],
    [/^Paused/, {snapshot: {areas: [buildArea({paused: true})]}}],
    [/Waiting to sync/, {snapshot: null, queue: [buildQueueEntry(create)]}],
    [/This area is gone/, {snapshot: {areas: []}}],
  ])('shows %s without requesting places', async (expectedText, options) => {
    const {server} = await renderOverview(options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(server.getRequests(ROUTE)).toEqual([]);
  });

  test('explains delayed checks', async () => {
    const watchStatus = {...pending, isDelayed: true};

    await renderOverview({snapshot: {areas: [buildArea({watchStatus})]}});

    expect(screen.getByText(/We'll catch up/)).toBeOnTheScreen();
  });
});
