import { Activity } from '../../../models/Activity.js';
import { Attachment } from '../../../models/Attachment.js';
import { BlockedSender } from '../../../models/BlockedSender.js';
import { CampaignRecipient } from '../../../models/CampaignRecipient.js';
import { Contact } from '../../../models/Contact.js';
import { FormSubmission } from '../../../models/FormSubmission.js';
import { HeldMail } from '../../../models/HeldMail.js';
import { Lead } from '../../../models/Lead.js';
import { Opportunity } from '../../../models/Opportunity.js';
import { Quote } from '../../../models/Quote.js';
import { SequenceEnrollment } from '../../../models/SequenceEnrollment.js';
import { Suppression } from '../../../models/Suppression.js';
import { Survey } from '../../../models/Survey.js';
import { Ticket } from '../../../models/Ticket.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { ERASED_PERSON_NAME } from '../../core/records/erasedRecords.js';
import { ERASED_EMAIL_DOMAIN } from '../../mail/suppressions/erasedAddresses.js';
import { OPEN_LEAD_STATUSES } from '../../sales/leads/leadStatus.js';
import { ERASED_TEXT } from './redaction.js';

const MESSAGE_FIELDS = ['body', 'mail', 'attachments', 'deliveryError', 'recipientDeliveries'];

// Reports count calls, and a meeting can have other guests.
const RETAINED_ACTIVITY_KINDS = ['call', 'meeting'];

const TEXT_FILE_TYPE_PATTERN = /^(text|message)\//;

function getFileText({ fileName, contentType, content }) {
  return TEXT_FILE_TYPE_PATTERN.test(contentType) ? [fileName, content] : [fileName];
}

/** The text of a mail is about each of its recipients. A file named after the person is deleted. */
function redactMessage({ body, attachments }, { redactor }) {
  return {
    body: body && redactor.redactSharedText(body),
    attachments: attachments.filter(({ fileName }) => !redactor.isMentionedIn(fileName)),
  };
}

/** `updatedAt` puts the record into each working set, from which a phone learns of the erasure. */
function buildErasureTimes({ erasedAt }) {
  return { erasedAt, updatedAt: erasedAt };
}

/** Nobody can follow up an anonymous lead, so it leaves the lists of open work. */
function eraseLead({ status }, erasure) {
  const values = { ...findEntity('leads').erasedValues, ...buildErasureTimes(erasure) };
  return OPEN_LEAD_STATUSES.includes(status)
    ? { ...values, status: 'disqualified', disqualifyReason: 'Data erased' }
    : values;
}

function eraseActivity(activity) {
  if (!RETAINED_ACTIVITY_KINDS.includes(activity.kind)) {
    return null;
  }
  return { body: ERASED_TEXT, location: null, attachments: [], attachmentIds: [] };
}

function redactActivity(activity, erasure) {
  const { body, attachments } = redactMessage(activity, erasure);
  const attachmentIds = activity.attachmentIds.filter((id) =>
    attachments.some((attachment) => attachment.id === id),
  );
  // A sales tool's older version of the note must not replace this one.
  return { body, attachments, attachmentIds, updatedAt: erasure.erasedAt };
}

function redactFile({ fileName, content }, { redactor }) {
  if (redactor.isMentionedIn(fileName)) {
    return null;
  }
  const redactedContent = redactor.redactMentions(content);
  return { content: redactedContent, size: redactedContent.length };
}

function eraseQuote({ heading, answeredByName }, { redactor }) {
  const recipient = {
    recipientName: ERASED_PERSON_NAME,
    recipientEmail: null,
    recipientAddress: null,
  };
  return {
    heading: heading && { ...redactor.redactOwnValue(heading), ...recipient },
    answeredByName: answeredByName && ERASED_PERSON_NAME,
    tokenHash: null,
  };
}

