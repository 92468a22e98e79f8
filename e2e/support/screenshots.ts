import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

export const PHONE_VIEWPORT = {width: 390, height: 844};
export const SMALL_PHONE_VIEWPORT = {width: 320, height: 568};

/** The two audits cover both schemes and both sizes. Tests start in the last variant. */
const VARIANTS = [
  {viewport: SMALL_PHONE_VIEWPORT, colorScheme: 'light', isAudited: false},
  {viewport: SMALL_PHONE_VIEWPORT, colorScheme: 'dark', isAudited: true},
  {viewport: PHONE_VIEWPORT, colorScheme: 'dark', isAudited: false},
  {viewport: PHONE_VIEWPORT, colorScheme: 'light', isAudited: true},
] as const;

const OUTPUT_DIRECTORY = 'artifacts/screenshots';
const BANNERS_SELECTOR = '.system-banners';

/** Waits for fonts, transitions and the renders that follow a layout change. */
async function waitForStableLayout(page: Page) {
  await page.evaluate(async () => {
    const waitForFrame = () => new Promise(requestAnimationFrame);
    await document.fonts.ready;
    let previousMarkup;
    // The limit is for animations that change the markup without end.
    for (
      let count = 0;
      count < 10 && previousMarkup !== document.body.innerHTML;
      count++
    ) {
      previousMarkup = document.body.innerHTML;
      await waitForFrame();
      await Promise.allSettled(
        document
          .getAnimations()
          .filter(animation => animation instanceof CSSTransition)
          .map(animation => animation.finished),
      );
      await waitForFrame();
      // React renders in tasks of its own, which run before an idle callback.
      await new Promise(resolve =>
        requestIdleCallback(resolve, {timeout: 2000}),
      );
    }
  });
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .exclude(BANNERS_SELECTOR)
    // The default mode opens a second page to merge the results of frames.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`),
    );
}

/**
 * Writes `<name>-<scheme>-<width>.png` for both schemes and phone sizes, without notification
 * banners. A serious axe-core violation fails the test after its remaining captures.
 */
export async function captureState(page: Page, name: string): Promise<void> {
  for (const {viewport, colorScheme, isAudited} of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({colorScheme});
    await waitForStableLayout(page);
    const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${fileName}`,
      style: `${BANNERS_SELECTOR} {visibility: hidden}`,
    });
    if (isAudited) {
      expect.soft(await findSeriousViolations(page), fileName).toEqual([]);
    }
  }
}
