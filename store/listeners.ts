import { addChatListeners } from './chat/chatListeners';
import { addOutboxListeners } from './outbox/outboxListeners';
import { addLocationListeners } from './location/locationListeners';
import { addProfileListeners } from './profile/profileListeners';
import { addSessionListeners } from './session/sessionListeners';
import type { StartListening } from './types';
import { addWeatherListeners } from './weather/weatherListeners';

/** Registers the background behaviour of every feature. */
export function addListeners(startListening: StartListening): void {
  addSessionListeners(startListening);
  addProfileListeners(startListening);
  addLocationListeners(startListening);
  addChatListeners(startListening);
  addOutboxListeners(startListening);
  addWeatherListeners(startListening);
}
