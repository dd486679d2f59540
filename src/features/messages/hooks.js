import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCanOpenScreen } from '../../core/featureRegistry';
import * as ROUTES from '../../core/routes';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { useApi, useWorkspaceSync } from '../../sync/syncHooks';
import { previewTemplate } from '../templates/api';
import { useTemplateOptions } from '../templates/hooks';
import { sendMessage, uploadAttachment } from './api';
import { findExceededLimit } from '../../core/files/attachments';

// `draft` is a result of useMessageDraft, and `parent` is `{ parentType, parentId }`.

/**
 * Returns `sendDraft(requestFields)`, which keeps the draft when it throws.
 * @param {string[]} [participants] The Cc on screen until it is edited. Without it, the server decides.
 */
export function useDraftSender(draft, parent, participants) {
  const { api, cache, requestSync } = useWorkspaceSync();
  const entity = parent.parentType === 'ticket' ? 'ticket-messages' : 'activities';

  return async function sendDraft(requestFields) {
    const { subject, body, attachmentIds, recipients = { cc: participants } } = draft;
    const id = draft.reserveMessageId();

    // The parent, or a corrected email address, can still be in the outbox.
    await requestSync();
    const message = await sendMessage(api, {
      id,
      ...parent,
      ...recipients,
      subject,
      body,
      attachmentIds,
      ...requestFields,
    });

    draft.clearDraft();
    cache.storeFetchedRecords(entity, [message]);
    requestSync();
  };
}

/** Returns `[attachFile, isUploading]`. */
export function useAttachmentUpload(draft) {
  const api = useApi();
  const { files } = usePlatform();
  const { showError } = useFeedback();

  return useAction(async () => {
    const file = await files.pickFile();
    if (!file) {
      return;
    }
    const code = findExceededLimit([...draft.attachments, file]);
    if (code) {
      showError({ code });
      return;
    }
    draft.setAttachments([...draft.attachments, await uploadAttachment(api, file)]);
  });
}

function useMissingRepliesPrompt() {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const { confirmAction } = useDialogs();
  const { showWarning } = useFeedback();

  return async function reportMissingReplies() {
    if (!canOpenScreen(ROUTES.TEMPLATE_FORM)) {
      showWarning(t('savedReplies.askAdmin'));
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('savedReplies.emptyTitle'),
      message: t('savedReplies.emptyMessage'),
      confirmLabel: t('savedReplies.add'),
      tone: 'primary',
    });
    if (isConfirmed) {
      navigation.navigate(ROUTES.TEMPLATE_FORM, { kind: 'saved_reply' });
    }
  };
}

/** Returns `[insertSavedReply, isInserting]`. The merged text follows what the user has typed. */
export function useSavedReplyInsertion(draft, parent) {
  const { t } = useTranslation('messages');
  const api = useApi();
  const { chooseOption } = useDialogs();
  const options = useTemplateOptions('saved_reply');
  const reportMissingReplies = useMissingRepliesPrompt();

  return useAction(async () => {
    if (options.length === 0) {
      await reportMissingReplies();
      return;
    }
    const option = await chooseOption({ title: t('savedReplies.title'), options });
    if (!option) {
      return;
    }

    const { subject, text } = await previewTemplate(api, option.template, parent);
    draft.setBody([draft.body.trimEnd(), text].filter(Boolean).join('\n\n'));
    // A ticket reply keeps the ticket's subject, by which mail clients group the conversation.
    if (parent.parentType !== 'ticket' && draft.subject === '') {
      draft.setSubject(subject);
    }
  });
}
