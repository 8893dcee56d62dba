export type ConnectApiResponse = /** status 200 Successful Response */ unknown;
export type ConnectApiArg = {
  socketCredentials: SocketCredentials;
};
export type JoinApiResponse = /** status 200 Successful Response */ UnreadUpdateEvent;
export type JoinApiArg = {
  payload: string;
};
export type PostMessageSendApiResponse = /** status 200 Successful Response */ MessageStatusEvent;
export type PostMessageSendApiArg = {
  sendMessageRequest: SendMessageRequest;
};
export type ReadApiResponse = /** status 200 Successful Response */ UnreadUpdateEvent;
export type ReadApiArg = {
  readRequest: ReadRequest;
};
export type PostMessageNewApiResponse = /** status 200 Successful Response */ unknown;
export type PostMessageNewApiArg = {
  messageResponse: MessageResponse;
};
export type PostMessageStatusApiResponse = /** status 200 Successful Response */ unknown;
export type PostMessageStatusApiArg = {
  messageStatusEvent: MessageStatusEvent;
};
export type PostUnreadUpdateApiResponse = /** status 200 Successful Response */ unknown;
export type PostUnreadUpdateApiArg = {
  unreadUpdateEvent: UnreadUpdateEvent;
};
export type PostVisitUpdateApiResponse = /** status 200 Successful Response */ unknown;
export type PostVisitUpdateApiArg = {
  visitUpdateEvent: VisitUpdateEvent;
};
export type ValidationError = {
  loc: (string | number)[];
  msg: string;
  type: string;
  input?: unknown;
  ctx?: object;
};
export type HttpValidationError = {
  detail?: ValidationError[];
};
export type SocketCredentials = {
  token: string;
};
export type UnreadUpdateEvent = {
  conversationId: string;
  unreadCount: number;
  lastSequence: number;
};
export type EventError = {
  code: string;
  message: string;
  status: number;
};
export type ErrorAcknowledgement = {
  error: EventError;
};
export type MediaType = 'photo' | 'video';
export type MediaResponse = {
  id: string;
  type: MediaType;
  url: string;
  thumbUrl: string;
  durationS: number | null;
};
export type MessageResponse = {
  id: string;
  conversationId: string;
  /** 1, 2, 3... within the conversation, without gaps */
  sequence: number;
  /** Null when the sender's account was deleted */
  senderId: string | null;
  text: string | null;
  media: MediaResponse[];
  createdAt: string;
};
export type MessageStatusEvent = {
  status: 'sent';
  message: MessageResponse;
};
export type SendMessageRequest = {
  id: string;
  conversationId?: string | null;
  /** Defaults to the grower's current region */
  regionId?: string | null;
  text?: string | null;
  mediaIds?: string[];
};
export type ReadRequest = {
  conversationId: string;
  /** The last message read */
  sequence: number;
};
export type VisitStatus = 'open' | 'scheduled' | 'done' | 'cancelled';
export type VisitUpdateEvent = {
  visitId: string;
  status: VisitStatus;
};
