import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { createSocketIoChatSocket } from './socketIoChatSocket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

function openSocket({ connected = true } = {}) {
  const emitWithAck = jest.fn();
  const client = Object.assign(new EventEmitter(), {
    connected,
    active: false,
    io: { engine: { close: jest.fn() } },
    connect: jest.fn(),
    disconnect: (): EventEmitter => client,
    timeout: () => ({ emitWithAck }),
  });
  (io as jest.Mock).mockReturnValue(client);
  const onUnauthorized = jest.fn();
  const socket = createSocketIoChatSocket('https://api.test');
  socket.open('token', {
    events: {
      'message:new': jest.fn(),
      'message:status': jest.fn(),
      'unread:update': jest.fn(),
      'visit:update': jest.fn(),
    },
    onConnect: jest.fn(),
    onDisconnect: jest.fn(),
    onUnauthorized,
  });
  return { socket, client, emitWithAck, onUnauthorized };
}

test('a refused token is reported and not tried again', () => {
  const { client, onUnauthorized } = openSocket();

  client.emit('connect_error', { data: { status: 401 } });
  jest.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(client.connect).not.toHaveBeenCalled();
});

test('a connection refused because the database is down is tried again', () => {
  const { client, onUnauthorized } = openSocket();

  client.emit('connect_error', { data: { status: 503 } });
  jest.runAllTimers();

  expect(client.connect).toHaveBeenCalledTimes(1);
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('nothing is buffered while disconnected', async () => {
  const { socket, emitWithAck } = openSocket({ connected: false });

  await expect(socket.call('join', 'conversation-1')).rejects.toThrow('disconnected');
  expect(emitWithAck).not.toHaveBeenCalled();
});

test('a missing acknowledgement closes the transport', async () => {
  const { socket, client, emitWithAck } = openSocket();
  emitWithAck.mockRejectedValue(new Error('operation has timed out'));

  await expect(socket.call('join', 'conversation-1')).rejects.toThrow('timed out');
  expect(client.io.engine.close).toHaveBeenCalled();
});
