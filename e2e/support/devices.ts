import type {Page} from '@playwright/test';

import type {AppDriver} from './AppDriver';
import {expect} from './fixtures';

const SYNC_CODE_PATTERN = /^\w{4} \w{4} \w{4}$/;

/** Presses the button whose whole name is `name`, or matches it. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', {name, exact: true}).click();
}

/** Opens the screen behind the row of Settings whose title is `title`. */
export async function openSettingsRow(app: AppDriver, title: string) {
  await app.openTab('Settings');
  await pressButton(app.page, new RegExp(`^${title}`));
}

/** Returns the code that the open Devices screen shows. */
export function readSyncCode(page: Page): Promise<string> {
  return page.getByText(SYNC_CODE_PATTERN).innerText();
}

/** Submits `text` on the open JoinSet screen. */
export async function submitSyncCode(page: Page, text: string) {
  await page.getByRole('textbox', {name: 'Sync code'}).fill(text);
  await pressButton(page, 'Continue');
}

/** Opens Devices on `app`, and links `otherApp` to its set. Returns the sync code. */
export async function linkDevice(app: AppDriver, otherApp: AppDriver) {
  await openSettingsRow(app, 'Devices');
  const syncCode = await readSyncCode(app.page);
  await otherApp.openAsMember(syncCode.replaceAll(' ', ''));
  await expect(app.page.getByRole('button', {name: /^Remove/})).toBeVisible();
  return syncCode;
}
