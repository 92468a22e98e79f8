import type {Page} from '@playwright/test';

declare global {
  interface Window {
    /** Holds the callbacks that fell due while long timers are paused. */
    deferredTimers?: (() => void)[];
  }
}

/** Toasts and banners time out later than this; debounces and transitions sooner. */
const MIN_LONG_TIMER_MS = 2000;

/** Prepares `page` for `withLongTimersPaused`. Call it before the page loads. */
export async function installTimerHook(page: Page): Promise<void> {
  await page.addInitScript(minDelayMs => {
    const setNativeTimeout = window.setTimeout;
    Object.assign(window, {
      setTimeout(handler: () => void, delayMs = 0, ...parameters: []) {
        const callback = () => handler(...parameters);
        return setNativeTimeout(() => {
          if (window.deferredTimers && delayMs >= minDelayMs) {
            window.deferredTimers.push(callback);
          } else {
            callback();
          }
        }, delayMs);
      },
    });
  }, MIN_LONG_TIMER_MS);
}

/** Keeps toasts on screen during `action`. Playwright's clock would stop rendering too. */
export async function withLongTimersPaused(
  page: Page,
  action: () => Promise<void>,
): Promise<void> {
  await page.evaluate(() => {
    window.deferredTimers = [];
  });
  await action();
  await page.evaluate(() => {
    const callbacks = window.deferredTimers!;
    delete window.deferredTimers;
    callbacks.forEach(callback => callback());
  });
}
