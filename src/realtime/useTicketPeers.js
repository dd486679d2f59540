import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { createTicketPresence } from './ticketPresence';

export const TicketPresenceContext = createContext(createTicketPresence());

const subscribeToAppState = (listener) => focusManager.subscribe(listener);

/** Announces `activity` while the screen is in view, and returns the ticket's other sockets. */
export function useTicketPeers(ticketId, activity) {
  const presence = useContext(TicketPresenceContext);
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());
  const isInView = useIsFocused() && isAppActive;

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
