import {screen} from '@testing-library/react-native';

import {
  buildDevice,
  buildSyncResponse,
  getTimeBefore,
  SYNC_CODE,
} from '../../../jest/builders';
import {pressButton} from '../../../jest/pressButton';
import {renderScreen} from '../../../jest/renderScreen';
import {DevicesScreen} from './DevicesScreen';

describe('sync code', () => {
  test('is shown as a QR code and in groups of four', async () => {
    await renderScreen(DevicesScreen);

    expect(screen.getByRole('img', {name: /QR code/})).toBeOnTheScreen();
    expect(screen.getByText('7K4M 9QXD 2HTB')).toBeOnTheScreen();
  });

  test('Copy confirms', async () => {
    const {services} = await renderScreen(DevicesScreen);

    await pressButton('Copy');

    expect(services.clipboard.copyText).toHaveBeenCalledWith('7K4M 9QXD 2HTB');
    expect(screen.getByText('Sync code copied')).toBeOnTheScreen();
  });

  test('Share names the code', async () => {
    const {services} = await renderScreen(DevicesScreen);

    await pressButton('Share');

    expect(services.share.shareText).toHaveBeenCalledWith(
      'Awning sync code: 7K4M 9QXD 2HTB',
    );
  });

  test('a failed share suggests Copy', async () => {
    const {services} = await renderScreen(DevicesScreen);
    services.share.shareText.mockRejectedValue(new Error('No share target'));

    await pressButton('Share');

    expect(await screen.findByText(/Copy it instead/)).toBeOnTheScreen();
  });

  test('"Try again" reports that the server is still unreachable', async () => {
    await renderScreen(DevicesScreen, {snapshot: null, isOffline: true});
    expect(screen.getByText('No sync code yet')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(await screen.findByText(/Still can't reach/)).toBeOnTheScreen();
  });

  test('"Try again" obtains the first code', async () => {
    const {server} = await renderScreen(DevicesScreen, {snapshot: null});
    server.setReplies('POST /sync-sets', {
      syncSetId: 'set-1',
      deviceId: 'device-1',
      syncCode: SYNC_CODE,
    });
    server.setReplies('POST /sync', buildSyncResponse());

    await pressButton('Try again');

    expect(await screen.findByText('7K4M 9QXD 2HTB')).toBeOnTheScreen();
  });
});

describe('linked devices', () => {
  const tablet = buildDevice({
    id: 'device-2',
    label: 'Pixel Tablet',
    lastSeenAt: getTimeBefore({days: 2}),
  });
  const snapshot = {devices: [tablet, buildDevice()]};

  test('only other devices can be removed', async () => {
    await renderScreen(DevicesScreen, {snapshot});

    expect(screen.getByText('Seen 2 d ago')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^Remove/})).toHaveAccessibleName(
      'Remove Pixel Tablet',
    );
  });

  test('the confirmation warns that the code changes, before any request', async () => {
    const {server} = await renderScreen(DevicesScreen, {snapshot});

    await pressButton('Remove Pixel Tablet');

    expect(screen.getByText(/sync code will change/)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test('a removal shows the new code', async () => {
    const {server} = await renderScreen(DevicesScreen, {snapshot});
    server.setReplies('DELETE /sync-set/devices/device-2', '');
    server.setReplies(
      'POST /sync',
      buildSyncResponse({}, {syncCode: 'AAAABBBBCCCC'}),
    );

    await pressButton('Remove Pixel Tablet');
    await pressButton('Remove device');

    expect(await screen.findByText('AAAA BBBB CCCC')).toBeOnTheScreen();
    expect(screen.queryByText('Pixel Tablet')).toBeNull();
  });

  test('a removal that fails says why and can be repeated', async () => {
    await renderScreen(DevicesScreen, {snapshot, isOffline: true});

    await pressButton('Remove Pixel Tablet');
    await pressButton('Remove device');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Remove device'})).toBeEnabled();
  });
});

test('the join row opens JoinSet', async () => {
  const {getRoute} = await renderScreen(DevicesScreen);

  await pressButton("Join another device's set");

  expect(getRoute()?.name).toBe('JoinSet');
});
