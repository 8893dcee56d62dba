import { addChatListeners } from './chat/chatListeners';
import { addOutboxListeners } from './outbox/outboxListeners';
import { addSessionListeners } from './session/sessionListeners';
import type { StartListening } from './types';

/** Registers the background behaviour of every feature. */
export function addListeners(startListening: StartListening): void {
  addSessionListeners(startListening);
  addChatListeners(startListening);
  addOutboxListeners(startListening);
}
