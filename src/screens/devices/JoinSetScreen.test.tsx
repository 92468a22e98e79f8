import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {selectAreas} from '../../../features/areas/areas';
import {selectSyncCode} from '../../../features/devices/devices';
import {buildArea, buildSyncResponse, SYNC_CODE} from '../../../jest/builders';
import {pressButton} from '../../../jest/pressButton';
import {renderScreen, type ScreenOptions} from '../../../jest/renderScreen';
import {buildErrorReply, NETWORK_FAILURE} from '../../../jest/ScriptedServer';
import {JoinSetScreen} from './JoinSetScreen';

const OTHER_CODE = '01ABCDEFGH23';
const SUMMARY_ROUTE = 'GET /sync-set/summary';
const JOIN_ROUTE = 'POST /sync-set/devices';

async function renderJoin(options?: ScreenOptions) {
  const context = await renderScreen(JoinSetScreen, options);
  const {server} = context;
  server.setReplies(SUMMARY_ROUTE, {areaCount: 3, deviceCount: 1, plan: 'pro'});
  server.setReplies(JOIN_ROUTE, {
    syncSetId: 'set-2',
    deviceId: 'device-2',
    syncCode: OTHER_CODE,
  });
  server.setReplies(
    'POST /sync',
    buildSyncResponse(
      {syncSetId: 'set-2', areas: [buildArea({name: 'Work'})]},
      {syncCode: OTHER_CODE},
    ),
  );
  return context;
}

async function submitCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Sync code'), text);
  await pressButton('Continue');
}

describe('validation', () => {
  test.each([
    '01AB CDEF GH23',
    ' oiab-cdef-gh23\n',
    'Olab cdef gh23',
    'Awning sync code: 01AB CDEF GH23',
  ])('%j is read as the code', async text => {
    const {server} = await renderJoin();

    await submitCode(text);

    expect(await screen.findByText('Join this set?')).toBeOnTheScreen();
    expect(server.requests[0].headers.Authorization).toBe(
      `Bearer ${OTHER_CODE}`,
    );
  });

  test.each([
    ['  ', 'Enter the code from your other device.'],
    ['01AB CDEF', 'A sync code has 12 characters. This one has 8.'],
    ['01AB CDEF GH23 4', 'A sync code has 12 characters. This one has 13.'],
    ['01AB CDEF GH2u', 'A sync code never contains "U".'],
    ['01AB CDEF GH2😀', 'A sync code never contains "😀".'],
  ])('%j is refused without a request', async (text, message) => {
    const {server} = await renderJoin();

    await submitCode(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test.each([
    ['wrong', buildErrorReply(401, 'invalid_credentials'), /doesn't match/],
    ['offline', NETWORK_FAILURE, /You're offline/],
    [
      'rate-limited',
      buildErrorReply(429, 'rate_limited', {'retry-after': '600'}),
      /Try again in 10 min/,
    ],
  ])('a %s attempt keeps the text and the set', async (_, reply, message) => {
    const {server, store} = await renderJoin();
    server.setReplies(SUMMARY_ROUTE, reply);

    await submitCode(OTHER_CODE);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sync code')).toHaveDisplayValue(OTHER_CODE);
    expect(selectSyncCode(store.getState())).toBe(SYNC_CODE);
  });

  test("the device's own code changes nothing", async () => {
    const {server} = await renderJoin();

    await submitCode(SYNC_CODE);

    expect(screen.getByText(/already in that set/)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });
});

describe('confirmation', () => {
  const snapshot = {areas: [buildArea({name: 'Home'})]};

  test('describes the set and what it replaces; Cancel does not join', async () => {
    const {server} = await renderJoin({snapshot});

    await submitCode(OTHER_CODE);
    expect(
      await screen.findByText(/3 areas and 1 device.*Pro.*replaces the areas/),
    ).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(server.getRequests(JOIN_ROUTE)).toEqual([]);
  });

  test('replaces the areas and opens the Areas tab', async () => {
    const {store, getRoute} = await renderJoin({snapshot});

    await submitCode(OTHER_CODE);
    await pressButton('Replace and join');

    await screen.findByText('This device is now linked.');
    expect(selectAreas(store.getState())).toMatchObject([{name: 'Work'}]);
    expect(getRoute()).toMatchObject({name: 'Tabs', params: {screen: 'Areas'}});
  });

  test('keeps its wording while the new areas are loading', async () => {
    const {server, store} = await renderJoin({snapshot});
    server.setReplies('POST /sync', new Promise(() => {}));

    await submitCode(OTHER_CODE);
    await pressButton('Replace and join');

    await waitFor(() => expect(selectAreas(store.getState())).toEqual([]));
    expect(screen.getByRole('button', {name: 'Replace and join'})).toBeBusy();
  });

  test('returns to onboarding on a new device', async () => {
    const {getRoute} = await renderJoin({local: {isOnboarded: false}});

    await submitCode(OTHER_CODE);
    await pressButton('Join');

    await screen.findByText('This device is now linked.');
    expect(getRoute()).toMatchObject({
      name: 'Onboarding',
      params: {hasJoined: true},
    });
  });

  test('a join that fails says why and keeps the areas', async () => {
    const {server, store} = await renderJoin({snapshot});
    server.setReplies(JOIN_ROUTE, NETWORK_FAILURE);

    await submitCode(OTHER_CODE);
    await pressButton('Replace and join');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(selectAreas(store.getState())).toMatchObject([{name: 'Home'}]);
  });
});
