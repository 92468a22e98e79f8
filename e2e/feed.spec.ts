import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';

const HOME = {name: 'Home', radiusM: 500};
const NOTHING_NEW = "Nothing new yet – we're watching.";

/** Returns the cards, top first. The label of each ends with its debut time. */
const getCards = (page: Page) =>
  page.getByRole('button', {name: /, (just now|\d+ \w+ ago)$/});

test('acceptance 6: a new cafe sends one push and tops the feed', async ({
  app,
  page,
  server,
}) => {
  await app.open({plan: 'pro', areas: [HOME]});
  await expect(page.getByText(NOTHING_NEW)).toBeVisible();

  await server.addPlace({name: 'Kiln', distanceM: 240});

  await expect(getCards(page).first()).toHaveAccessibleName(
    /^Kiln, Cafe, .*240 m, Home, just now$/,
  );
  await expect(app.getNotification('Kiln')).toHaveCount(1);
  await server.advanceClock({hours: 1});
  expect(await server.getPushes()).toHaveLength(1);
});

test('acceptance 7: a dated cafe sends a heads-up, then one alert on the day', async ({
  app,
  page,
  server,
}) => {
  const getPushKinds = async () =>
    (await server.getPushes()).map(push => push.payload.kind);
  await app.open({plan: 'pro', areas: [HOME]});

  await server.addPlace({name: 'Kiln', openingDate: '2027-03-20'});

  await expect(getCards(page)).toHaveAccessibleName(
    /^Kiln, Cafe, Soon, Opens Sat 20 Mar/,
  );
  expect(await getPushKinds()).toEqual(['heads_up']);

  await server.setClock('2027-03-20T09:00:00+01:00');

  await expect(page.getByText('Soon', {exact: true})).toBeHidden();
  await getCards(page).click();
  await expect(page.getByText('Now open', {exact: true})).toBeVisible();
  await server.advanceClock({days: 1});
  expect(await getPushKinds()).toEqual(['heads_up', 'opening']);
});

test('a pre-opening place leaves the feed when it is deleted first', async ({
  app,
  page,
  server,
}) => {
  await app.open({plan: 'pro', areas: [HOME]});
  const {id} = await server.addPlace({openingDate: '2027-03-20'});
  await expect(page.getByText('Soon', {exact: true})).toBeVisible();

  await server.deletePlace(id);

  await expect(page.getByText(NOTHING_NEW)).toBeVisible();
});

test('acceptance 9: an area over 30 existing cafes stays silent', async ({
  app,
  page,
  server,
}) => {
  const tempelhoferFeld = {lat: 52.4735, lon: 13.4035};
  await app.open({plan: 'pro'});
  for (let index = 0; index < 30; index++) {
    await server.addPlace({
      ...tempelhoferFeld,
      isExisting: true,
      distanceM: 100 + index * 10,
      bearingDegrees: index * 12,
    });
  }

  await server.addArea({...HOME, ...tempelhoferFeld, categories: ['cafe']});
  await server.advanceClock({hours: 25});

  await expect(page.getByText('30 places in Home')).toBeVisible();
  await expect(page.getByText(NOTHING_NEW)).toBeVisible();
  expect(await server.getPushes()).toEqual([]);
});

test('acceptance 10: a cafe 20 m outside the radius is not an opening', async ({
  app,
  page,
  server,
}) => {
  await app.open({plan: 'pro', areas: [HOME]});

  await server.addPlace({name: 'Outside', distanceM: 520});
  // Its card proves that the app has the feed from after both places were checked.
  await server.addPlace({name: 'Inside', distanceM: 480});

  await expect(getCards(page)).toHaveAccessibleName(/^Inside/);
  expect(await server.getPushes()).toMatchObject([
    {payload: {title: expect.stringContaining('Inside')}},
  ]);
});

test('acceptance 13: offline, the cached feed shows when it was last updated', async ({
  app,
  page,
  server,
}) => {
  await app.open({areas: [HOME]});
  await server.addPlace({name: 'Kiln'});
  await expect(getCards(page)).toHaveAccessibleName(/^Kiln/);

  await app.setOffline(true);
  await app.restart();

  await expect(
    page.getByText(/You're offline. Last updated 14:\d\d/),
  ).toBeVisible();
  await expect(getCards(page)).toHaveAccessibleName(/^Kiln/);
});

test('pressing a notification opens its place, and Back returns to the feed', async ({
  app,
  page,
  server,
}) => {
  await app.open({plan: 'pro', areas: [HOME]});
  await server.addPlace({name: 'Kiln'});

  await app.getNotification('Kiln').click();

  await expect(page.getByRole('heading', {name: 'Kiln'})).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(getCards(page)).toHaveAccessibleName(/^Kiln/);
});
