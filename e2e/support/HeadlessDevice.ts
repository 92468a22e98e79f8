import axios, {type InternalAxiosRequestConfig} from 'axios';

import {selectSyncCode} from '../../features/devices/devices';
import {synchronize} from '../../features/sync/synchronize';
import {createMemoryStorage} from '../../jest/memoryStorage';
import {persistState} from '../../redux/persistence';
import {type AppStore, createStore, loadStore} from '../../redux/store';
import {createHttpClient} from '../../src/services/httpClient';
import type {Services} from '../../src/services/types';

export const FAULTS = [
  'none',
  'lostRequest',
  'lostReply',
  'duplicate',
] as const;
export type Fault = (typeof FAULTS)[number];

const sendOverHttp = axios.getAdapter('http');

/** The app's real store in Node, with no screens or background tasks and a faulty network. */
export class HeadlessDevice {
  store: AppStore;
  /** Applies to the next request only. */
  nextFault: Fault = 'none';
  clockSkewMs = 0;
  private readonly services: Services;
  private readonly syncRequests: InternalAxiosRequestConfig[] = [];

  constructor(apiUrl: string) {
    const http = createHttpClient(apiUrl);
    http.defaults.adapter = config => this.sendRequest(config);
    // Syncing uses no other service.
    this.services = {
      http,
      storage: createMemoryStorage(),
      secureStorage: createMemoryStorage(),
      clock: {now: () => Date.now() + this.clockSkewMs},
      device: {platform: 'ios', label: 'iPhone', getTimeZone: () => 'UTC'},
    } as unknown as Services;
    this.store = createStore(this.services);
  }

  getSyncCode(): string {
    return selectSyncCode(this.store.getState())!;
  }

  synchronize(fault: Fault = 'none'): Promise<boolean> {
    this.nextFault = fault;
    return this.store.dispatch(synchronize());
  }

  async restart(): Promise<void> {
    await this.store.dispatch(persistState());
    this.store = await loadStore(this.services);
  }

  /** Delivers an earlier sync request to the server, late and with nobody awaiting the reply. */
  async replayRequest(index: number): Promise<void> {
    await sendOverHttp(this.syncRequests[index % this.syncRequests.length]);
  }

  private async sendRequest(config: InternalAxiosRequestConfig) {
    const fault = this.nextFault;
    this.nextFault = 'none';
    if (config.url === '/sync') {
      this.syncRequests.push({...config});
    }
    if (fault === 'lostReply' || fault === 'duplicate') {
      await sendOverHttp(config);
    }
    if (fault === 'lostReply' || fault === 'lostRequest') {
      throw new Error(`Simulated fault: ${fault}`);
    }
    return sendOverHttp(config);
  }
}
