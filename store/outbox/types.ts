import type { MediaType } from '../api/generated/accountApi';

export interface Attachment {
  /** Its name in the attachment store. */
  fileName: string;
  type: MediaType;
  durationSeconds: number | null;
  /** Set once uploaded, so that a later attempt does not upload it again. */
  mediaId?: string;
}

export interface Draft {
  text: string;
  attachments: Attachment[];
}

/** Fixed when the message is written, so that a later change of location does not redirect it. */
export interface Destination {
  /** Identifies the thread across a change of representative, and before it has an id. */
  threadKey: string;
  conversationId: string | null;
  regionId: string | null;
}

export interface OutboxMessage extends Draft, Destination {
  id: string;
  senderId: string;
  createdAt: string;
  /** The code of the server's refusal. Null while the message is queued. */
  failureCode: string | null;
}
