import Paperclip from 'lucide-react-native/icons/paperclip';
import CloseIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { formatFileSize, listThumbnailImages } from '../../../core/files/attachments';
import { Chip, ChipGroup } from '../../../design-system';
import { useAttachmentSharing } from '../attachmentHooks';
import { ImageGrid } from './ImageGrid';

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

function AttachmentButton({ attachment }) {
  const { t } = useTranslation('messages');
  const [shareAttachment, isSharing] = useAttachmentSharing(attachment);

  return (
    <AttachmentChip
      attachment={attachment}
      icon={isSharing ? ActivityIndicator : Paperclip}
      aria-label={t('attachments.open', { name: attachment.fileName })}
      aria-busy={isSharing}
      onPress={shareAttachment}
    />
  );
}

/** The files of a message or a note. An image opens the viewer, and another file the share sheet. */
export function AttachmentList({ attachments = [] }) {
  const images = listThumbnailImages(attachments);
  const otherFiles = attachments.filter((attachment) => !images.includes(attachment));

  return (
    <>
      <ImageGrid images={images} />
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
