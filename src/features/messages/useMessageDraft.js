import { useMemberPreference, useMemberPreferenceStore } from '../../preferences/usePreference';
import { generateId } from '../../utils/ids';

const NO_ATTACHMENTS = [];
const DRAFT_PARTS = ['subject', 'body', 'files', 'recipients', 'answeredId', 'messageId'];

function buildPartName(draftKey, part) {
  return `drafts.${draftKey}.${part}`;
}

function hasContent(body = '', attachments = NO_ATTACHMENTS) {
  return body.trim() !== '' || attachments.length > 0;
}

/** Reads and changes drafts from event handlers, without rendering on each of their edits. */
export function useDraftStore() {
  const { getPreference, setPreference, removePreferences } = useMemberPreferenceStore();
  const getPart = (draftKey, part) => getPreference(buildPartName(draftKey, part));
  const setPart = (draftKey, part, value) => setPreference(buildPartName(draftKey, part), value);

  function editPart(draftKey, part, value) {
    setPart(draftKey, part, value);
    if (getPart(draftKey, 'messageId')) {
      setPart(draftKey, 'messageId', undefined);
    }
  }

  return {
    editPart,
    hasDraft: (draftKey) => hasContent(getPart(draftKey, 'body'), getPart(draftKey, 'files')),

    /** Makes the draft an answer to the email `answeredId`, and keeps its text and files. */
    startReply(draftKey, { answeredId, subject, recipients }) {
      if (getPart(draftKey, 'answeredId') !== answeredId) {
        editPart(draftKey, 'answeredId', answeredId);
        editPart(draftKey, 'subject', subject);
        editPart(draftKey, 'recipients', recipients);
      }
    },

    /** The id lasts until the next edit, so sending again after a lost response sends no copy. */
    reserveMessageId(draftKey) {
      const id = getPart(draftKey, 'messageId') ?? generateId();
      setPart(draftKey, 'messageId', id);
      return id;
    },

    clearRecordDrafts: (recordId) => removePreferences(buildPartName(recordId, '')),

    clearDraft(draftKey) {
      for (const part of DRAFT_PARTS) {
        setPart(draftKey, part, undefined);
      }
    },
  };
}

/**
 * An unsent message that survives a restart. Its parts are stored separately, so an upload that
 * ends later cannot overwrite newer text. `recipients` is undefined until they are chosen.
 */
export function useMessageDraft(draftKey) {
  const { editPart, reserveMessageId, clearDraft } = useDraftStore();
  const [subject] = useMemberPreference(buildPartName(draftKey, 'subject'), '');
  const [body] = useMemberPreference(buildPartName(draftKey, 'body'), '');
  const [attachments] = useMemberPreference(buildPartName(draftKey, 'files'), NO_ATTACHMENTS);
  const [recipients] = useMemberPreference(buildPartName(draftKey, 'recipients'));

  return {
    subject,
    body,
    attachments,
    recipients,
    attachmentIds: attachments.map(({ id }) => id),
    hasContent: hasContent(body, attachments),
    setSubject: (text) => editPart(draftKey, 'subject', text || undefined),
    setBody: (text) => editPart(draftKey, 'body', text || undefined),
    setAttachments: (files) => editPart(draftKey, 'files', files),
    setRecipients: (addresses) => editPart(draftKey, 'recipients', addresses),
    reserveMessageId: () => reserveMessageId(draftKey),
    clearDraft: () => clearDraft(draftKey),
  };
}
