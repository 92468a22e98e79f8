import {expect, test} from '../support/fixtures';

test('alert history and detail', async ({app, page}) => {
  await app.openDemo({link: 'awning://alerts'});
  const groupedAlert = page
    .getByRole('button', {name: /^\d new places/})
    .first();
  await expect(groupedAlert).toBeVisible();
  await app.capture('alert-history');

  await groupedAlert.click();
  await expect(
    page.getByRole('heading', {name: /^\d new places/}),
  ).toBeVisible();
  await app.capture('alert-detail');
});

test('alert screens without alerts', async ({app, page}) => {
  await app.open({link: 'awning://alerts'});
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await app.capture('alert-history-empty');

  await app.openLink(`awning://alerts/${'0'.repeat(21)}`);
  await expect(page.getByText('no longer available')).toBeVisible();
  await app.capture('alert-detail-gone');

  await app.setOffline(true);
  await app.restart({link: 'awning://alerts'});
  await expect(page.getByText("We couldn't load your alerts")).toBeVisible();
  await app.capture('alert-history-offline');
});
