import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { createObservable } from '../../utils/observable';
import { connectChangeSocket } from '../changeSocket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

function connectFakeSocket(getAccessToken) {
  const socket = Object.assign(new EventEmitter(), { active: true, connected: true });
  const requestSync = jest.fn();
  const status = createObservable({});
  io.mockReturnValue(socket);
  connectChangeSocket({
    session: { getAccessToken, reloadProfileInBackground: jest.fn() },
    workspaceSync: {
      status,
      requestSync,
      requestRealtimeSync: requestSync,
      handleRemoteChanges: jest.fn(),
      setSocketConnected: jest.fn(),
    },
  });
  return { socket, requestSync, status };
}

test.each([
  [['connect'], 1],
  [['connect', 'disconnect'], 1],
  [['connect', 'disconnect', 'connect'], 2],
  [['connect', 'disconnect', 'connect_error', 'connect_error'], 2],
])('after the socket events %j, %i syncs have started', (eventNames, expectedCount) => {
  const { socket, requestSync } = connectFakeSocket();

  eventNames.forEach((eventName) => socket.emit(eventName));

  expect(requestSync).toHaveBeenCalledTimes(expectedCount);
});

test('sends a token once after a sync has refreshed it', () => {
  const { socket, status } = connectFakeSocket(() => 'refreshed token');
  const handleToken = jest.fn();
  socket.on('accessToken', handleToken);

  status.updateState({});
  status.updateState({});

  expect(handleToken.mock.calls).toEqual([['refreshed token']]);
});
