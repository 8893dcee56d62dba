import { addAlertListeners } from './alerts/alertListeners';
import { addChatListeners } from './chat/chatListeners';
import { addLocationListeners } from './location/locationListeners';
import { addPushListeners } from './notifications/pushRegistration';
import { addOfflineListeners } from './offline/offlineListeners';
import { addOutboxListeners } from './outbox/outboxListeners';
import { addProfileListeners } from './profile/profileListeners';
import { addSessionListeners } from './session/sessionListeners';
import type { StartListening } from './types';
import { addWeatherListeners } from './weather/weatherListeners';

/** Registers the background behaviour of every feature. */
export function addListeners(startListening: StartListening): void {
  addOfflineListeners(startListening);
  addSessionListeners(startListening);
  addProfileListeners(startListening);
  addLocationListeners(startListening);
  addAlertListeners(startListening);
  addPushListeners(startListening);
  addChatListeners(startListening);
  addOutboxListeners(startListening);
  addWeatherListeners(startListening);
}
