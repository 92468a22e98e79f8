import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildArea,
  buildAreaFields,
  buildId,
  buildPlanStatus,
  buildQueueEntry,
  buildSyncResponse,
  getTimeBefore,
  HOME_ID,
} from '../../../jest/builders';
import {renderScreen} from '../../../jest/renderScreen';
import {AreasScreen} from './AreasScreen';

const WORK = buildArea({id: buildId('work'), name: 'Work'});
const RENAME = {
  type: 'updateArea',
  areaId: HOME_ID,
  area: buildAreaFields({name: 'Flat'}),
};

const renderAreas = (areas, options = {}) =>
  renderScreen(AreasScreen, {snapshot: {areas}, ...options});
const getButton = name => screen.getByRole('button', {name});
const pressButton = name => fireEvent.press(getButton(name));
const requestDeletion = () =>
  fireEvent(getButton(/^Home,/), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });

jest.useFakeTimers();

test('without areas it shows "0 of 2 areas" and leads to the editor', async () => {
  const {getRoute} = await renderAreas([]);

  expect(screen.getByText('0 of 2 areas')).toBeOnTheScreen();
  pressButton('Add an area');

  expect(getRoute().name).toBe('AreaEditor');
});

test('a card states the radius, categories, new openings and last check', async () => {
  await renderAreas([
    buildArea({categories: ['cafe', 'bar'], recentOpeningCount: 2}),
  ]);

  expect(
    getButton(
      'Home, 500 m · 2 categories, 2 new in 7 days, 143 places · checked 1 min ago',
    ),
  ).toHaveTextContent(/2 new/);
});

test('pressing a card opens its overview', async () => {
  const {getRoute} = await renderAreas([buildArea()]);

  pressButton(/^Home,/);

  expect(getRoute()).toMatchObject({
    name: 'AreaOverview',
    params: {areaId: HOME_ID},
  });
});

test.each([
  ['free', 'Plans'],
  ['pro', 'AreaEditor'],
])('with two areas on %s, Add opens %s', async (plan, expectedRoute) => {
  const {getRoute} = await renderScreen(AreasScreen, {
    snapshot: {areas: [buildArea(), WORK], planStatus: buildPlanStatus(plan)},
  });

  pressButton('Add area');

  expect(getRoute().name).toBe(expectedRoute);
});

test.each([
  [null, false, 'First check pending'],
  [null, true, 'First check delayed'],
  [getTimeBefore({hours: 3}), true, 'Checks delayed · last 3 h ago'],
])(
  'lastCheckedAt %s with isDelayed %s reads "%s"',
  async (lastCheckedAt, isDelayed, expectedText) => {
    const placeCount = lastCheckedAt && 12;

    await renderAreas([
      buildArea({watchStatus: {placeCount, lastCheckedAt, isDelayed}}),
    ]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a paused area is marked and counted apart from the limit', async () => {
  const gym = buildArea({id: buildId('gym'), name: 'Gym', paused: true});

  await renderAreas([buildArea(), WORK, gym]);

  expect(screen.getByText('2 of 2 areas')).toBeOnTheScreen();
  expect(screen.getByText(/^1 more area is paused/)).toBeOnTheScreen();
  expect(getButton(/^Gym, paused/)).toHaveTextContent(/Not watched/);
});

test('Retry sends an unsynced edit and removes the badge', async () => {
  const {server} = await renderAreas([buildArea()], {
    queue: [buildQueueEntry(RENAME)],
    isOffline: true,
  });
  expect(screen.getByText('Your edit is not synced yet')).toBeOnTheScreen();
  server.isOffline = false;
  server.setReplies(
    'POST /sync',
    buildSyncResponse({areas: [buildArea({name: 'Flat'})]}),
  );

  pressButton('Retry syncing Flat');

  expect(await screen.findByText(/143 places/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Retry/})).toBeNull();
});

test('a failed Retry says that the area is kept', async () => {
  await renderAreas([], {
    queue: [buildQueueEntry({...RENAME, type: 'createArea'})],
    isOffline: true,
  });

  pressButton('Retry syncing Flat');

  expect(await screen.findByText(/safe on this phone/)).toBeOnTheScreen();
  expect(screen.getByText('Not synced or watched yet')).toBeOnTheScreen();
});

describe('a rejected edit', () => {
  const renderRejected = () =>
    renderAreas([buildArea()], {
      queue: [buildQueueEntry(RENAME, {rejection: 'area_paused'})],
    });

  test('stays visible with its reason', async () => {
    await renderRejected();

    expect(getButton(/^Flat,.*not saved/)).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/is paused/);
  });

  test('Discard restores the stored area', async () => {
    await renderRejected();

    pressButton('Discard the change to Flat');

    expect(getButton(/^Home,/)).toBeOnTheScreen();
  });

  test('Try again queues it again', async () => {
    const {store} = await renderRejected();

    pressButton('Retry saving Flat');

    expect(store.getState().queue).toEqual([
      {operation: expect.objectContaining(RENAME)},
    ]);
  });
});

test('a confirmed deletion removes the card and queues the write', async () => {
  const {store} = await renderAreas([buildArea()]);

  requestDeletion();
  pressButton('Delete area');

  expect(screen.getByText('No areas yet')).toBeOnTheScreen();
  expect(store.getState().queue).toMatchObject([
    {operation: {type: 'deleteArea', areaId: HOME_ID}},
  ]);
});

test('a cancelled deletion keeps the area', async () => {
  const {store} = await renderAreas([buildArea()]);

  requestDeletion();
  pressButton('Cancel');

  expect(screen.queryByText('Delete Home?')).toBeNull();
  expect(store.getState().queue).toEqual([]);
});
