import type {Locator} from '@playwright/test';

import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

test.use({viewport: {width: 1280, height: 900}});

/** Opens a fresh install in the phone frame, beside the dev panel. */
async function openWorkbench(app: AppDriver) {
  await app.page.goto(app.getUrl());
  const phone = app.page.frameLocator('iframe');
  const panel = app.page.getByRole('complementary', {name: 'Dev panel'});
  await panel
    .getByRole('button', {name: 'Load demo set'})
    .waitFor({timeout: 0});
  return {phone, panel};
}

async function loadDemo(app: AppDriver, panel: Locator) {
  const restart = app.page.waitForEvent('framenavigated', {timeout: 0});
  await panel.getByRole('button', {name: 'Load demo set'}).click();
  await restart;
  await app.waitForPushChannel();
}

test('a cafe added from the dev panel reaches the feed of a new area without a refresh', async ({
  app,
}) => {
  const {phone, panel} = await openWorkbench(app);
  await phone.getByRole('button', {name: /^Skip/}).click();
  await phone.getByRole('button', {name: 'Not now'}).click();
  await phone.getByRole('button', {name: 'Use my location'}).waitFor();
  await phone.getByRole('button', {name: 'Not now'}).click();
  await phone.getByRole('button', {name: 'Add your first area'}).click();
  await phone.getByRole('searchbox').fill('auguststr');
  await phone.getByRole('button', {name: /^Auguststraße/}).click();
  await phone.getByRole('checkbox', {name: 'Cafe'}).click();
  await phone.getByRole('button', {name: 'Save'}).click();
  await phone.getByRole('tab', {name: 'Feed'}).click();

  await panel.getByRole('button', {name: 'Add new place'}).click();

  await expect(phone.getByRole('button', {name: /^Café Ember/})).toContainText(
    'just now',
  );
});

test('with the demo set, a place added from the dev panel sends one push that opens it', async ({
  app,
  server,
}) => {
  const {phone, panel} = await openWorkbench(app);
  await loadDemo(app, panel);

  await panel.getByRole('button', {name: 'Add new place'}).click();
  await phone.getByRole('link', {name: /Café Ember/}).click();

  await expect(phone.getByRole('heading', {name: 'Café Ember'})).toBeVisible();
  await expect(panel.getByText('Pushes sent (1)')).toBeVisible();
  expect(await server.getPushes()).toHaveLength(1);
});

test('the dev panel takes the device offline and resets it to onboarding', async ({
  app,
}) => {
  const {phone, panel} = await openWorkbench(app);
  await loadDemo(app, panel);
  await phone.getByRole('button', {name: /^Kiln/}).waitFor();

  await panel.getByRole('checkbox', {name: 'Offline'}).click();
  await expect(phone.getByText(/Last updated/)).toBeVisible();

  await panel.getByRole('button', {name: 'Reset all'}).click();
  await expect(
    phone.getByRole('button', {name: 'I have a sync code'}),
  ).toBeVisible();
});
