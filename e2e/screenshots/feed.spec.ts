import {expect, test} from '../support/fixtures';

const HOME = {name: 'Home'};

test('feed with openings', async ({app, page, server}) => {
  await app.openDemo();
  await expect(page.getByRole('button', {name: /^Kiln/})).toBeVisible();
  await app.capture('feed');

  await page.getByRole('radio', {name: 'Home'}).click();
  await page.getByRole('radio', {name: 'Restaurant'}).click();
  await expect(page.getByText('No matches')).toBeVisible();
  await app.capture('feed-no-match');
  await page.getByRole('button', {name: 'Clear filters'}).click();

  await page.getByRole('button', {name: /^Aufwind/}).scrollIntoViewIfNeeded();
  await server.addPlace({
    name: 'Kaffeerösterei und Konditorei am Alten Stadtbad',
    areaName: 'Home',
  });
  const arrivalsButton = page.getByRole('button', {name: '1 new place'});
  await expect(arrivalsButton).toBeVisible();
  await app.capture('feed-arrival-scrolled');
  await arrivalsButton.click();
  await expect(arrivalsButton).toBeHidden();
  await app.capture('feed-arrival');
});

test('feed with saved places', async ({app, page}) => {
  await app.openDemo({permissions: {location: 'granted'}});
  await page.getByRole('radio', {name: 'Saved'}).click();
  await expect(page.getByText('No saved places yet')).toBeVisible();
  await app.capture('feed-saved-empty');

  await page.getByRole('radio', {name: 'All areas'}).click();
  await page.getByRole('button', {name: /^Petit Verre/}).click();
  await page.getByRole('button', {name: 'Save place'}).click();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('radio', {name: 'Saved'}).click();
  await app.capture('feed-saved');
});

test('feed banners', async ({app, page, server}) => {
  await app.openDemo();
  await expect(page.getByRole('button', {name: /^Kiln/})).toBeVisible();
  await app.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await app.capture('feed-offline');

  const restoreFeed = await app.failRequests('/feed');
  await app.setOffline(false);
  await expect(page.getByText("We couldn't refresh")).toBeVisible();
  await app.capture('feed-error-cached');
  await restoreFeed();

  await server.setPreferences({quietEnabled: true});
  await server.setClock('2027-03-10T23:00:00+01:00');
  await app.restart();
  await expect(page.getByRole('status').getByText('Quiet until')).toBeVisible();
  await app.capture('feed-quiet-hours');

  await server.setPreferences({quietEnabled: false});
  await app.setPermissions({notifications: 'blocked'});
  await app.restart();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await app.capture('feed-notifications-denied');
});

test('feed without openings', async ({app, page, server}) => {
  await app.open();
  await expect(page.getByText('Where should we look?')).toBeVisible();
  await app.capture('feed-no-areas');

  await server.addArea(HOME);
  await expect(page.getByText('Last checked')).toBeVisible();
  await app.capture('feed-nothing-new');

  await server.setFailures({overpass: true});
  await server.advanceClock({hours: 3});
  await expect(page.getByText('Checks are delayed')).toBeVisible();
  await app.capture('feed-checks-delayed');
});

test('feed while it loads', async ({app, page}) => {
  await app.holdRequests('/feed');
  await app.open({areas: [HOME]});
  await expect(page.getByLabel('Loading your feed')).toBeVisible();
  await app.capture('feed-loading');
});

test('feed that cannot load', async ({app, page}) => {
  await app.failRequests('/feed');
  await app.open({areas: [HOME]});
  await expect(page.getByText("We couldn't load your feed")).toBeVisible();
  await app.capture('feed-error');
});
