import { useState } from 'react';
import { usePermission } from '../../api/sessionHooks';
import { useAction } from '../../design-system';
import { useIsOffline } from '../../sync/syncHooks';
import { useAttachmentUpload, useSavedReplyInsertion } from '../messages/hooks';
import { useRecipientEditing } from '../messages/useRecipientEditing';
import { useTicketDraft } from './hooks';
import { useReplySender } from './useReplySender';
import { useTicketConversation } from './useTicketConversation';
import { useTicketEdits } from './useTicketEdits';

/** The reply and the note have separate drafts, so a note's text cannot reach the customer. */
export function useTicketComposer(ticket, contact) {
  const parent = { parentType: 'ticket', parentId: ticket.id };
  const replyDraft = useTicketDraft(ticket.id, 'reply');
  const noteDraft = useTicketDraft(ticket.id, 'note');
  const canReply = usePermission('tickets.edit');
  const [mode, setMode] = useState(
    !canReply || (noteDraft.hasContent && !replyDraft.hasContent) ? 'note' : 'reply',
  );
  const draft = mode === 'note' ? noteDraft : replyDraft;

  const isOffline = useIsOffline();
  const { addInternalNote } = useTicketEdits();
  const conversation = useTicketConversation(ticket, contact);
  const recipients = useRecipientEditing(replyDraft, contact, conversation);
  const { sendReply, isInterrupted } = useReplySender(
    ticket,
    replyDraft,
    conversation.participants,
  );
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
    modes: canReply ? ['reply', 'note'] : ['note'],
    isInterrupted,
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
