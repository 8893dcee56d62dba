import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, appStarted, signedOut } from '../actions';
import { selectIsOnline } from '../network/networkSlice';
import { selectIsSessionExpired, selectToken } from '../session/sessionSlice';
import type { RootState, StartListening } from '../types';

import { chatApi } from './chatApi';
import {
  messageReceived,
  selectIsSocketConnected,
  socketConnected,
  unreadCountReceived,
} from './chatSlice';
import { openSocket } from './socketThunks';

/** Events that arrive within this time share one request. */
const LIST_REFRESH_DELAY_MS = 100;

/** The token to connect with, or null while there should be no connection. */
function selectSocketToken(state: RootState): string | null {
  return selectIsOnline(state) && !selectIsSessionExpired(state) ? selectToken(state) : null;
}

export function addChatListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      selectSocketToken(state) !== selectSocketToken(previousState) ||
      (isAnyOf(appStarted, appForegrounded)(action) && !selectIsSocketConnected(state)),
    effect: (_action, { dispatch, extra, getState }) => {
      const token = selectSocketToken(getState());
      if (token) dispatch(openSocket(token));
      else extra.socket.close();
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: (_action, { extra }) => extra.attachments.clearImageCache(),
  });

  // Counts come from the database and are never summed from events, which can be lost or reordered.
  startListening({
    matcher: isAnyOf(socketConnected, messageReceived, unreadCountReceived),
    effect: async (_action, { delay, dispatch, getState, subscribe, unsubscribe }) => {
      unsubscribe();
      await delay(LIST_REFRESH_DELAY_MS);
      // A request that is already running may have been answered before the event.
      await dispatch(chatApi.util.getRunningQueryThunk('listConversationPages', undefined));
      subscribe();
      if (!selectSocketToken(getState())) return;
      const options = { forceRefetch: true, subscribe: false };
      void dispatch(chatApi.endpoints.listConversationPages.initiate(undefined, options));
    },
  });
}
