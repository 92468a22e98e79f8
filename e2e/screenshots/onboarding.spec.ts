import {pressButton} from '../support/devices';
import {expect, test} from '../support/fixtures';

test('panels and granted permissions', async ({app, page}) => {
  await app.openFreshInstall();
  for (const name of ['areas', 'alerts', 'privacy']) {
    await expect(page.getByRole('heading')).toBeInViewport();
    await app.capture(`onboarding-${name}`);
    await pressButton(page, 'Continue');
  }
  for (const [name, request] of [
    ['notifications', 'Turn on notifications'],
    ['location', 'Use my location'],
  ]) {
    await app.capture(`onboarding-${name}`);
    await pressButton(page, request);
    await pressButton(page, 'Allow');
    await expect(page.getByRole('button', {name: 'Continue'})).toBeVisible();
    await app.capture(`onboarding-${name}-granted`);
    await pressButton(page, 'Continue');
  }
});

test('refused permissions', async ({app, page}) => {
  await app.openFreshInstall({
    permissions: {notifications: 'blocked', location: 'denied'},
  });
  await pressButton(page, 'Skip');
  await app.capture('onboarding-notifications-blocked');
  await pressButton(page, 'Continue');
  await app.capture('onboarding-location-denied');
});
