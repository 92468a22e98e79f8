import type {PushPayload} from '../src/api/generated';
import {createEmitter} from '../src/services/emitter';
import type {PushService, Unsubscribe} from '../src/services/types';

/** Delivers the dev server's pushes, which arrive over `transport`, and those passed to `send`. */
export class FakePush implements PushService {
  readonly sent: {token: string; payload: PushPayload}[] = [];
  private readonly messages = createEmitter<PushPayload>();
  private readonly transport: PushService;

  constructor(transport: PushService) {
    this.transport = transport;
    transport.onMessage(this.messages.emit);
  }

  register(): Promise<string> {
    return this.transport.register();
  }

  onMessage(handler: (payload: PushPayload) => void): Unsubscribe {
    return this.messages.subscribe(handler);
  }

  /** Records the push, and delivers it at once if `token` is this device's. */
  async send(token: string, payload: PushPayload): Promise<void> {
    this.sent.push({token, payload});
    if (token === (await this.register())) {
      this.messages.emit(payload);
    }
  }
}
