import {expect, test} from '../support/fixtures';

test('error boundary: unreadable storage', async ({
  app,
  page,
  browserProblems,
}) => {
  await app.open();
  await page.addInitScript(() => {
    const {getItem} = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.endsWith('awning.queue')) {
        throw new Error('Simulated storage failure');
      }
      return getItem.call(this, key);
    };
  });

  await app.restart();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await app.capture('error-boundary');

  // React logs the error that the boundary caught.
  expect(browserProblems.splice(0)).toEqual([
    expect.stringContaining('Simulated storage failure'),
  ]);
});
