import {openSettingsRow, pressButton} from './support/devices';
import {expect, test} from './support/fixtures';

test('acceptance 5: buying Pro gives 10 areas and unlocks the alert settings', async ({
  app,
  page,
}) => {
  await app.open({areas: [{name: 'Home'}, {name: 'Work'}]});
  await app.openTab('Settings');
  await expect(page.getByRole('button', {name: /needs Pro/})).toHaveCount(2);
  await app.openTab('Areas');

  await pressButton(page, 'Add area');
  await pressButton(page, 'Get Pro');

  await expect(page.getByText('2 of 10 areas', {exact: true})).toBeVisible();
  await app.openTab('Settings');
  for (const name of ['Daily digest', 'Real-time']) {
    await page.getByRole('radio', {name}).click();
    await expect(page.getByRole('radio', {name})).toBeChecked();
  }
  const headsUp = page.getByRole('switch', {name: /Pre-opening/});
  await expect(headsUp).toBeChecked();
  await headsUp.click();
  await expect(headsUp).not.toBeChecked();
});

test('acceptance 8: an opening at 23:00 gives one push when quiet hours end', async ({
  app,
  page,
  server,
}) => {
  await app.open({plan: 'pro', areas: [{name: 'Home'}]});
  await app.openTab('Settings');
  const preferencesSynced = page.waitForResponse(
    response => !!response.request().postData()?.includes('updatePreferences'),
  );
  await page.getByRole('switch', {name: /Quiet hours/}).click();
  await expect(page.getByLabel('Quiet from, 22:00')).toBeVisible();
  await expect(page.getByLabel('Quiet until, 07:00')).toBeVisible();
  await preferencesSynced;

  await server.setClock('2027-03-10T23:00:00+01:00');
  await server.addPlace({name: 'Kiln'});
  await server.setClock('2027-03-11T06:55:00+01:00');
  expect(await server.getPushes()).toEqual([]);

  await server.setClock('2027-03-11T07:00:00+01:00');
  await expect(app.getNotification('Kiln')).toBeVisible();
  await server.advanceClock({hours: 1});
  expect(await server.getPushes()).toHaveLength(1);
});

test('a digest time picked offline reaches the server after a restart', async ({
  app,
  page,
}) => {
  await app.open({plan: 'pro', preferences: {mode: 'daily'}});
  await app.openTab('Settings');
  await expect(page.getByText('Next on Thu 11 Mar')).toBeVisible();
  await app.setOffline(true);

  await pressButton(page, 'Digest time, 09:00');
  await app.pickTime('18:30');
  await expect(page.getByText(/not synced yet/)).toBeVisible();
  await app.restart();
  await app.setOffline(false);

  await app.openTab('Settings');
  await expect(page.getByText('Next on Wed 10 Mar')).toBeVisible();
  await expect(page.getByLabel('Digest time, 18:30')).toBeVisible();
});

test('a hidden place is restored from Settings', async ({
  app,
  page,
  server,
}) => {
  await app.open({areas: [{name: 'Home'}]});
  await server.addPlace({name: 'Kiln'});
  await pressButton(page, /^Kiln/);
  await pressButton(page, 'Hide');
  await app.restart();

  await openSettingsRow(app, 'Hidden places');
  await pressButton(page, 'Restore Kiln');
  await pressButton(page, 'Back');

  await app.openTab('Feed');
  await expect(page.getByRole('button', {name: /^Kiln/})).toBeVisible();
});