function eraseRecipient({ id }) {
  return {
    // A campaign has each address once.
    email: `erased-${id.slice(-8)}@${ERASED_EMAIL_DOMAIN}`,
    firstName: '',
    lastName: ERASED_PERSON_NAME,
    contactName: null,
    company: null,
    lastError: null,
    lastLink: null,
  };
}

/**
 * A person's own records. Leads and contacts are first, so that nothing copies their values again.
 * @type {import('./personalTables.js').PersonalTable[]}
 */
export const RECORD_TABLES = [
  {
    model: Lead,
    label: 'Lead',
    idFields: ['id'],
    textFields: [
      'company',
      'jobTitle',
      'address',
      'tags',
      'disqualifyReason',
      'customFields',
      'scoreBreakdown',
    ],
    eraseOwnRow: eraseLead,
  },
  {
    model: Contact,
    label: 'Contact',
    idFields: ['id'],
    textFields: ['company', 'jobTitle', 'address', 'tags', 'customFields'],
    eraseOwnRow: (_contact, erasure) => ({
      ...findEntity('contacts').erasedValues,
      ...buildErasureTimes(erasure),
    }),
  },
  {
    model: Opportunity,
    label: 'Deal',
    idFields: ['id'],
    textFields: ['title', 'lostReason', 'tags', 'customFields', 'participants'],
    eraseOwnRow: (_opportunity, erasure) => ({
      customFields: {},
      externalIds: {},
      ...buildErasureTimes(erasure),
    }),
  },
  {
    model: Ticket,
    label: 'Ticket',
    idFields: ['id'],
    textFields: ['subject', 'tags', 'customFields'],
    eraseOwnRow: (_ticket, erasure) => ({
      subject: 'Erased ticket',
      customFields: {},
      hasFailedDelivery: false,
      ...buildErasureTimes(erasure),
    }),
  },
  {
    model: CampaignRecipient,
    label: 'Campaign email',
    idFields: ['leadId', 'contactId'],
    emailFields: ['email'],
    textFields: ['company', 'lastError'],
    eraseOwnRow: eraseRecipient,
  },
  {
    model: SequenceEnrollment,
    label: 'Sequence',
    idFields: ['parentId'],
    textFields: ['stepResults'],
    eraseOwnRow: ({ status }) =>
      status === 'active' ? { status: 'stopped', stopReason: 'deleted', nextStepAt: null } : {},
  },
  {
    model: Quote,
    label: 'Quote',
    idFields: ['id'],
    textFields: ['heading', 'terms', 'lineItems', 'answeredByName'],
    eraseOwnRow: eraseQuote,
  },
  {
    model: Survey,
    label: 'Survey',
    idFields: ['id'],
    textFields: ['comment'],
    eraseOwnRow: () => ({ comment: null }),
  },
  {
    model: Activity,
    label: 'Activity',
    idFields: ['id', 'parentId'],
    textFields: [...MESSAGE_FIELDS, 'event', 'location', 'guests', 'invitation'],
    eraseOwnRow: eraseActivity,
    eraseMention: redactActivity,
  },
  {
    model: TicketMessage,
    label: 'Ticket message',
    idFields: ['id', 'ticketId'],
    textFields: MESSAGE_FIELDS,
    eraseMention: redactMessage,
  },
  {
    model: Attachment,
    label: 'File',
    idFields: ['parentId'],
    searchSql: `concat_ws(' ', file_name,
      CASE WHEN content_type ~ '^(text|message)/' THEN encode(content, 'escape') END)`,
    getText: getFileText,
    pageSize: 100,
    eraseMention: redactFile,
  },
  {
    model: HeldMail,
    label: 'Held email',
    idFields: ['id'],
    textFields: ['name', 'subject', 'excerpt'],
  },
  { model: FormSubmission, label: 'Form submission', idFields: ['leadId'] },
  { model: Suppression, label: 'Do-not-email entry', emailFields: ['email'] },
  { model: BlockedSender, label: 'Blocked sender', emailFields: ['address'] },
];
