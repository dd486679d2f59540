import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { useIsInView } from '../utils/useIsInView';
import { createTicketPresence } from './ticketPresence';

export const TicketPresenceContext = createContext(createTicketPresence());

/** Announces `activity` while the screen is in view, and returns the ticket's other sockets. */
export function useTicketPeers(ticketId, activity) {
  const presence = useContext(TicketPresenceContext);
  const isInView = useIsInView();

  useEffect(() => {
    if (isInView) {
      presence.setActivity(ticketId, activity);
    }
  }, [presence, isInView, ticketId, activity]);

  useEffect(
    () => (isInView ? () => presence.leaveTicket(ticketId) : undefined),
    [presence, isInView, ticketId],
  );

  const peers = useSyncExternalStore(presence.subscribe, presence.getPeers);
  return peers.filter((peer) => peer.ticketId === ticketId);
}
