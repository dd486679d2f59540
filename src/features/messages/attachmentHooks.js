import { useAction, useFeedback } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { useApi } from '../../sync/syncHooks';
import { useOfflineReason } from '../../sync/useOfflineReason';
import { useServerQuery } from '../../sync/useServerQuery';
import { downloadAttachment } from './api';

// An attachment with `isPending` is on the phone and waits for its upload.

/** Returns a query whose `data` is a URI that an Image can show. */
export function useAttachmentUri(attachment) {
  const { files, pendingFiles } = usePlatform();

  // A file lasts until the next launch, and an attachment never changes.
  return useServerQuery({
    queryKey: ['attachment', attachment.id],
    fetchData: (api) =>
      attachment.isPending
        ? pendingFiles.getFileUri(attachment)
        : downloadAttachment(api, attachment, files.downloadToUri),
    isPersisted: false,
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** Returns `[shareAttachment, isSharing]`. */
export function useAttachmentSharing(attachment) {
  const api = useApi();
  const { files, pendingFiles } = usePlatform();
  const offlineReason = useOfflineReason();
  const { showWarning } = useFeedback();

  return useAction(async () => {
    if (attachment.isPending) {
      await pendingFiles.shareFile(attachment);
    } else if (offlineReason) {
      showWarning(offlineReason);
    } else {
      await downloadAttachment(api, attachment, files.shareDownload);
    }
  });
}
