import type {
  ErrorAcknowledgement,
  MessageResponse,
  MessageStatusEvent,
  ReadRequest,
  SendMessageRequest,
  UnreadUpdateEvent,
  VisitUpdateEvent,
} from '@/store/api/generated/socketEvents';

export interface ClientEvents {
  join: { payload: string; result: UnreadUpdateEvent };
  'message:send': { payload: SendMessageRequest; result: MessageStatusEvent };
  read: { payload: ReadRequest; result: UnreadUpdateEvent };
}

export interface ServerEventHandlers {
  'message:new'(message: MessageResponse): void;
  'message:status'(event: MessageStatusEvent): void;
  'unread:update'(event: UnreadUpdateEvent): void;
  'visit:update'(event: VisitUpdateEvent): void;
}

export interface SocketListener {
  events: ServerEventHandlers;
  onConnect(): void;
  onDisconnect(): void;
  /** The server refused the token. No further attempt is made with it. */
  onUnauthorized(): void;
}

export interface ChatSocket {
  /** Connects, and reconnects with backoff until `close`. Replaces any earlier connection. */
  open(token: string, listener: SocketListener): void;
  close(): void;
  /** Resolves with the acknowledgement. Rejects if none arrives; nothing is buffered or resent. */
  call<Event extends keyof ClientEvents>(
    event: Event,
    payload: ClientEvents[Event]['payload'],
  ): Promise<ClientEvents[Event]['result'] | ErrorAcknowledgement>;
}
