import Paperclip from 'lucide-react-native/icons/paperclip';
import CloseIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Chip, ChipGroup, Row, spacing, useAction, useFeedback } from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { useApi } from '../../../sync/syncHooks';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { downloadAttachment } from '../api';
import { formatFileSize, listThumbnailImages } from '../attachments';
import { ImageThumbnail } from './ImageThumbnail';

function AttachmentChip({ attachment: { fileName, size }, ...chipProps }) {
  return (
    <Chip
      isSelected
      tone="neutral"
      icon={Paperclip}
      label={`${fileName} · ${formatFileSize(size)}`}
      {...chipProps}
    />
  );
}

function AttachmentButton({ attachment, hasThumbnail }) {
  const { t } = useTranslation('messages');
  const api = useApi();
  const { files } = usePlatform();
  const offlineReason = useOfflineReason();
  const { showWarning } = useFeedback();
  const [openAttachment, isDownloading] = useAction(() =>
    downloadAttachment(api, attachment, files.shareDownload),
  );
  const buttonProps = {
    attachment,
    'aria-label': t('attachments.open', { name: attachment.fileName }),
    'aria-busy': isDownloading,
    onPress: offlineReason ? () => showWarning(offlineReason) : openAttachment,
  };

  return hasThumbnail ? (
    <ImageThumbnail {...buttonProps} isOpening={isDownloading} />
  ) : (
    <AttachmentChip {...buttonProps} icon={isDownloading ? ActivityIndicator : Paperclip} />
  );
}

/** The files of a message. Pressing one downloads it and opens the share sheet. */
export function AttachmentList({ attachments = [] }) {
  const images = listThumbnailImages(attachments);
  const otherFiles = attachments.filter((attachment) => !images.includes(attachment));

  return (
    <>
      {images.length > 0 && (
        <Row wrap style={styles.thumbnails}>
          {images.map((attachment) => (
            <AttachmentButton key={attachment.id} attachment={attachment} hasThumbnail />
          ))}
        </Row>
      )}
      {otherFiles.length > 0 && (
        <ChipGroup>
          {otherFiles.map((attachment) => (
            <AttachmentButton key={attachment.id} attachment={attachment} />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

/** The chips of a draft's files, for a row that the caller supplies. Pressing one removes it. */
export function DraftAttachmentChips({ draft: { attachments, setAttachments }, isUploading }) {
  const { t } = useTranslation('messages');

  return (
    <>
      {isUploading && <Chip disabled icon={ActivityIndicator} label={t('attachments.uploading')} />}
      {attachments.map((attachment) => (
        <AttachmentChip
          key={attachment.id}
          attachment={attachment}
          trailingIcon={CloseIcon}
          aria-label={t('actions.remove', { name: attachment.fileName })}
          disabled={isUploading}
          onPress={() => setAttachments(attachments.filter(({ id }) => id !== attachment.id))}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnails: { paddingVertical: spacing.xs },
});
