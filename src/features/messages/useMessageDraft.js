import { useMemberPreference } from '../../preferences/usePreference';
import { generateId } from '../../utils/ids';

const NO_ATTACHMENTS = [];

/**
 * An unsent message that survives a restart. Its parts are stored separately, so an upload that
 * ends later cannot overwrite newer text.
 */
export function useMessageDraft(draftKey, defaultSubject = '') {
  const prefix = `drafts.${draftKey}`;
  const [subject, storeSubject] = useMemberPreference(`${prefix}.subject`, defaultSubject);
  const [body, storeBody] = useMemberPreference(`${prefix}.body`, '');
  const [attachments, storeAttachments] = useMemberPreference(`${prefix}.files`, NO_ATTACHMENTS);
  const [messageId, storeMessageId] = useMemberPreference(`${prefix}.messageId`);

  // A stored "" would also hide the default subject of a later reply.
  const blankSubject = defaultSubject ? '' : undefined;

  function editField(storeField, value) {
    // A draft keeps a default subject, such as a reply's, when it opens again without one.
    if (defaultSubject) {
      storeSubject(subject);
    }
    storeField(value);
    if (messageId) {
      storeMessageId(undefined);
    }
  }

  return {
    subject,
    body,
    attachments,
    attachmentIds: attachments.map(({ id }) => id),
    hasContent: body.trim() !== '' || attachments.length > 0,
    setSubject: (text) => editField(storeSubject, text || blankSubject),
    setBody: (text) => editField(storeBody, text || undefined),
    setAttachments: (files) => editField(storeAttachments, files),

    /** The id lasts until the next edit, so sending again after a lost response sends no copy. */
    reserveMessageId() {
      const id = messageId ?? generateId();
      storeMessageId(id);
      return id;
    },

    clearDraft() {
      for (const storeField of [storeSubject, storeBody, storeAttachments, storeMessageId]) {
        storeField(undefined);
      }
    },
  };
}
