import type {FeedItem, SyncState} from '../src/api/generated';
import {buildSyncResponse, SYNC_CODE} from './builders';
import type {RecordedRequest, ScriptedServer} from './ScriptedServer';

/** Pages through `items` as the server does. The cursor is an index. */
export function setFeedReplies(server: ScriptedServer, items: FeedItem[]) {
  server.setReplies('GET /feed', ({params}: RecordedRequest) => {
    const start = Number(params.cursor ?? 0);
    const end = start + params.limit;
    return {
      items: items.slice(start, end),
      nextCursor: end < items.length ? String(end) : null,
    };
  });
}

/** Accepts every registration and operation, and reports `state` and an empty feed. */
export function setSyncReplies(
  server: ScriptedServer,
  state?: Partial<SyncState>,
) {
  const response = buildSyncResponse(state);
  const {syncSetId, deviceId} = response.state;
  server.setReplies('POST /sync-sets', {
    syncSetId,
    deviceId,
    syncCode: SYNC_CODE,
  });
  server.setReplies('POST /sync', response);
  setFeedReplies(server, []);
}

/** Returns the operations of each sync request. */
export function getSentBatches(server: ScriptedServer): any[][] {
  return server.getRequests('POST /sync').map(({body}) => body.operations);
}
