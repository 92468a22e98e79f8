import {dragBy, getAreaCard} from '../support/areaEditor';
import {expect, test} from '../support/fixtures';
import {SMALL_PHONE_VIEWPORT} from '../support/screenshots';

const LONG_NAME = 'Rund um den Kollwitzplatz und die Umwege';

test('areas: empty', async ({app, page}) => {
  await app.open();
  await app.openTab('Areas');
  await expect(page.getByText('No areas yet')).toBeVisible();
  await app.capture('areas-empty');
});

test('areas: list, not synced, delete confirmation', async ({app, page}) => {
  await app.openDemo();
  await app.openTab('Areas');
  await expect(page.getByText('3 of 10 areas')).toBeVisible();
  await app.capture('areas-list');

  await app.setOffline(true);
  await getAreaCard(page, 'Work').click();
  await page.getByRole('button', {name: 'Edit area'}).click();
  await page.getByRole('checkbox', {name: 'Fitness'}).click();
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await expect(page.getByText('Your edit is not synced yet')).toBeVisible();
  await app.capture('areas-not-synced');

  await dragBy(getAreaCard(page, 'Home'), {x: -150, y: 0});
  await expect(page.getByText('Delete Home?')).toBeVisible();
  await app.capture('areas-delete');
});

test('areas: at the limit, first check pending, delayed', async ({
  app,
  page,
  server,
}) => {
  await app.open({areas: [{name: LONG_NAME}]});
  await server.setFailures({overpass: true});
  await server.addArea({name: '下北沢', lat: 35.6616, lon: 139.6683});
  await app.openTab('Areas');
  await expect(page.getByText('First check pending')).toBeVisible();
  await app.capture('areas-limit-pending');

  await server.advanceClock({hours: 3});
  await expect(page.getByText(/^Checks delayed/)).toBeVisible();
  await app.capture('areas-delayed');
});

test('areas: rejected edit, paused', async ({app, page, server}) => {
  await app.open({
    plan: 'pro',
    areas: [{name: 'Home'}, {name: 'Work'}, {name: 'Canal nights'}],
  });
  await app.openTab('Areas');
  await app.setOffline(true);
  await getAreaCard(page, 'Canal nights').click();
  await page.getByRole('button', {name: 'Edit area'}).click();
  await page.getByRole('checkbox', {name: 'Fitness'}).click();
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await server.setPlan('free');
  await app.setOffline(false);

  const discardButton = page.getByRole('button', {name: /^Discard the change/});
  // Captures start at this size, where the card is below the fold.
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await discardButton.scrollIntoViewIfNeeded();
  await app.capture('areas-rejected');

  await discardButton.click();
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await page.getByText('Not watched on your plan').scrollIntoViewIfNeeded();
  await app.capture('areas-paused');
});
