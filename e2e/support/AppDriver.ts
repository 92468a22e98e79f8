import {randomBytes} from 'node:crypto';

import type {Locator, Page, Route} from '@playwright/test';
import axios from 'axios';

import {
  type BillingOutcome,
  type Conditions,
  CONDITIONS_KEY,
} from '../../dev/conditions';
import {DEMO_SYNC_CODE} from '../../dev/demoSyncCode';
import type {AreaOptions, DevServerClient} from '../../dev/devServerClient';
import type {SystemLog} from '../../dev/preview/previewDevice';
import type {
  AlertPreferences,
  ErrorCode,
  Membership,
  Plan,
} from '../../src/api/generated';
import {captureState} from './screenshots';
import {installTimerHook, withLongTimersPaused} from './timers';

interface StartOptions {
  permissions?: Conditions['permissions'];
  /** Starts the app as the press of a notification with this link does. */
  link?: string;
}

interface OpenOptions extends StartOptions {
  plan?: Plan;
  areas?: AreaOptions[];
  preferences?: Partial<AlertPreferences>;
}

/** Drives one simulated device: a page of the preview and its stand-ins. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly server: DevServerClient,
    private readonly deviceNumber: number,
  ) {}

  /** Opens the app at onboarding. */
  async openFreshInstall({permissions = {}, link}: StartOptions = {}) {
    await this.start({permissions}, link);
  }

  /** Opens the app onboarded, in a new sync set whose areas have had their first check. */
  async open({plan, areas = [], preferences, ...options}: OpenOptions = {}) {
    const deviceToken = randomBytes(24).toString('base64url');
    const {data} = await axios.post<Membership>(
      `${this.server.apiUrl}/sync-sets`,
      {platform: 'ios', label: 'iPhone', timezone: 'Europe/Berlin'},
      {headers: {'X-Device-Token': deviceToken}},
    );
    if (plan) {
      await this.server.setPlan(plan);
    }
    if (preferences) {
      await this.server.setPreferences(preferences);
    }
    for (const area of areas) {
      await this.server.addArea(area);
    }
    await this.openAsMember(data.syncCode, {...options, deviceToken});
  }

  async openDemo(options: StartOptions = {}) {
    await this.server.loadDemo();
    await this.openAsMember(DEMO_SYNC_CODE, options);
  }

  /** Opens the app onboarded, in the set of `syncCode`, and waits until a push can reach it. */
  async openAsMember(
    syncCode: string,
    {
      permissions,
      link,
      deviceToken,
    }: StartOptions & {deviceToken?: string} = {},
  ) {
    await Promise.all([
      this.waitForPushChannel(),
      this.start(
        {
          permissions: {notifications: 'granted', ...permissions},
          pendingSetup: {type: 'member', syncCode, deviceToken},
        },
        link,
      ),
    ]);
  }

  /** Resolves when the next start of the app has opened its socket and sent its push token. */
  async waitForPushChannel() {
    await Promise.all([
      new Promise(resolve =>
        this.page.on('websocket', socket =>
          socket.once('framereceived', resolve),
        ),
      ),
      this.page.waitForResponse(
        response => !!response.request().postData()?.includes('"pushToken":"'),
        {timeout: 0},
      ),
    ]);
  }

  /** Starts the app again on its stored data. */
  async restart({link}: Pick<StartOptions, 'link'> = {}) {
    await this.page.goto(this.getUrl(link), {timeout: 0});
    await this.page.waitForFunction(() => window.awningDevice, null, {
      timeout: 0,
    });
  }

  getUrl(link?: string): string {
    const query = new URLSearchParams({
      api: this.server.apiUrl,
      device: String(this.deviceNumber),
      ...(link && {link}),
    });
    return `${process.env.E2E_PREVIEW_URL}?${query}`;
  }

  async openTab(name: 'Feed' | 'Areas' | 'Settings') {
    await this.page.getByRole('tab', {name}).click();
  }

  async openLink(link: string) {
    await this.page.evaluate(url => window.awningDevice!.openLink(url), link);
  }

  async setOffline(isOffline: boolean) {
    await this.updateConditions({isOffline});
  }

  async setBillingOutcome(billingOutcome: BillingOutcome) {
    await this.updateConditions({billingOutcome});
  }

  /** Turns off the renewal of the subscription that this device bought. */
  async cancelSubscription() {
    await this.page.evaluate(() =>
      window.awningDevice!.services.billing.cancelSubscription(),
    );
  }

  async setPermissions(permissions: Conditions['permissions']) {
    await this.page.evaluate(
      values => window.awningDevice!.conditions.setPermissions(values),
      permissions,
    );
  }

  async getClipboardText(): Promise<string | undefined> {
    return (await this.getSystemLog()).copiedTexts.at(-1);
  }

  async getSharedTexts(): Promise<string[]> {
    return (await this.getSystemLog()).sharedTexts;
  }

  async getOpenedUrls(): Promise<string[]> {
    return (await this.getSystemLog()).openedUrls;
  }

  /** Returns the notification banners that contain `text`. */
  getNotification(text: string | RegExp): Locator {
    return this.page
      .getByTestId('system-banners')
      .getByRole('link')
      .filter({hasText: text});
  }

  /** Confirms the open time picker with `time`, as `HH:mm`. */
  async pickTime(time: string) {
    const input = this.page.locator('input[type=time]');
    await input.fill(time);
    await input.press('Enter');
  }

  /** Answers API requests under `path` with an error, until the returned function is called. */
  failRequests(
    path: string,
    {
      status = 503,
      code = 'service_unavailable',
    }: {status?: number; code?: ErrorCode} = {},
  ) {
    return this.interceptRequests(path, route =>
      route.fulfill({
        status,
        headers: {
          'Access-Control-Allow-Origin': '*',
          'Access-Control-Expose-Headers': 'Retry-After',
          ...(status === 429 && {'Retry-After': '600'}),
        },
        json: {code, message: `Simulated failure of ${path}`},
      }),
    );
  }

  /** Leaves API requests under `path` unanswered, until the returned function is called. */
  async holdRequests(path: string) {
    let release: () => void;
    const released = new Promise<void>(resolve => (release = resolve));
    await this.interceptRequests(path, route =>
      released.then(() => route.fallback()),
    );
    return async () => release();
  }

  capture(name: string) {
    return withLongTimersPaused(this.page, () => captureState(this.page, name));
  }

  private async start(conditions: Partial<Conditions>, link?: string) {
    await installTimerHook(this.page);
    await this.page.addInitScript(
      ([key, value]) => {
        if (localStorage.getItem(key) === null) {
          localStorage.setItem(key, value);
        }
      },
      [
        `device${this.deviceNumber}/dev/${CONDITIONS_KEY}`,
        JSON.stringify(conditions),
      ],
    );
    await this.restart({link});
  }

  private async interceptRequests(
    path: string,
    handler: (route: Route) => unknown,
  ) {
    const prefix = this.server.apiUrl + path;
    const isMatch = ({href}: URL) =>
      href.startsWith(prefix) && /^($|[/?])/.test(href.slice(prefix.length));
    await this.page.route(isMatch, handler);
    return () => this.page.unroute(isMatch, handler);
  }

  private updateConditions(changes: Partial<Conditions>) {
    return this.page.evaluate(
      values => window.awningDevice!.conditions.update(values),
      changes,
    );
  }

  private getSystemLog(): Promise<SystemLog> {
    return this.page.evaluate(() => window.awningDevice!.log);
  }
}
