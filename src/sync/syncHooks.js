import { createContext, useContext, useMemo, useState, useSyncExternalStore } from 'react';
import { listPendingActions } from './outboxItems';
import { getCoverage } from './pull';

export const WorkspaceSyncContext = createContext(null);

export function useWorkspaceSync() {
  return useContext(WorkspaceSyncContext);
}

/** The API client of the open workspace, for actions that need a connection. */
export function useApi() {
  return useWorkspaceSync().api;
}

/** Returns createRecord, updateRecord, deleteRecord and the other functions of recordEdits.js. */
export function useRecordEdits() {
  return useWorkspaceSync().edits;
}

/** True without a network, and also when the server does not answer. */
export function useIsOffline() {
  const { status } = useWorkspaceSync();
  return useSyncExternalStore(status.subscribe, () => status.getState().isOffline);
}

/** @returns {import('./outboxItems').OutboxItem[]} */
export function useOutboxItems() {
  const { subscribe, outbox } = useWorkspaceSync();
  return useSyncExternalStore(subscribe, outbox.listItems);
}

/** The user's actions that the server does not have yet, each as the list of its outbox items. */
export function usePendingChanges() {
  const items = useOutboxItems();
  return useMemo(() => listPendingActions(items), [items]);
}

/** Returns the unsent `entity` command about a record, as it was when the screen opened. */
export function useEditedCommand(entity, recordId) {
  const { outbox } = useWorkspaceSync();
  const isMatch = (item) =>
    item.entity === entity && item.record.id === recordId && !item.isAcknowledged;
  const [item] = useState(() => outbox.listItems().find(isMatch));
  return item;
}

/** The failure of the latest sync, or null. */
export function useSyncError() {
  const { status } = useWorkspaceSync();
  return useSyncExternalStore(status.subscribe, () => status.getState().error);
}

/**
 * Tells how much of an entity is on the phone: "loading" before its first pull ends, then
 * "complete" or "partial". `error` is the failure of that first pull.
 */
export function useEntityCoverage(entity) {
  const { subscribe, cache, status } = useWorkspaceSync();
  const coverage = useSyncExternalStore(subscribe, () => getCoverage(cache.getPullState(), entity));
  const error = useSyncExternalStore(status.subscribe, () =>
    coverage === 'loading' ? status.getState().error : null,
  );
  return { coverage, error };
}
