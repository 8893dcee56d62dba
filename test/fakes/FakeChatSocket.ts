import type { ChatSocket, ClientEvents, SocketListener } from '@/services/chatSocket';
import type { EventError } from '@/store/api/generated/socketEvents';

import type { FakeChatServer } from '../server/FakeChatServer';

import type { FakeNetwork } from './FakeNetwork';

/** An in-memory emitter between the app and the fake chat server. */
export class FakeChatSocket implements ChatSocket {
  /** Outcomes of the next `message:send` calls. `drop` stores the message and then disconnects. */
  scriptedFailures: (Omit<EventError, 'message'> | 'drop')[] = [];
  private connection?: { token: string; listener: SocketListener };
  private userId?: string;

  constructor(
    private chatServer: FakeChatServer,
    private network: FakeNetwork,
  ) {}

  open(token: string, listener: SocketListener) {
    this.close();
    this.connection = { token, listener };
    void Promise.resolve().then(() => this.reconnect());
  }

  close() {
    this.disconnect();
    this.connection = undefined;
  }

  /** Loses the connection. A test calls `reconnect` where the real client's backoff would. */
  disconnect() {
    if (!this.userId) return;
    this.chatServer.subscribers.delete(this.userId);
    this.userId = undefined;
    this.connection?.listener.onDisconnect();
  }

  reconnect() {
    if (!this.connection || this.userId || !this.network.status.isOnline) return;
    const { token, listener } = this.connection;
    this.userId = this.chatServer.findUserId(token);
    if (!this.userId) return listener.onUnauthorized();
    this.chatServer.subscribers.set(this.userId, { events: listener.events, joinedIds: new Set() });
    listener.onConnect();
  }

  async call<Event extends keyof ClientEvents>(
    event: Event,
    payload: ClientEvents[Event]['payload'],
  ) {
    const { userId } = this;
    if (!userId) throw new Error('The socket is disconnected');
    const failure = event === 'message:send' ? this.scriptedFailures.shift() : undefined;
    if (typeof failure === 'object') return { error: { ...failure, message: failure.code } };

    if (failure === 'drop') this.disconnect();
    const result = this.chatServer.eventHandlers[event](userId, payload);
    if (failure === 'drop') throw new Error('The socket disconnected before the acknowledgement');
    return result;
  }
}
