import { RateLimiterMemory } from 'rate-limiter-flexible';
import { hasPermission } from '../services/core/access/permissions.js';
import { matchesSchema } from '../services/core/records/contractSchemas.js';

// Each relayed event is a database notification.
const rateLimiter = new RateLimiterMemory({ points: 100, duration: 10 });

/**
 * Relays a socket's "presence" events to the other sockets on the same ticket, on every process.
 * No process keeps a list: clients answer `isJoining`, repeat their event, and expire silent peers.
 */
export function relayTicketPresence(socket) {
  const { workspaceId } = socket.data.claims;
  const buildRoomName = (ticketId) => `${workspaceId}:tickets:${ticketId}`;
  let currentTicketId = null;

  function broadcastPresence(activity, isJoining) {
    socket.to(buildRoomName(currentTicketId)).emit('presence', {
      socketId: socket.id,
      memberId: socket.data.actor.member.id,
      ticketId: currentTicketId,
      activity,
      isJoining,
    });
  }

  function leaveTicket() {
    if (currentTicketId) {
      broadcastPresence('left', false);
      socket.leave(buildRoomName(currentTicketId));
      currentTicketId = null;
    }
  }

  function updatePresence({ ticketId, activity }) {
    if (activity === 'left' || !hasPermission(socket.data, 'tickets.read')) {
      leaveTicket();
      return;
    }

    const isJoining = ticketId !== currentTicketId;
    if (isJoining) {
      leaveTicket();
      currentTicketId = ticketId;
      socket.join(buildRoomName(ticketId));
    }
    broadcastPresence(activity, isJoining);
  }

  socket.on('disconnecting', leaveTicket);
  socket.on('presence', (event) => {
    if (matchesSchema('TicketPresence', event)) {
      rateLimiter.consume(socket.id).then(() => updatePresence(event), leaveTicket);
    }
  });
}
