import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePermission, useProfile } from '../../api/sessionHooks';
import { useApi, useIsOffline } from '../../sync/syncHooks';
import { markTicketRead } from './api';

/** Marks the ticket read, unless it is a teammate's. After a failure it stays unread. */
export function useReadReceipt({ id, isUnread, assigneeId }) {
  const api = useApi();
  const { member } = useProfile();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isHandler = usePermission('tickets.edit') && (assigneeId ?? member.id) === member.id;
  const { mutate: sendReceipt } = useMutation({ mutationFn: () => markTicketRead(api, id) });

  const needsReceipt = isUnread && isHandler && isFocused && !isOffline;
  useEffect(() => {
    if (needsReceipt) {
      sendReceipt();
    }
  }, [needsReceipt, sendReceipt]);
}
