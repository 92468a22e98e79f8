import {openSettingsRow, pressButton} from '../support/devices';
import {expect, test} from '../support/fixtures';

const AREAS = [{name: 'Home'}, {name: 'Work'}];

test('prices', async ({app, page}) => {
  await app.open({areas: AREAS});
  await app.openTab('Settings');
  for (const [outcome, name] of [
    ['pending', 'loading'],
    ['offline', 'offline'],
    ['unavailable', 'unavailable'],
    ['success', 'free'],
  ] as const) {
    await app.setBillingOutcome(outcome);
    await app.restart();
    await openSettingsRow(app, 'Plans');
    await expect(page.getByText(/You're using/)).toBeVisible();
    await app.capture(`plans-${name}`);
  }
});

test('buying', async ({app, page}) => {
  await app.open({areas: AREAS});
  await openSettingsRow(app, 'Plans');
  await expect(page.getByText('€2.99')).toBeVisible();
  await app.setBillingOutcome('pending');
  await pressButton(page, 'Get Pro');
  await app.capture('plans-buying');

  await app.setBillingOutcome('cancel');
  await expect(page.getByText(/Cancelled/)).toBeVisible();
  await app.capture('plans-cancelled');

  await app.setBillingOutcome('refusal');
  await pressButton(page, 'Get Pro');
  await expect(page.getByText(/declined/)).toBeVisible();
  await app.capture('plans-refused');
});

test('a subscription that ends', async ({app, page, server}) => {
  await app.open({areas: AREAS});
  await openSettingsRow(app, 'Plans');
  await page.getByRole('radio', {name: /^Premium/}).click();
  await pressButton(page, 'Get Premium');
  await expect(page.getByText("You're on Premium.")).toBeVisible();
  await server.addArea({name: 'Canal nights'});
  await app.restart();
  await openSettingsRow(app, 'Plans');
  await expect(page.getByText('Manage subscription')).toBeVisible();
  await app.capture('plans-renewing');

  await app.cancelSubscription();
  await expect(page.getByText(/Premium ends on/)).toBeVisible();
  await app.capture('plans-expiring');

  await server.advanceClock({days: 31});
  await expect(page.getByText(/Premium has ended/)).toBeVisible();
  await app.capture('plans-downgrading');
});
