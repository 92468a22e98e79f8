import type {LiveMessage} from '../api/generated';
import {zLiveMessage} from '../api/generated/zod.gen';
import {createEmitter} from './emitter';
import type {LiveConnection} from './types';

export function createLiveConnection(apiUrl: string): LiveConnection {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  const messages = createEmitter<LiveMessage>();
  return {
    open(credentials, onClose) {
      const socket = new WebSocket(url);
      // Credentials travel in the first message, because proxies log URLs.
      socket.onopen = () => socket.send(JSON.stringify(credentials));
      socket.onmessage = event => {
        // A newer server may send message types that this version does not know.
        const message = zLiveMessage.safeParse(JSON.parse(event.data));
        if (message.success) {
          messages.emit(message.data);
        }
      };
      socket.onclose = event => onClose(event.reason ?? '');
      return () => {
        socket.onclose = null;
        socket.onmessage = null;
        // Android ignores `close` on a socket that is still connecting.
        socket.onopen = () => socket.close();
        socket.close();
      };
    },
    onMessage: messages.subscribe,
  };
}
