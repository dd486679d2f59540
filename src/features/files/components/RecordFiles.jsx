import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useProfile } from '../../../api/sessionHooks';
import { formatFileSize, hasThumbnail } from '../../../core/files/attachments';
import { useFileAttachment } from '../../../core/files/useFileAttachment';
import { canEditParent } from '../../../core/timeline/activityPermissions';
import { buildTimelineQuery } from '../../../core/timeline/timelineQuery';
import { useActivityLog } from '../../../core/timeline/useActivityLog';
import {
  Button,
  Column,
  ErrorState,
  ListGroup,
  ListItem,
  MetricsShimmer,
  PartialListNotice,
  useFeedback,
} from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { formatDate } from '../../../utils/dates';
import { useAttachmentSharing } from '../../messages/attachmentHooks';
import { ImageGrid } from '../../messages/components/ImageGrid';

const PAGE_SIZE = 24;

function FileRow({ file }) {
  const { t } = useTranslation('messages');
  const [shareFile, isSharing] = useAttachmentSharing(file);
  const status = file.isPending ? t('attachments.pending') : formatDate(file.at);

  return (
    <ListItem
      icon={FileText}
      tone="info"
      title={file.fileName}
      description={`${formatFileSize(file.size)} · ${status}`}
      trailing={isSharing ? <ActivityIndicator /> : undefined}
      onPress={shareFile}
    />
  );
}

/** A file that is added here becomes a note without text. */
function AddFileButton({ parent }) {
  const { t } = useTranslation('files');
  const { showSuccess } = useFeedback();
  const { logActivity } = useActivityLog(parent);
  const chooseFiles = useFileAttachment([], async (attachments) => {
    await logActivity({ kind: 'note', body: '', attachments });
    showSuccess(t('added'));
  });

  return <Button variant="tonal" icon={Camera} label={t('add')} onPress={chooseFiles} />;
}

/** The files of a record's timeline, newest first, for use inside a ScrollContent. */
export function RecordFiles({ parentType, record: { id: parentId } }) {
  const { t } = useTranslation('files');
  const profile = useProfile();
  const list = useRecordList('activities', buildTimelineQuery(parentType, parentId));
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const allFiles = list.records.flatMap(({ attachments = [], at }) =>
    attachments.map((attachment) => ({ ...attachment, at })),
  );
  const files = allFiles.slice(0, visibleCount);
  const documents = files.filter((file) => !hasThumbnail(file));

  function showOlderFiles() {
    setVisibleCount(visibleCount + PAGE_SIZE);
    list.loadMore();
  }

  if (list.isLoading) {
    return <MetricsShimmer />;
  }
  if (list.error && list.records.length === 0) {
    return <ErrorState error={list.error} onRetry={list.refresh} />;
  }
  return (
    <Column gap="md">
      {list.isPartial && <PartialListNotice />}
      <ImageGrid images={files.filter(hasThumbnail)} />
      {documents.length > 0 && (
        <ListGroup>
          {documents.map((file) => (
            <FileRow key={file.id} file={file} />
          ))}
        </ListGroup>
      )}
      {files.length === 0 && (
        <ListGroup>
          <ListItem
            icon={Paperclip}
            title={t(list.hasMore ? 'empty.recentTitle' : 'empty.title')}
            description={t('empty.message')}
          />
        </ListGroup>
      )}
      {canEditParent(profile, parentType) && <AddFileButton parent={{ parentType, parentId }} />}
      {(allFiles.length > visibleCount || list.hasMore) && (
        <Button variant="text" label={t('showOlder')} onPress={showOlderFiles} />
      )}
    </Column>
  );
}
