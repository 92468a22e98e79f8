import axios from 'axios';

import type {
  AlertPreferences,
  AreaFields,
  Category,
  Plan,
  PushPayload,
} from '../src/api/generated';
import {DEMO_SYNC_CODE} from './demoSyncCode';

export const DEFAULT_API_PORT = 8000;

/** The types below mirror server/dev/schemas.py, which also holds the defaults. */
export interface Failures {
  overpass: boolean;
  search: boolean;
}

export interface PlaceOptions {
  /** Omit for an invented name; null for an unnamed place. */
  name?: string | null;
  category?: Category;
  /** The origin is `lat` and `lon`, else this area's centre, else the first area's. */
  areaName?: string;
  lat?: number;
  lon?: number;
  distanceM?: number;
  bearingDegrees?: number;
  openingDate?: string;
  tags?: Record<string, string>;
  /** Adds a place that was mapped long ago. */
  isExisting?: boolean;
}

export type AreaOptions = Pick<AreaFields, 'name'> & Partial<AreaFields>;

export interface AddedPlace {
  id: string;
  name: string | null;
  openingDate: string | null;
}

export interface SentPush {
  token: string;
  payload: PushPayload;
  sentAt: string;
}

export interface DevStatus {
  now: string;
  failures: Failures;
  /** The plan and areas of the current sync set: the one whose device synced last. */
  plan: Plan | null;
  areas: AreaFields[];
  places: AddedPlace[];
  pushes: SentPush[];
}

export interface Duration {
  days?: number;
  hours?: number;
  minutes?: number;
}

/** Calls the dev routes. Each write resolves after the jobs that it made due have run. */
export function createDevServerClient(apiUrl: string) {
  const http = axios.create({baseURL: `${apiUrl}/dev`});

  async function request<Result = void>(
    method: string,
    url: string,
    data?: object,
  ): Promise<Result> {
    try {
      return (await http.request<Result>({method, url, data})).data;
    } catch (error) {
      const reason = axios.isAxiosError(error)
        ? error.response?.data?.message ?? error.message
        : error;
      throw new Error(`${method} /dev${url} failed: ${reason}`);
    }
  }

  const getStatus = () => request<DevStatus>('GET', '/status');

  return {
    apiUrl,
    getStatus,
    getPushes: async () => (await getStatus()).pushes,
    /** Deletes all data and sets the clock to `time`, by default the real time. */
    reset: (time?: string) => request('POST', '/reset', {time}),
    /** Replaces all data with the demo set, whose history ends at `time`, by default the clock's. */
    loadDemo: (time?: string) =>
      request('POST', '/demo', {syncCode: DEMO_SYNC_CODE, time}),
    setPlan: (plan: Plan, options?: {expiresInDays?: number}) =>
      request('PUT', '/plan', {plan, ...options}),
    addArea: (area: AreaOptions) => request('POST', '/areas', area),
    setPreferences: (preferences: Partial<AlertPreferences>) =>
      request('PATCH', '/preferences', preferences),
    addPlace: (place: PlaceOptions = {}) =>
      request<AddedPlace>('POST', '/places', place),
    /** Adds `places` around the first area's centre, all detected by one poll. */
    addPlaces: (places: PlaceOptions[]) =>
      request('POST', '/places/batch', places),
    /** Merges `tags` into the place's; null removes a tag. */
    updatePlace: (id: string, tags: Record<string, string | null>) =>
      request('PATCH', `/places/${id}`, tags),
    deletePlace: (id: string) => request('DELETE', `/places/${id}`),
    setClock: (time: string) => request('PUT', '/clock', {time}),
    advanceClock: (duration: Duration) =>
      request('POST', '/clock/advance', duration),
    runJobs: () => request('POST', '/clock/advance', {}),
    setFailures: (failures: Partial<Failures>) =>
      request('PATCH', '/failures', failures),
  };
}

export type DevServerClient = ReturnType<typeof createDevServerClient>;
