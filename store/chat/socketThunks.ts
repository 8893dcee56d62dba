import { sessionExpired } from '../actions';
import { accountApi } from '../api/generated/accountApi';
import type { AppThunk } from '../types';

import {
  messageReceived,
  socketConnected,
  socketDisconnected,
  unreadCountReceived,
} from './chatSlice';

/** Refreshes the list in place. Invalidating it would discard the copy that is kept for offline. */
function refreshCachedVisits(): AppThunk {
  return (dispatch, getState) => {
    const { listVisitRequests } = accountApi.endpoints;
    if (listVisitRequests.select()(getState()).isUninitialized) return;
    void dispatch(listVisitRequests.initiate(undefined, { forceRefetch: true, subscribe: false }));
  };
}

export function openSocket(token: string): AppThunk {
  return (dispatch, _getState, { socket }) =>
    socket.open(token, {
      onConnect: () => {
        dispatch(socketConnected());
        dispatch(refreshCachedVisits());
      },
      onDisconnect: () => dispatch(socketDisconnected()),
      onUnauthorized: () => dispatch(sessionExpired()),
      events: {
        'message:new': (message) => dispatch(messageReceived({ message })),
        'message:status': ({ message }) => dispatch(messageReceived({ message })),
        'unread:update': (event) => dispatch(unreadCountReceived(event)),
        'visit:update': () => dispatch(refreshCachedVisits()),
      },
    });
}

/** The acknowledgement carries the last sequence, which reveals the messages that were missed. */
export function joinConversation(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { socket }) => {
    // A lost acknowledgement ends the connection, and the screen joins again on the next one.
    const result = await socket.call('join', conversationId).catch(() => null);
    if (result && !('error' in result)) dispatch(unreadCountReceived(result));
  };
}

/** The server answers with `unread:update`. The screen repeats this after a reconnection. */
export function markAsRead(conversationId: string, sequence: number): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { socket }) => {
    await socket.call('read', { conversationId, sequence }).catch(() => null);
  };
}
