import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { connectChangeSocket } from '../changeSocket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

test.each([
  [['connect'], 1],
  [['connect', 'disconnect'], 1],
  [['connect', 'disconnect', 'connect'], 2],
  [['connect', 'disconnect', 'connect_error', 'connect_error'], 2],
])('after the socket events %j, %i syncs have started', (eventNames, expectedCount) => {
  const socket = Object.assign(new EventEmitter(), { active: true });
  const requestSync = jest.fn();
  io.mockReturnValue(socket);
  connectChangeSocket({
    session: { reloadProfileInBackground: jest.fn() },
    workspaceSync: {
      requestSync,
      requestRealtimeSync: requestSync,
      handleRemoteChanges: jest.fn(),
    },
  });

  eventNames.forEach((eventName) => socket.emit(eventName));

  expect(requestSync).toHaveBeenCalledTimes(expectedCount);
});
