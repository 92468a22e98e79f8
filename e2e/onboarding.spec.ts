import {getAreaCard, selectStreet} from './support/areaEditor';
import {openSettingsRow, pressButton, submitSyncCode} from './support/devices';
import {expect, test} from './support/fixtures';

test('acceptance 1: a fresh install ends on an empty feed with 0 of 2 areas', async ({
  app,
  page,
}) => {
  await app.openFreshInstall();

  for (const title of [/Be the first/, /Hear about it/, /No account/]) {
    await expect(page.getByRole('heading', {name: title})).toBeInViewport();
    await pressButton(page, 'Continue');
  }
  await pressButton(page, 'Turn on notifications');
  await pressButton(page, "Don't allow");
  await pressButton(page, 'Continue');
  await pressButton(page, 'Not now');

  await expect(
    page.getByRole('button', {name: 'Add your first area'}),
  ).toBeVisible();
  await app.openTab('Areas');
  await expect(page.getByText('0 of 2 areas')).toBeVisible();

  await app.restart();
  await expect(page.getByRole('heading', {name: 'Feed'})).toBeVisible();
});

test('a new user gets from onboarding to an alert on a second device', async ({
  app,
  page,
  server,
  createDevice,
}) => {
  await test.step('onboard with both permissions', async () => {
    await app.openFreshInstall();
    await pressButton(page, 'Skip');
    for (const request of ['Turn on notifications', 'Use my location']) {
      await pressButton(page, request);
      await pressButton(page, 'Allow');
      await pressButton(page, 'Continue');
    }
  });

  await test.step('add an area', async () => {
    await pressButton(page, 'Add your first area');
    await selectStreet(page, 'Auguststraße');
    await page.getByRole('checkbox', {name: 'Cafe'}).click();
    await pressButton(page, 'Save');
    await expect(getAreaCard(page, 'Auguststraße.*')).toContainText('checked');
  });

  await test.step('upgrade from a locked row and test the alerts', async () => {
    await openSettingsRow(app, 'Real-time alerts');
    await pressButton(page, 'Get Pro');
    await expect(page.getByRole('radio', {name: 'Real-time'})).toBeChecked();
    await pressButton(page, 'Send a test notification');
    await expect(app.getNotification(/./)).toHaveCount(1);
  });

  const secondApp = await createDevice();
  await test.step('join a new device with the shared message', async () => {
    await pressButton(page, /^Devices/);
    await pressButton(page, 'Share');
    const [message] = await app.getSharedTexts();
    await secondApp.openFreshInstall();
    await pressButton(secondApp.page, 'I have a sync code');
    await submitSyncCode(secondApp.page, message);
    await pressButton(secondApp.page, 'Join');
    await pressButton(secondApp.page, 'Turn on notifications');
    await pressButton(secondApp.page, 'Allow');
    await pressButton(secondApp.page, 'Continue');
    await pressButton(secondApp.page, 'Not now');
    await expect(page.getByText('iPhone 2')).toBeVisible();
  });

  await test.step('hear of an opening on both', async () => {
    await server.addPlace({name: 'Kiln'});
    await expect(app.getNotification('Kiln')).toBeVisible();
    await secondApp.getNotification('Kiln').click();
    await expect(
      secondApp.page.getByRole('heading', {name: 'Kiln'}),
    ).toBeVisible();
  });
});
