import { io, type Socket } from 'socket.io-client';

import type { EventError } from '@/store/api/generated/socketEvents';

import type { ChatSocket, SocketListener } from './chatSocket';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const MAX_RECONNECTION_DELAY_MS = 15_000;
const REFUSAL_RETRY_DELAY_MS = 5000;

/** The same implementation serves phones and browsers. */
export function createSocketIoChatSocket(apiOrigin: string): ChatSocket {
  let socket: Socket | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function close(): void {
    clearTimeout(retryTimer);
    socket?.disconnect().removeAllListeners();
    socket = undefined;
  }

  function open(token: string, listener: SocketListener): void {
    close();
    socket = io(apiOrigin, {
      auth: { token },
      // HTTP long-polling needs sticky sessions, which several API workers on one port lack.
      transports: ['websocket'],
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      forceNew: true,
    });
    socket.on('connect', listener.onConnect);
    socket.on('disconnect', listener.onDisconnect);
    socket.on('connect_error', (error: Error & { data?: EventError }) => {
      // The library retries after a transport failure, but not after the server refuses.
      if (socket?.active) return;
      if (error.data?.status === 401) listener.onUnauthorized();
      else retryTimer = setTimeout(() => socket?.connect(), REFUSAL_RETRY_DELAY_MS);
    });
    for (const [event, handler] of Object.entries(listener.events)) socket.on(event, handler);
  }

  return {
    open,
    close,
    async call(event, payload) {
      if (!socket?.connected) throw new Error(`Cannot emit ${event}: the socket is disconnected`);
      const { engine } = socket.io;
      try {
        return await socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(event, payload);
      } catch (error) {
        // A connection that lost its signal looks open. Closing the transport starts a new one.
        engine.close();
        throw error;
      }
    },
  };
}
