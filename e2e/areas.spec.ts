import {
  dragBy,
  getAreaCard,
  getSearchBox,
  selectStreet,
  setRadius,
} from './support/areaEditor';
import {expect, test} from './support/fixtures';

test('acceptance 2: an area created from a search survives a restart', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByRole('button', {name: 'Add your first area'}).click();

  await selectStreet(page, 'Auguststraße');
  await setRadius(page, 1500);
  await expect(page.getByText('1.5 km', {exact: true})).toBeVisible();
  await setRadius(page, 500);
  await page.getByRole('checkbox', {name: 'Cafe'}).click();
  await page.getByRole('button', {name: 'Save', exact: true}).click();

  const card = page.getByRole('button', {name: /^Auguststraße/});
  await expect(card).toContainText('500 m · 1 category');
  await expect(card).toContainText(/\d+ places? · checked/);
  await expect(page.getByText('1 of 2 areas')).toBeVisible();

  await app.restart();
  await app.openTab('Areas');
  await expect(card).toContainText('500 m · 1 category');
});

test('acceptance 3: an empty name and no categories block Save', async ({
  app,
  page,
  server,
}) => {
  await app.open();
  await page.getByRole('button', {name: 'Add your first area'}).click();
  await selectStreet(page, 'Auguststraße');

  await page.getByRole('textbox', {name: 'Name'}).fill('');
  await page.getByRole('button', {name: 'Save', exact: true}).click();

  await expect(page.getByText('Give this area a name.')).toBeVisible();
  await expect(page.getByText('Choose at least one category.')).toBeVisible();
  expect((await server.getStatus()).areas).toEqual([]);
});

test('acceptance 4: Add opens Plans at the Free limit', async ({
  app,
  page,
  server,
}) => {
  await app.open({areas: [{name: 'Home'}, {name: 'Work'}]});
  await app.openTab('Areas');

  await page.getByRole('button', {name: 'Add area'}).click();

  await expect(page.getByRole('heading', {name: 'Plans'})).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByText('2 of 2 areas', {exact: true})).toBeVisible();
  expect((await server.getStatus()).areas).toHaveLength(2);
});

test('acceptance 11: an expired Premium plan pauses the two newest of 12 areas', async ({
  app,
  page,
  server,
}) => {
  const areas = Array.from({length: 12}, (_, index) => ({
    name: `Area ${index + 1}`,
    lat: 52.4 + index * 0.01,
    radiusM: 300,
  }));
  await app.open({plan: 'premium', areas});
  await server.setPlan('premium', {expiresInDays: 1});
  await app.openTab('Areas');
  await expect(page.getByText('12 of 25 areas')).toBeVisible();

  await server.advanceClock({days: 1, minutes: 1});

  await expect(page.getByText('10 of 10 areas')).toBeVisible();
  await expect(page.getByRole('button', {name: /, paused,/})).toHaveText([
    /Area 11/,
    /Area 12/,
  ]);

  await server.addPlace({name: 'Lantern', areaName: 'Area 11'});
  await server.addPlace({name: 'Orchard', areaName: 'Area 12'});
  await server.addPlace({name: 'Kiln', areaName: 'Area 10'});
  expect(await server.getPushes()).toMatchObject([
    {payload: {title: expect.stringContaining('Kiln')}},
  ]);
});

test('the pin can be dragged while search is unavailable', async ({
  app,
  page,
  server,
}) => {
  await app.open({areas: [{name: 'Home'}]});
  await server.setFailures({search: true});
  await app.openTab('Areas');
  await page.getByRole('button', {name: 'Add area'}).click();
  await getSearchBox(page).fill('Torstraße');
  await expect(
    page.getByText('Search unavailable, drag the pin instead.'),
  ).toBeVisible();

  await dragBy(page.getByLabel(/^Pin at/), {x: 80, y: 0});

  await page.getByRole('textbox', {name: 'Name'}).fill('East of home');
  await page.getByRole('checkbox', {name: 'Bakery'}).click();
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await expect
    .poll(async () => (await server.getStatus()).areas)
    .toContainEqual(
      expect.objectContaining({
        name: 'East of home',
        lat: expect.closeTo(52.5268, 4),
        lon: expect.closeTo(13.401, 2.5),
      }),
    );
});

test('a swipe deletes an area only after confirmation', async ({
  app,
  page,
  server,
}) => {
  await app.open({areas: [{name: 'Home'}]});
  await app.openTab('Areas');

  await dragBy(getAreaCard(page, 'Home'), {x: -150, y: 0});
  await page.getByRole('button', {name: 'Cancel'}).click();
  await expect(page.getByText('1 of 2 areas')).toBeVisible();

  await dragBy(getAreaCard(page, 'Home'), {x: -150, y: 0});
  await page.getByRole('button', {name: 'Delete area'}).click();

  await expect(page.getByText('0 of 2 areas')).toBeVisible();
  await expect.poll(async () => (await server.getStatus()).areas).toEqual([]);
});

test('the overview finds an existing place without accents and opens it', async ({
  app,
  page,
  server,
}) => {
  await server.addPlace({
    name: 'Crème Brûlée',
    lat: 52.5268,
    lon: 13.3962,
    distanceM: 450,
    isExisting: true,
  });
  await app.open({areas: [{name: 'Home'}]});
  await app.openTab('Areas');
  await getAreaCard(page, 'Home').click();

  await page.getByRole('searchbox').fill('CREME brul');
  await page.getByRole('button', {name: /^Crème Brûlée, Cafe/}).click();

  await expect(page.getByRole('heading', {name: 'Crème Brûlée'})).toBeVisible();
});
