import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { ConflictNotice } from '../../../core/timeline/ConflictNotice';
import {
  FormScreen,
  RecordFallbackScreen,
  useCloseEditor,
  useFeedback,
} from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';
import { useDraftRecord } from '../../../sync/useDraftRecord';
import { useEditedRecord } from '../../../sync/useRecord';
import { useCachedRecords } from '../../../sync/useRecordList';
import { formatDateTime } from '../../../utils/dates';
import { PostInputs } from '../components/PostInputs';
import { ReconnectNotice } from '../components/ReconnectNotice';
import { useConfirmedPublication, usePublicationRequest } from '../hooks';
import {
  getPostFormValues,
  listPageOptions,
  NEW_POST_LOCAL_VALUES,
  postResolver,
  toPostValues,
} from '../postForm';

const FIELDS_BY_ERROR_CODE = {
  IMAGE_NOT_FOUND: 'imageUrl',
  LANDING_PAGE_NOT_PUBLISHED: 'landingPageId',
  RECONNECT_REQUIRED: 'connectionId',
  SCHEDULED_AT_IN_PAST: 'scheduledAt',
};

function PostEditor({ post }) {
  const { t } = useTranslation('social');
  const isOffline = useIsOffline();
  const { showSuccess } = useFeedback();
  const confirmAndPublish = useConfirmedPublication();
  const requestPublication = usePublicationRequest();
  const pageOptions = listPageOptions(useCachedRecords('social-connections'), post);
  const form = useForm({
    resolver: postResolver,
    defaultValues: getPostFormValues(post, pageOptions),
  });
  const hasSchedule = Boolean(useWatch({ control: form.control, name: 'scheduledAt' }));
  const { recordId, saveDraft, submitDraft } = useDraftRecord('social-posts', {
    form,
    record: post,
    localValues: NEW_POST_LOCAL_VALUES,
    getFormValues: toPostValues,
  });
  const closeEditor = useCloseEditor(ROUTES.SOCIAL_POST_DETAIL, recordId);

  async function savePost(values) {
    await saveDraft(toPostValues(values));
    showSuccess(t(values.scheduledAt ? 'editor.savedUnscheduled' : 'editor.saved'));
    closeEditor();
  }

  async function schedulePost(values) {
    await submitDraft(toPostValues(values), () =>
      requestPublication({ id: recordId, ...values }, values.scheduledAt),
    );
    showSuccess(t('schedule.done', { time: formatDateTime(values.scheduledAt) }));
    closeEditor();
  }

  async function publishNow(values) {
    const isPublished = await submitDraft(toPostValues(values), () =>
      confirmAndPublish(values.connectionId, () => requestPublication({ id: recordId, ...values })),
    );
    if (isPublished) {
      closeEditor();
    } else {
      showSuccess(t('editor.saved'));
    }
  }

  const isScheduled = post?.status === 'scheduled';
  const scheduleLabel = t(isScheduled ? 'editor.saveChanges' : 'schedule.action');
  const draftSubmit = { label: t('editor.saveDraft'), onSubmit: savePost };

  return (
    <FormScreen
      title={t(post ? 'editor.editTitle' : 'posts.add')}
      form={form}
      submitLabel={hasSchedule ? scheduleLabel : t('publish.action')}
      onSubmit={hasSchedule ? schedulePost : publishNow}
      secondarySubmit={isScheduled ? undefined : draftSubmit}
      disabledReason={isOffline ? t('publish.offline') : undefined}
      fieldsByErrorCode={FIELDS_BY_ERROR_CODE}
    >
      <ConflictNotice parentId={recordId} />
      {pageOptions.length === 0 && <ReconnectNotice />}
      <PostInputs form={form} post={post} pageOptions={pageOptions} />
    </FormScreen>
  );
}

export function SocialPostFormScreen({ route }) {
  const id = route.params?.id;
  const query = useEditedRecord('social-posts', id);

  if (id && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <PostEditor post={query.record} />;
}
