import {
  linkDevice,
  openSettingsRow,
  pressButton,
  readSyncCode,
  submitSyncCode,
} from '../support/devices';
import {expect, test} from '../support/fixtures';

test('linked devices', async ({app, page}) => {
  await app.openDemo();
  await openSettingsRow(app, 'Devices');
  await app.capture('devices');

  await pressButton(page, /^Remove/);
  await app.capture('devices-remove');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Copy');
  await app.capture('devices-copied');
});

test('code not issued yet', async ({app, page}) => {
  await app.failRequests('/sync-sets');
  await app.openFreshInstall();
  for (const name of ['Skip', 'Not now', 'Not now']) {
    await pressButton(page, name);
  }
  await openSettingsRow(app, 'Devices');
  await app.capture('devices-no-code');
});

test('joining', async ({app, page, createDevice}) => {
  const otherApp = await createDevice();
  await otherApp.openDemo();
  await openSettingsRow(otherApp, 'Devices');
  const syncCode = await readSyncCode(otherApp.page);
  await app.open({areas: [{name: 'Studio'}]});
  await openSettingsRow(app, 'Devices');
  await pressButton(page, "Join another device's set");
  await app.capture('join');

  await submitSyncCode(page, '4MQ7 X2KD 9TBH');
  await expect(page.getByText(/doesn't match/)).toBeVisible();
  await app.capture('join-wrong-code');

  await app.setOffline(true);
  await submitSyncCode(page, syncCode);
  await expect(page.getByText(/Check your connection/)).toBeVisible();
  await app.capture('join-offline');
  await app.setOffline(false);

  const restoreRequests = await app.failRequests('/sync-set/summary', {
    status: 429,
    code: 'rate_limited',
  });
  await pressButton(page, 'Continue');
  await expect(page.getByText(/Too many tries/)).toBeVisible();
  await app.capture('join-rate-limited');
  await restoreRequests();

  await pressButton(page, 'Continue');
  await expect(page.getByText('Join this set?')).toBeVisible();
  await app.capture('join-confirmation');
});

test('this device was removed', async ({app, page, createDevice}) => {
  const otherApp = await createDevice();
  await otherApp.open();
  await linkDevice(otherApp, app);

  await pressButton(otherApp.page, /^Remove iPhone/);
  await pressButton(otherApp.page, 'Remove device');

  await expect(page.getByText('This device was removed')).toBeVisible();
  await app.capture('devices-removed');
});

test('the set was deleted', async ({app, page, createDevice}) => {
  const otherApp = await createDevice();
  await otherApp.open();
  await linkDevice(otherApp, app);

  for (const name of ['Back', 'Your data', 'Delete my data', /everything/]) {
    await pressButton(otherApp.page, name);
  }

  await expect(page.getByText('Your data was deleted')).toBeVisible();
  await app.capture('devices-set-deleted');
});
