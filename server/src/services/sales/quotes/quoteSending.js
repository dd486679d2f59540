import { ConflictError } from '../../../errors.js';
import { Quote } from '../../../models/Quote.js';
import { renderMailHtml } from '../../../views/render.js';
import { getVisibleRecord } from '../../core/access/visibleRecords.js';
import { storeAttachment } from '../../core/files/attachments.js';
import { assertExpectedVersion } from '../../core/records/expectedVersion.js';
import { findRecord, saveRecordChanges } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { queueMessage } from '../../mail/messages/outgoingMessages.js';
import { assertRecipientHasEmail, getRecipient } from '../../mail/messages/recipients.js';
import { quoteEntity } from './entities.js';
import { buildQuoteDocument, buildQuoteFile, loadQuoteHeading } from './quoteDocument.js';
import { isPastValidity } from './quoteExpiry.js';
import { generateQuoteLink } from './quoteLinks.js';
import { assertQuoteIsDraft, lockQuoteParent } from './quotes.js';

function assertQuoteSendable({ workspace }, quote) {
  if (quote.lineItems.length === 0) {
    throw new ConflictError('QUOTE_EMPTY', 'quote.lineItems must not be empty');
  }
  if (isPastValidity(workspace, quote)) {
    throw new ConflictError(
      'QUOTE_EXPIRED',
      `quote.validUntil must not be in the past, received ${quote.validUntil}`,
    );
  }
}

/** An accepted quote stays the record of what the customer agreed to. */
async function replacePreviousQuote(context, { replacesQuoteId: id }) {
  const previousQuote = id && (await findRecord(context, Quote, { id }, { lock: true }));
  if (previousQuote?.status === 'replaced') {
    throw new ConflictError('QUOTE_REPLACED', `Another revision replaced quote "${id}"`);
  }
  if (previousQuote && previousQuote.status !== 'accepted') {
    await saveRecordChanges(context, Quote, previousQuote, { status: 'replaced' });
  }
}

async function queueQuoteMail(context, parent, { quote, recipient, url }) {
  const quoteDocument = await buildQuoteDocument(context, quote);
  const { number, title, sellerName, total, validUntil } = quoteDocument;
  const subject = `Quote ${number} from ${sellerName}`;
  const validityText = validUntil ? ` It is valid until ${validUntil}.` : '';
  const body = `Here is our quote for ${title}. The total is ${total}.${validityText}`;
  const attachment = await storeAttachment(context, await buildQuoteFile(context, quote));

  await queueMessage(context, parent, {
    recipient,
    subject,
    body,
    text: `${body}\n\nReview and answer it here:\n${url}\n`,
    html: renderMailHtml('quoteMail', {
      ...quoteDocument,
      subject,
      senderName: sellerName,
      button: { label: 'Review and answer', url },
    }),
    attachmentIds: [attachment.id],
  });
}

export function sendQuote(requestContext, quoteId, expectedVersion) {
  return runInTransaction(requestContext, async (context) => {
    // A handover locks the opportunity before its quotes, so the same order prevents a deadlock.
    const parent = await lockQuoteParent(
      context,
      await getVisibleRecord(context, quoteEntity, quoteId),
    );
    const draft = await getVisibleRecord(context, quoteEntity, quoteId, { lock: true });
    assertQuoteIsDraft(draft);
    assertExpectedVersion(draft, expectedVersion);
    assertQuoteSendable(context, draft);
    const recipient = await getRecipient(context, parent);
    assertRecipientHasEmail(recipient);

    await replacePreviousQuote(context, draft);
    const { url, tokenHash } = generateQuoteLink();
    const quote = await saveRecordChanges(context, Quote, draft, {
      status: 'sent',
      sentAt: context.editedAt,
      heading: await loadQuoteHeading(context, draft),
      tokenHash,
    });
    await queueQuoteMail(context, parent, { quote, recipient, url });
    return quote;
  });
}
