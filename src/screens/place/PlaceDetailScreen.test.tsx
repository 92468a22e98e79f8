import {screen, userEvent} from '@testing-library/react-native';

import {
  buildArea,
  buildFeedItem,
  buildId,
  buildPlace,
  getTimeBefore,
  HOME_ID,
} from '../../../jest/builders';
import {pressButton} from '../../../jest/pressButton';
import {renderScreen} from '../../../jest/renderScreen';
import {buildErrorReply, NETWORK_FAILURE} from '../../../jest/ScriptedServer';
import {PlaceDetailScreen} from './PlaceDetailScreen';

jest.useFakeTimers();

const WORK_ID = buildId('work');
const snapshot = {areas: [buildArea(), buildArea({id: WORK_ID, name: 'Work'})]};

const renderOpening = (fields, options) =>
  renderScreen(PlaceDetailScreen, {
    params: {eventId: 1},
    snapshot,
    feed: {items: [buildFeedItem(fields)]},
    ...options,
  });

const renderUncached = (...replies) =>
  renderOpening(undefined, {
    feed: {items: []},
    prepare: ({server}) => server.setReplies('GET /feed/1', ...replies),
  });

const expectTexts = (...texts) =>
  texts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());

test('an open place shows its category, state, address, distance and age', async () => {
  await renderOpening({place: {firstSeenAt: getTimeBefore({hours: 3})}});

  expect(screen.getByRole('heading', {name: 'Kiln'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Map of Kiln')).toBeOnTheScreen();
  expectTexts(
    'Cafe',
    'Now open',
    'Auguststraße 21',
    'From Home',
    '240 m',
    '3 h ago',
  );
});

test.each([
  ['2027-03-20', 'day', 'Sat 20 Mar'],
  ['2027-05-01', 'month', 'May'],
  [null, null, 'No date yet'],
])(
  'a pre-opening place dated %s (%s) opens %s',
  async (openingDate, openingDatePrecision, text) => {
    await renderOpening({
      state: 'preopening',
      place: {openingDate, openingDatePrecision},
    });

    expectTexts('Soon', 'Opens', text);
  },
);

test.each([
  [{state: 'withdrawn'}, 'This place was taken off the map before it opened.'],
  [{place: {name: null}}, 'New cafe'],
  [{formerName: 'Blumen Vogt'}, 'Formerly Blumen Vogt'],
  [{place: {addressText: null}}, 'No street address on the map yet'],
])('%j reads %s', async (fields, text) => {
  await renderOpening(fields);

  expectTexts(text);
});

test('a place in several areas shows its distance from each', async () => {
  await renderOpening({
    areas: [
      {areaId: HOME_ID, distanceM: 240},
      {areaId: WORK_ID, distanceM: 480},
    ],
  });

  expectTexts('From Home', '240 m', 'Also in Work', '480 m');
});

test("the user's distance joins the area's when the position is known", async () => {
  const position = {lat: 52.539, lon: 13.3962};
  await renderOpening(undefined, {permissions: {position}});

  expectTexts('240 m', 'From you', '1.1 km');
});

test('Source tags lists every tag', async () => {
  await renderOpening({place: {tags: {amenity: 'cafe', level: '0'}}});

  await pressButton(/^Source tags/);

  expectTexts('amenity', 'cafe', 'level', '0');
});

test('a place that was already in the area is not presented as an opening', async () => {
  await renderScreen(PlaceDetailScreen, {
    params: {place: buildPlace(), areaId: HOME_ID},
    snapshot,
  });

  expectTexts('From Home', '240 m');
  expect(
    screen.queryByText(/^(Now open|First seen|Hide|Report wrong)$/),
  ).toBeNull();
});

describe('an opening that is not cached', () => {
  test('shows a skeleton while it is fetched', async () => {
    await renderOpening(undefined, {feed: {items: []}});

    expect(screen.getByLabelText('Loading place')).toBeOnTheScreen();
  });

  test('is fetched from the server', async () => {
    await renderUncached(buildFeedItem());

    expect(
      await screen.findByRole('heading', {name: 'Kiln'}),
    ).toBeOnTheScreen();
  });

  test('offers a way back when it is gone', async () => {
    const {getRoute} = await renderUncached(
      buildErrorReply(404, 'place_not_found'),
    );

    await userEvent.press(await screen.findByRole('button', {name: 'Go back'}));

    expect(getRoute().name).toBe('Tabs');
  });

  test('can be requested again after a network failure', async () => {
    await renderUncached(NETWORK_FAILURE, buildFeedItem());

    await userEvent.press(
      await screen.findByRole('button', {name: 'Try again'}),
    );

    expect(
      await screen.findByRole('heading', {name: 'Kiln'}),
    ).toBeOnTheScreen();
  });

  test('opens offline from its saved copy', async () => {
    const areas = [{areaId: buildId('old'), name: 'Old flat', distanceM: 90}];
    await renderScreen(PlaceDetailScreen, {
      params: {eventId: 1},
      savedPlaces: [{...buildFeedItem(), areas}],
      isOffline: true,
    });

    expectTexts('Kiln', 'From Old flat', '90 m');
  });
});
