import { QueryClient, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '../../api/sessionHooks';
import { listSessions } from './api';

const QUERY_OPTIONS = { queryKey: ['sessions'], gcTime: 0, networkMode: 'always', retry: false };

/** Returns a query for QueryContent. It has its own client, because it needs no workspace. */
export function useSessions() {
  const { api } = useSession();
  const [queryClient] = useState(() => new QueryClient());
  const { data, error, refetch } = useQuery(
    { ...QUERY_OPTIONS, queryFn: () => listSessions(api) },
    queryClient,
  );

  return { data, error, refresh: () => refetch() };
}
