import type {Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true}).click();

test('place states', async ({app, page}) => {
  await app.openDemo();
  for (const [cardName, state] of [
    [/^Kiln/, 'open'],
    [/^Petit Verre/, 'soon-several-areas'],
    [/^Raum Neun/, 'formerly'],
    [/^喫茶こもれび/, 'no-address'],
  ] as const) {
    await pressButton(page, cardName);
    await expect(page.getByText('First seen')).toBeVisible();
    await app.capture(`place-${state}`);
    await pressButton(page, 'Back');
  }
});

test('place actions', async ({app, page}) => {
  await app.openDemo({permissions: {location: 'granted'}});
  await pressButton(page, /^Petit Verre/);
  await expect(page.getByText('From you')).toBeVisible();
  await app.capture('place-with-position');

  await pressButton(page, /^Source tags/);
  await app.capture('place-source-tags');
  await pressButton(page, 'Close');

  await pressButton(page, 'Report wrong');
  await pressButton(page, 'Send report');
  await app.capture('place-report');
  await page.getByRole('radio', {name: "It isn't new"}).click();
  await pressButton(page, 'Send report');
  await page.getByRole('button', {name: 'Reported'}).scrollIntoViewIfNeeded();
  await app.capture('place-reported');

  await pressButton(page, 'Hide');
  await expect(page.getByRole('button', {name: 'Undo'})).toBeVisible();
  await app.capture('place-hidden-toast');

  await pressButton(page, 'Alert history');
  await pressButton(page, /Petit Verre/);
  await expect(page.getByText('Hidden from your feed')).toBeVisible();
  await app.capture('place-hidden');
});

test('unnamed and withdrawn places', async ({app, page, server}) => {
  await app.open({areas: [{name: 'Rund um den Rosenthaler Platz und Umland'}]});
  await server.addPlace({name: null});
  await pressButton(page, /^New cafe/);
  await app.capture('place-unnamed');
  await pressButton(page, 'Back');

  const {id} = await server.addPlace({
    name: 'Kaffeerösterei und Konditorei am Stadtbad',
    openingDate: '2027-05',
    bearingDegrees: 200,
  });
  await pressButton(page, /^Kaffeerösterei/);
  await server.deletePlace(id);
  await expect(page.getByText('Withdrawn')).toBeVisible();
  await app.capture('place-withdrawn');
});

test('place opened from a push and not cached', async ({app, page}) => {
  await app.open({areas: [{name: 'Home'}]});
  await app.openLink('awning://places/404');
  await expect(page.getByText('no longer in your feed')).toBeVisible();
  await app.capture('place-gone');

  await app.setOffline(true);
  await app.openLink('awning://places/405');
  await expect(page.getByText("We couldn't load this place")).toBeVisible();
  await app.capture('place-offline');

  await app.holdRequests('/feed/406');
  await app.setOffline(false);
  await app.openLink('awning://places/406');
  await expect(page.getByLabel('Loading place')).toBeVisible();
  await app.capture('place-loading');
});
