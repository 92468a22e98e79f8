import {getAreaCard} from '../support/areaEditor';
import {expect, test} from '../support/fixtures';

test('area overview: openings, places, no matches', async ({app, page}) => {
  await app.openDemo();
  await app.openTab('Areas');
  await getAreaCard(page, 'Home').click();
  await expect(page.getByRole('searchbox')).toBeAttached();
  await app.capture('overview-openings');

  await page.getByRole('searchbox').focus();
  await app.capture('overview-places');

  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No matches')).toBeVisible();
  await app.capture('overview-no-matches');
});

test('area overview: loading, first day', async ({app, page}) => {
  await app.open({areas: [{name: 'Home'}]});
  await app.openTab('Areas');
  const releaseRequests = await app.holdRequests('/areas');
  await getAreaCard(page, 'Home').click();
  await expect(page.getByLabel('Loading places')).toBeVisible();
  await app.capture('overview-loading');

  await releaseRequests();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await app.capture('overview-first-day');
});

test('area overview: offline', async ({app, page}) => {
  await app.open({areas: [{name: 'Home'}]});
  await app.openTab('Areas');
  await app.setOffline(true);
  await getAreaCard(page, 'Home').click();
  await expect(page.getByText("Couldn't load places")).toBeVisible();
  await app.capture('overview-offline');
});

test('area overview: pending, empty', async ({app, page, server}) => {
  await app.open();
  await server.setFailures({overpass: true});
  await server.addArea({name: 'Tempelhofer Feld', lat: 52.4736, lon: 13.4018});
  await app.openTab('Areas');
  await getAreaCard(page, 'Tempelhofer Feld').click();
  await expect(page.getByText(/^Taking a first look/)).toBeVisible();
  await app.capture('overview-pending');

  await server.setFailures({overpass: false});
  await server.advanceClock({minutes: 5});
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await app.capture('overview-empty');
});

test('area overview: paused', async ({app, page, server}) => {
  await app.openDemo();
  await server.setPlan('free');
  await app.openTab('Areas');
  await getAreaCard(page, 'Canal nights').click();
  await expect(page.getByText(/^Paused\./)).toBeVisible();
  await app.capture('overview-paused');
});
