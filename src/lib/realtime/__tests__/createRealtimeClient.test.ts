import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { createRealtimeClient } from '..';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

function createRefusedClient() {
  const socket = Object.assign(new EventEmitter(), {
    active: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  io.mockReturnValue(socket);
  const client = createRealtimeClient('https://api.example');
  socket.emit('connect_error');
  return { client, socket };
}

test('a connection that the server refused is attempted again', () => {
  const { socket } = createRefusedClient();

  jest.runAllTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('disconnect cancels the next attempt', () => {
  const { client, socket } = createRefusedClient();

  client.disconnect();
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
