const HEARTBEAT_INTERVAL_MS = 15_000;

// Removes a peer whose server process ended without announcing it.
const PEER_TTL_MS = 40_000;

/** Tells teammates which ticket is open, and lists who else has it open. */
export function createTicketPresence() {
  const listeners = new Set();
  let socket = null;
  let ownPresence = null;
  let heartbeatTimer;
  let peers = [];

  function setPeers(nextPeers) {
    peers = nextPeers;
    listeners.forEach((listener) => listener());
  }

  function sendPresence(presence) {
    if (presence && socket?.connected) {
      socket.emit('presence', presence);
    }
  }

  function sendHeartbeat() {
    sendPresence(ownPresence);
    setPeers(peers.filter((peer) => peer.expiresAt > Date.now()));
  }

  function handlePeerEvent({ isJoining, ...peer }) {
    if (peer.ticketId !== ownPresence?.ticketId) {
      return;
    }
    const otherPeers = peers.filter(({ socketId }) => socketId !== peer.socketId);
    const expiresAt = Date.now() + PEER_TTL_MS;
    setPeers(peer.activity === 'left' ? otherPeers : [...otherPeers, { ...peer, expiresAt }]);
    if (isJoining) {
      sendPresence(ownPresence);
    }
  }

  return {
    getPeers: () => peers,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    attachSocket(nextSocket) {
      socket = nextSocket;
      socket.on('presence', handlePeerEvent);
      socket.on('connect', () => sendPresence(ownPresence));
      socket.on('disconnect', () => setPeers([]));
    },

    /** @param {'viewing' | 'writing'} activity */
    setActivity(ticketId, activity) {
      if (ticketId !== ownPresence?.ticketId) {
        setPeers([]);
      }
      ownPresence = { ticketId, activity };
      sendPresence(ownPresence);
      clearInterval(heartbeatTimer);
      heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    },

    /** Does nothing when the next screen has already entered another ticket. */
    leaveTicket(ticketId) {
      if (ticketId === ownPresence?.ticketId) {
        sendPresence({ ticketId, activity: 'left' });
        ownPresence = null;
        clearInterval(heartbeatTimer);
      }
    },
  };
}
