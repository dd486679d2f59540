import { createOutbox } from './outbox';
import { listSendableItems } from './outboxItems';
import { pushOutbox } from './push';

/**
 * Returns `pushOtherOutboxes()`, which sends the outboxes of the user's workspaces that are not
 * open. Such an outbox gains no items, so each is read from storage once.
 * @param {() => string[]} options.listWorkspaceIds
 * @param {(workspaceId: string) => object} options.openStorage
 * @param {(workspaceId: string) => object} options.openFileIndex
 * @param {(workspaceId: string) => Promise<object>} options.openApi
 */
export function createOtherOutboxPush({
  listWorkspaceIds,
  openStorage,
  openFileIndex,
  openApi,
  pendingFiles,
}) {
  const pushContextsByWorkspaceId = new Map();

  async function getPushContext(workspaceId) {
    if (!pushContextsByWorkspaceId.has(workspaceId)) {
      const outbox = createOutbox({ storage: openStorage(workspaceId), onChange() {} });
      await outbox.restoreItems();
      const fileIndex = openFileIndex(workspaceId);
      pushContextsByWorkspaceId.set(workspaceId, {
        workspaceId,
        outbox,
        fileIndex,
        batchLimit: {},
      });
    }
    return pushContextsByWorkspaceId.get(workspaceId);
  }

  async function pushWorkspaceOutbox(workspaceId) {
    const pushContext = await getPushContext(workspaceId);
    if (listSendableItems(pushContext.outbox.listItems()).length > 0) {
      await pushOutbox({ ...pushContext, pendingFiles, api: await openApi(workspaceId) });
    }
  }

  // A failure leaves the items for the next sync, and is not the open workspace's failure.
  return () => Promise.allSettled(listWorkspaceIds().map(pushWorkspaceOutbox));
}
