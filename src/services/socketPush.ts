import {nanoid} from 'nanoid';

import type {KeyValueStorage, LiveConnection, PushService} from './types';

const TOKEN_KEY = 'awning.socketPushToken';

/**
 * The `PushService` of a build without a push vendor. It reaches a running app only.
 * `storage` must be excluded from backups, or two phones would share one token.
 */
export function createSocketPush(
  live: LiveConnection,
  storage: KeyValueStorage,
): PushService {
  return {
    async register() {
      const token = (await storage.getItem(TOKEN_KEY)) ?? nanoid();
      await storage.setItem(TOKEN_KEY, token);
      return token;
    },
    onMessage: handler =>
      live.onMessage(message => {
        if (message.type === 'push') {
          handler(message.payload);
        }
      }),
  };
}
