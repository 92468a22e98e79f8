import type {Page} from '@playwright/test';

import {getAreaCard, selectStreet} from './support/areaEditor';
import {expect, test} from './support/fixtures';

/** The preview's position, 52.5283, 13.3989, to three decimals. The digits can also be a time's seconds. */
const POSITION_PATTERN = /(?<!\d:)(52\.528|13\.39[89])/;

/** Returns a list that receives every request and WebSocket frame that `page` sends. */
function recordTraffic(page: Page): string[] {
  const traffic: string[] = [];
  page.on('request', request =>
    traffic.push(
      JSON.stringify([request.url(), request.headers(), request.postData()]),
    ),
  );
  page.on('websocket', socket => {
    traffic.push(socket.url());
    socket.on('framesent', frame => traffic.push(String(frame.payload)));
  });
  return traffic;
}

test("the device's position reaches no request and no storage", async ({
  app,
  page,
  server,
}) => {
  const traffic = recordTraffic(page);
  // Far from the position, so that no place or area matches the pattern.
  const home = {name: 'Home', lat: 52.473, lon: 13.403};
  await app.open({
    plan: 'pro',
    areas: [home],
    permissions: {location: 'granted'},
  });
  await server.addPlace({name: 'Kiln'});

  await page.getByRole('button', {name: /^Kiln, .* km away/}).click();
  await page.getByRole('button', {name: 'Save place'}).click();
  await page.getByRole('button', {name: 'Hide', exact: true}).click();
  await app.restart();
  await app.openTab('Areas');
  await page.getByRole('button', {name: 'Add area'}).click();
  await expect(page.getByText('52.5283, 13.3989')).toBeVisible();
  await selectStreet(page, 'Weserstraße');
  await page.getByRole('checkbox', {name: 'Cafe'}).click();
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await getAreaCard(page, 'Home').click();

  for (const expected of [
    'setPlaceHidden',
    '/geocode',
    'createArea',
    '/places',
    'deviceToken',
  ]) {
    await expect.poll(() => traffic.join()).toContain(expected);
  }
  expect(traffic.filter(text => POSITION_PATTERN.test(text))).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    POSITION_PATTERN,
  );
});
