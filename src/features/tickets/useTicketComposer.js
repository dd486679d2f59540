import { useState } from 'react';
import { useAction } from '../../design-system';
import { useIsOffline } from '../../sync/syncHooks';
import { useAttachmentUpload, useDraftSender, useSavedReplyInsertion } from '../messages/hooks';
import { useMessageDraft } from '../messages/useMessageDraft';
import { useRecipientEditing } from '../messages/useRecipientEditing';
import { useTicketConversation } from './useTicketConversation';
import { useTicketEdits } from './useTicketEdits';

/** The reply and the note have separate drafts, so a note's text cannot reach the customer. */
export function useTicketComposer(ticket, contact) {
  const parent = { parentType: 'ticket', parentId: ticket.id };
  const replyDraft = useMessageDraft(`${ticket.id}.reply`);
  const noteDraft = useMessageDraft(`${ticket.id}.note`);
  const [mode, setMode] = useState(
    noteDraft.hasContent && !replyDraft.hasContent ? 'note' : 'reply',
  );
  const draft = mode === 'note' ? noteDraft : replyDraft;

  const isOffline = useIsOffline();
  const { addInternalNote } = useTicketEdits();
  const conversation = useTicketConversation(ticket, contact);
  const recipients = useRecipientEditing(replyDraft, contact, conversation);
  const sendReply = useDraftSender(replyDraft, parent, conversation.participants);
  const [attachFile, isUploading] = useAttachmentUpload(draft);
  const [insertSavedReply, isInserting] = useSavedReplyInsertion(replyDraft, parent);

  async function saveNote() {
    await addInternalNote(ticket.id, noteDraft);
    noteDraft.clearDraft();
  }
  const [submitDraft, isSubmitting] = useAction(mode === 'note' ? saveNote : sendReply);

  return {
    mode,
    setMode,
    draft,
    recipients,
    attachFile,
    insertSavedReply,
    submitDraft,
    isOffline,
    isUploading,
    isSubmitting,
    isLocked: isSubmitting || isInserting,
    canSubmit: draft.hasContent && !isUploading && (mode === 'note' || !isOffline),
  };
}
