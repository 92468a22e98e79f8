import * as z from 'zod';

import {zFeedHead} from '../features/openings/feedSlice';
import {zSavedPlace} from '../features/openings/savedPlacesSlice';
import {zPurchasesState} from '../features/plans/purchasesSlice';
import {zLocalState} from '../features/settings/localSlice';
import {zQueueEntry} from '../features/sync/queueSlice';
import {zServerState} from '../features/sync/serverSlice';
import {zFeedItem} from '../src/api/generated/zod.gen';
import type {KeyValueStorage} from '../src/services/types';
import {readChunked, writeChunked} from './chunkedStorage';

/**
 * A record is stored as `{version, data}`. To change a schema, raise the version and let
 * `readRecord` transform the older data: the queue and saved places exist nowhere else.
 */
const VERSION = 1;

/** A damaged element becomes null, so that the others survive. */
const zSalvagedArray = <Element extends z.ZodType>(element: Element) =>
  z.array(element.nullable().catch(null));

const RECORD_SCHEMAS = {
  server: zServerState,
  queue: zSalvagedArray(zQueueEntry),
  purchases: zPurchasesState,
  savedPlaces: zSalvagedArray(zSavedPlace),
  local: zLocalState,
  feedTail: z.array(zFeedItem),
  feedHead: zFeedHead,
};

export type RecordName = keyof typeof RECORD_SCHEMAS;
export type Records = {
  [Name in RecordName]: z.output<(typeof RECORD_SCHEMAS)[Name]>;
};

export interface ReadResult<Data> {
  /** Undefined if the record is absent or corrupt. */
  data: Data | undefined;
  isCorrupt: boolean;
}

export function getRecordKey(name: RecordName): string {
  return `awning.${name}`;
}

/** Rejects if `storage` fails, so that a record that may be intact is never overwritten. */
export async function readRecord<Name extends RecordName>(
  storage: KeyValueStorage,
  name: Name,
): Promise<ReadResult<Records[Name]>> {
  const text = await readChunked(storage, getRecordKey(name));
  if (text === null) {
    return {data: undefined, isCorrupt: false};
  }
  const schema: z.ZodType = RECORD_SCHEMAS[name];
  try {
    const {data} = z
      .object({version: z.literal(VERSION), data: schema})
      .parse(JSON.parse(text));
    return {data: data as Records[Name], isCorrupt: false};
  } catch {
    return {data: undefined, isCorrupt: true};
  }
}

export function writeRecord<Name extends RecordName>(
  storage: KeyValueStorage,
  name: Name,
  data: Records[Name],
): Promise<void> {
  const text = JSON.stringify({version: VERSION, data});
  return writeChunked(storage, getRecordKey(name), text);
}
