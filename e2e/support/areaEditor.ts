import type {Locator, Page} from '@playwright/test';

const MIN_RADIUS_M = 100;
const MAX_RADIUS_M = 3000;
const SLIDER_THUMB_SIZE = 20;

export function getAreaCard(page: Page, name: string): Locator {
  return page.getByRole('button', {name: new RegExp(`^${name},`)});
}

export function getSearchBox(page: Page): Locator {
  return page.getByRole('searchbox', {name: 'Search for a street or place'});
}

/** Searches for `street` in the area editor and selects the first result. */
export async function selectStreet(page: Page, street: string) {
  await getSearchBox(page).fill(street);
  await page
    .getByRole('button', {name: new RegExp(`^${street}`)})
    .first()
    .click();
}

export async function setRadius(page: Page, radiusM: number) {
  const slider = page.getByRole('slider', {name: 'Radius'});
  const {width, height} = (await slider.boundingBox())!;
  const ratio = (radiusM - MIN_RADIUS_M) / (MAX_RADIUS_M - MIN_RADIUS_M);
  const x = SLIDER_THUMB_SIZE / 2 + ratio * (width - SLIDER_THUMB_SIZE);
  await slider.click({position: {x, y: height / 2}});
}

/** Drags from the center of `target` by an offset in CSS pixels. */
export async function dragBy(target: Locator, offset: {x: number; y: number}) {
  await target.hover();
  const {x, y, width, height} = (await target.boundingBox())!;
  const {mouse} = target.page();
  await mouse.down();
  await mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, {
    steps: 10,
  });
  await mouse.up();
}
