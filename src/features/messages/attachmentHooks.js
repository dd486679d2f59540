import { useAction, useFeedback } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { retainFile } from '../../sync/fileUploads';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { useOfflineReason } from '../../sync/useOfflineReason';
import { useServerQuery } from '../../sync/useServerQuery';
import { downloadAttachment } from './api';

/** Keeps the attachment's content on the phone, so that it opens offline. */
async function storeAttachment({ api, fileIndex }, pendingFiles, attachment) {
  await retainFile(fileIndex, attachment);
  await downloadAttachment(api, attachment, (download) =>
    pendingFiles.storeDownload(attachment, download),
  );
}

/** Returns a query whose `data` is a URI that an Image can show. */
export function useAttachmentUri(attachment) {
  const workspaceSync = useWorkspaceSync();
  const { pendingFiles } = usePlatform();

  // A URI is valid until the next launch, and an attachment never changes.
  return useServerQuery({
    queryKey: ['attachment', attachment.id],
    async fetchData() {
      if (!(await pendingFiles.hasFile(attachment))) {
        await storeAttachment(workspaceSync, pendingFiles, attachment);
      }
      return pendingFiles.getFileUri(attachment);
    },
    isPersisted: false,
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** Returns `[shareAttachment, isSharing]`. */
export function useAttachmentSharing(attachment) {
  const workspaceSync = useWorkspaceSync();
  const { pendingFiles } = usePlatform();
  const offlineReason = useOfflineReason();
  const { showWarning } = useFeedback();

  return useAction(async () => {
    if (!(await pendingFiles.hasFile(attachment))) {
      if (offlineReason) {
        showWarning(offlineReason);
        return;
      }
      await storeAttachment(workspaceSync, pendingFiles, attachment);
    }
    await pendingFiles.shareFile(attachment);
  });
}
