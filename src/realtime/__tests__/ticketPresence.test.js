import { createTicketPresence } from '../ticketPresence';

const PEER = { socketId: 'socket', memberId: 'theo', ticketId: 'ticket', activity: 'writing' };

function enterTicket() {
  const handlers = {};
  const socket = {
    connected: true,
    emit: jest.fn(),
    on: (name, handler) => Object.assign(handlers, { [name]: handler }),
  };
  const presence = createTicketPresence();
  presence.attachSocket(socket);
  presence.setActivity('ticket', 'viewing');
  socket.emit.mockClear();
  return { presence, socket, receiveEvent: handlers.presence };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

test('answers a peer that joins', () => {
  const { socket, receiveEvent } = enterTicket();

  receiveEvent({ ...PEER, isJoining: true });

  expect(socket.emit).toHaveBeenCalledWith('presence', { ticketId: 'ticket', activity: 'viewing' });
});

test.each([
  [30_000, 1],
  [45_000, 0],
])('after %i ms without an event, lists %i peers', (durationMs, expectedCount) => {
  const { presence, receiveEvent } = enterTicket();
  receiveEvent(PEER);

  jest.advanceTimersByTime(durationMs);

  expect(presence.getPeers()).toHaveLength(expectedCount);
});
