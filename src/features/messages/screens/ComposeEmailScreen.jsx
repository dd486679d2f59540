import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as ROUTES from '../../../core/routes';
import {
  Chip,
  ChipGroup,
  FormScreen,
  RecordFallbackScreen,
  TextField,
  useCloseEditor,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';
import { useCachedRecord } from '../../../sync/useRecord';
import { useTaskActions } from '../../tasks/hooks';
import { DraftAttachmentChips } from '../components/AttachmentList';
import { RecipientField } from '../components/RecipientField';
import { useAttachmentUpload, useDraftSender, useSavedReplyInsertion } from '../hooks';
import { useDraftKeyFinder } from '../useDraftKeyFinder';
import { useEmailForm } from '../useEmailForm';
import { useMailSettings } from '../useMailSettings';
import { useDraftStore, useMessageDraft } from '../useMessageDraft';
import { useRecipient } from '../useRecipient';
import { useRecipientEditing } from '../useRecipientEditing';

function useDiscardAction(draft) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();

  async function discardDraft() {
    const isConfirmed = await confirmAction({
      title: t('compose.discardTitle'),
      confirmLabel: t('compose.discard'),
      cancelLabel: t('form.keepEditing'),
    });
    if (isConfirmed) {
      draft.clearDraft();
      navigation.goBack();
    }
  }

  return { icon: Trash, label: t('compose.discard'), onPress: discardDraft };
}

/** Leaving without text or files ends the draft, so its subject and recipients are not reused. */
function useRecordDraft(parentId) {
  const navigation = useNavigation();
  const findDraftKey = useDraftKeyFinder();
  const { hasDraft, clearDraft } = useDraftStore();
  const [draftKey] = useState(() => findDraftKey(parentId));

  useEffect(() =>
    navigation.addListener('beforeRemove', () => {
      if (!hasDraft(draftKey)) {
        clearDraft(draftKey);
      }
    }),
  );
  return useMessageDraft(draftKey);
}

function EmailEditor({ parent, person, taskId }) {
  const { t } = useTranslation('messages');
  const closeEditor = useCloseEditor();
  const isOffline = useIsOffline();
  const { showSuccess, showWarning } = useFeedback();
  const draft = useRecordDraft(parent.parentId);
  const recipients = useRecipientEditing(draft, person);
  const signature = useMailSettings().data?.signature;
  const form = useEmailForm(draft);
  const sendDraft = useDraftSender(draft, parent, recipients.cc);
  const discardAction = useDiscardAction(draft);
  const [attachFile, isUploading] = useAttachmentUpload(draft);
  const [insertSavedReply, isInserting] = useSavedReplyInsertion(draft, parent);
  const task = useCachedRecord('activities', taskId);
  const { toggleDone } = useTaskActions(task);
  const isLocked = form.formState.isSubmitting || isInserting;

  async function sendEmail() {
    if (isUploading) {
      showWarning(t('attachments.waitForUpload'));
      return;
    }
    await sendDraft();
    showSuccess(t('compose.sending'));
    closeEditor();
    if (task && !task.done) {
      toggleDone();
    }
  }

  return (
    <FormScreen
      title={t('compose.title')}
      subtitle={draft.hasContent && t('compose.draftSaved')}
      actions={[draft.hasContent && discardAction]}
      form={form}
      submitLabel={t('compose.send')}
      disabledReason={isOffline && t('compose.offline')}
      onSubmit={sendEmail}
    >
      <RecipientField
        person={person}
        recipients={recipients}
        formScreen={parent.parentType === 'lead' ? ROUTES.LEAD_FORM : ROUTES.CONTACT_FORM}
      />
      <TextField
        form={form}
        name="subject"
        label={t('compose.subject')}
        nextField="body"
        value={draft.subject}
        onChangeText={draft.setSubject}
        readOnly={isLocked}
      />
      <TextField
        form={form}
        name="body"
        kind="multiline"
        label={t('compose.body')}
        hint={signature && t('compose.signature')}
        value={draft.body}
        onChangeText={draft.setBody}
        readOnly={isLocked}
        style={styles.body}
      />
      <ChipGroup>
        <Chip
          icon={Paperclip}
          label={t('attachments.add')}
          onPress={isOffline ? () => showWarning(t('states.needsConnection')) : attachFile}
        />
        <Chip
          icon={MessageSquareText}
          label={t('savedReplies.title')}
          onPress={isOffline ? () => showWarning(t('states.needsConnection')) : insertSavedReply}
        />
        <DraftAttachmentChips draft={draft} isUploading={isUploading} />
      </ChipGroup>
    </FormScreen>
  );
}

/**
 * Route parameters: `parentType` and `parentId` of a sales record, and the optional `taskId` of a
 * task that the email completes.
 */
export function ComposeEmailScreen({ route }) {
  const { parentType, parentId, taskId } = route.params;
  const parent = { parentType, parentId };
  const query = useRecipient(parent);

  if (!query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <EmailEditor parent={parent} person={query.record} taskId={taskId} />;
}

const styles = StyleSheet.create({
  body: { minHeight: 200, maxHeight: 280 },
});
