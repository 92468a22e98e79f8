import {getAreaCard, getSearchBox, selectStreet} from '../support/areaEditor';
import {expect, test} from '../support/fixtures';

test('area editor: new, errors, filled in, discard', async ({app, page}) => {
  await app.open();
  await page.getByRole('button', {name: 'Add your first area'}).click();
  await expect(page.getByLabel(/^Pin at/)).toBeVisible();
  await app.capture('editor-new');

  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await expect(page.getByText('Give this area a name.')).toBeVisible();
  await app.capture('editor-errors');

  await selectStreet(page, 'Auguststraße');
  await page.getByRole('textbox', {name: 'Name'}).fill('Home');
  for (const name of ['Cafe', 'Bakery', 'Wine bar']) {
    await page.getByRole('checkbox', {name}).click();
  }
  await app.capture('editor-filled');

  await page.getByRole('button', {name: 'Close'}).click();
  await expect(page.getByText('Discard this area?')).toBeVisible();
  await app.capture('editor-discard');
});

test('area editor: search', async ({app, page, server}) => {
  await app.open({areas: [{name: 'Home'}]});
  await app.openTab('Areas');
  await page.getByRole('button', {name: 'Add area'}).click();

  const releaseRequests = await app.holdRequests('/geocode');
  await getSearchBox(page).fill('Berl');
  await expect(page.getByText('Searching…')).toBeVisible();
  await app.capture('editor-searching');

  await releaseRequests();
  await getSearchBox(page).fill('Berlin');
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
  await app.capture('editor-results');

  await getSearchBox(page).fill('Nowhere Lane');
  await expect(page.getByText(/^No matches/)).toBeVisible();
  await app.capture('editor-no-results');

  await server.setFailures({search: true});
  await getSearchBox(page).fill('Torstraße');
  await expect(page.getByText(/^Search unavailable/)).toBeVisible();
  await app.capture('editor-search-unavailable');
});

test('area editor: search that needs a submit', async ({app, page}) => {
  await app.open();
  await page.route('**/geocode?*', route =>
    route.fulfill({
      headers: {'Access-Control-Allow-Origin': '*'},
      json: {results: [], requiresSubmit: true},
    }),
  );
  await page.getByRole('button', {name: 'Add your first area'}).click();

  await getSearchBox(page).fill('Auguststraße');
  await expect(page.getByText(/^Search for “/)).toBeVisible();
  await app.capture('editor-search-submit');
});

test('area editor: location explained, denied', async ({app, page}) => {
  await app.open();
  await page.getByRole('button', {name: 'Add your first area'}).click();
  await page.getByRole('button', {name: 'Use my location'}).click();
  await expect(page.getByText('Use your location?')).toBeVisible();
  await app.capture('editor-location-explained');

  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: "Don't allow"}).click();
  await expect(page.getByText(/can't get your location/)).toBeVisible();
  await app.capture('editor-location-denied');
});

test('area editor: location granted', async ({app, page}) => {
  await app.open({permissions: {location: 'granted'}});
  await page.getByRole('button', {name: 'Add your first area'}).click();
  await expect(page.getByLabel(/^Pin at 52/)).toBeVisible();
  await app.capture('editor-location-granted');
});

test('area editor: keyboard open', async ({app, page}) => {
  await app.open({areas: [{name: 'Home'}]});
  await app.openTab('Areas');
  await page.getByRole('button', {name: 'Add area'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Friday nights');

  // The browser shows no keyboard, so this takes away the room that one needs.
  await page.addStyleTag({
    content: '[data-testid="area-editor"] {margin-bottom: 42vh}',
  });
  await app.capture('editor-keyboard');
});

test('area editor: edit, read-only', async ({app, page, server}) => {
  await app.openDemo();
  await app.openTab('Areas');
  await getAreaCard(page, 'Canal nights').click();
  await page.getByRole('button', {name: 'Edit area'}).click();
  await expect(page.getByLabel(/^Pin at/)).toBeVisible();
  await app.capture('editor-edit');

  await server.setPlan('free');
  await expect(page.getByRole('button', {name: 'See plans'})).toBeVisible();
  await app.capture('editor-read-only');
});
