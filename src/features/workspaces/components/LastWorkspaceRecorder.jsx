import { useEffect } from 'react';
import { useProfile } from '../../../api/sessionHooks';
import { useLastWorkspace } from '../hooks';

/** Stores the open workspace's name, which the server no longer sends once access has ended. */
export function LastWorkspaceRecorder() {
  const { id, name } = useProfile().workspace;
  const [, setLastWorkspace] = useLastWorkspace();

  useEffect(() => {
    setLastWorkspace({ id, name });
  }, [id, name, setLastWorkspace]);

  return null;
}
