import {openSettingsRow, pressButton} from '../support/devices';
import {expect, test} from '../support/fixtures';

test('Free', async ({app, page}) => {
  await app.open();
  await app.openTab('Settings');
  await app.capture('settings-free');

  await page.getByRole('link', {name: /OpenStreetMap/}).hover();
  await app.capture('settings-end');

  await app.setPermissions({notifications: 'blocked'});
  await app.restart();
  await app.openTab('Settings');
  await expect(page.getByText(/alerts can't reach/)).toBeVisible();
  await app.capture('settings-notifications-denied');
});

test('Pro', async ({app, page}) => {
  await app.openDemo();
  await app.openTab('Settings');
  await app.capture('settings-realtime');

  await page.getByRole('switch', {name: /Quiet hours/}).click();
  await app.capture('settings-quiet-hours');

  await page.getByRole('radio', {name: 'Daily digest'}).click();
  await expect(page.getByText(/Next on/)).toBeVisible();
  await app.capture('settings-daily');

  await app.setOffline(true);
  await page.getByRole('radio', {name: 'Real-time'}).click();
  await pressButton(page, /^Quiet until/);
  await app.pickTime('22:00');
  await expect(page.getByText(/different start and end/)).toBeVisible();
  await app.capture('settings-unsynced-equal-times');
});

test('rejected change', async ({app, page, server}) => {
  await app.open({plan: 'pro'});
  await app.openTab('Settings');
  // The server refuses equal times, which the app itself never sends.
  await page.route(`${server.apiUrl}/sync`, route =>
    route.continue({
      postData: route.request().postData()?.replace('"07:00"', '"22:00"'),
    }),
  );

  await page.getByRole('switch', {name: /Quiet hours/}).click();

  await expect(page.getByText(/Couldn't save/)).toBeVisible();
  await app.capture('settings-rejected');
});

test('hidden places', async ({app, page}) => {
  await app.openDemo();
  await openSettingsRow(app, 'Hidden places');
  await app.capture('hidden-places-empty');

  for (const name of [/^Kiln/, /^Raum Neun/]) {
    await app.restart();
    await pressButton(page, name);
    await pressButton(page, 'Hide');
  }
  await app.restart();
  await openSettingsRow(app, 'Hidden places');
  await app.capture('hidden-places');
});

test('your data', async ({app, page}) => {
  await app.open();
  await openSettingsRow(app, 'Plans');
  await pressButton(page, 'Get Pro');
  await expect(page.getByText("You're on Pro.")).toBeVisible();
  await app.restart();
  await openSettingsRow(app, 'Your data');
  await app.capture('your-data');

  await page.getByText(/All we keep afterwards/).hover();
  await app.capture('your-data-end');

  await pressButton(page, 'Delete my data');
  await app.capture('your-data-delete');
});
