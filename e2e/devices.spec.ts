import {dragBy, getAreaCard} from './support/areaEditor';
import {
  linkDevice,
  openSettingsRow,
  pressButton,
  readSyncCode,
  submitSyncCode,
} from './support/devices';
import {expect, test} from './support/fixtures';

test('acceptance 12: a joined device lists the areas, and its deletion reaches the first', async ({
  app,
  page,
  createDevice,
}) => {
  await app.open({areas: [{name: 'Home'}, {name: 'Work'}]});
  await openSettingsRow(app, 'Devices');
  const syncCode = await readSyncCode(page);
  await pressButton(page, 'Back');
  await app.openTab('Areas');
  const otherApp = await createDevice();
  const otherPage = otherApp.page;
  await otherApp.open({areas: [{name: 'Studio'}]});

  await openSettingsRow(otherApp, 'Devices');
  await pressButton(otherPage, "Join another device's set");
  await submitSyncCode(otherPage, syncCode.toLowerCase().replaceAll(' ', '-'));
  await pressButton(otherPage, 'Replace and join');

  await expect(getAreaCard(otherPage, 'Home')).toBeVisible();
  await expect(getAreaCard(otherPage, 'Work')).toBeVisible();
  await expect(getAreaCard(otherPage, 'Studio')).toBeHidden();

  await expect(getAreaCard(page, 'Work')).toBeVisible();
  await dragBy(getAreaCard(otherPage, 'Work'), {x: -150, y: 0});
  await pressButton(otherPage, 'Delete area');

  await expect(getAreaCard(page, 'Work')).toBeHidden();
  await expect(getAreaCard(page, 'Home')).toBeVisible();
});

test('a removed device is cleared, and rejoins only with the new code', async ({
  app,
  page,
  createDevice,
}) => {
  await app.open({areas: [{name: 'Home'}]});
  const otherApp = await createDevice();
  const otherPage = otherApp.page;
  const oldCode = await linkDevice(app, otherApp);

  await pressButton(page, 'Remove iPhone 2');
  await pressButton(page, 'Remove device');

  await expect(page.getByText(oldCode)).toBeHidden();
  await expect(page.getByText('iPhone 2', {exact: true})).toBeHidden();
  await expect(otherPage.getByText('This device was removed')).toBeVisible();
  await expect(otherPage.getByText('Add your first area')).toBeVisible();

  await pressButton(otherPage, 'I have a sync code');
  await submitSyncCode(otherPage, oldCode);
  await expect(otherPage.getByText(/doesn't match a set/)).toBeVisible();
  await submitSyncCode(otherPage, await readSyncCode(page));
  await pressButton(otherPage, 'Join');
  await expect(getAreaCard(otherPage, 'Home')).toBeVisible();
});

test('"Delete my data" clears every device and ends the sync code', async ({
  app,
  page,
  createDevice,
}) => {
  await app.open({areas: [{name: 'Home'}]});
  const otherApp = await createDevice();
  const otherPage = otherApp.page;
  const syncCode = await linkDevice(app, otherApp);
  await pressButton(page, 'Back');

  await pressButton(page, 'Your data');
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete everything');

  await expect(page.getByText('Add your first area')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(otherPage.getByText('Your data was deleted')).toBeVisible();
  await pressButton(otherPage, 'Start afresh');
  await expect(otherPage.getByText('Add your first area')).toBeVisible();

  await openSettingsRow(otherApp, 'Devices');
  await pressButton(otherPage, "Join another device's set");
  await submitSyncCode(otherPage, syncCode);
  await expect(otherPage.getByText(/doesn't match a set/)).toBeVisible();
});
