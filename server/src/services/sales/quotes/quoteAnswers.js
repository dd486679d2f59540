import { ApiError, ConflictError, ValidationError } from '../../../errors.js';
import { Quote } from '../../../models/Quote.js';
import { notifyResponsibleMembers } from '../../core/notifications/notifications.js';
import { assertMatchesSchema } from '../../core/records/contractSchemas.js';
import { getRecord, saveRecordChanges } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { addTimelineEvent } from '../../core/timeline/activities.js';
import { updateOpportunity } from '../opportunities/opportunities.js';
import { getQuoteStatus } from './quoteExpiry.js';
import { assertQuoteNotReplaced } from './quoteLinks.js';
import { formatQuoteNumber, lockQuoteParent, toOpportunityAmount } from './quotes.js';

const STATUS_BY_DECISION = { accept: 'accepted', decline: 'declined' };
const EVENT_TYPE_BY_STATUS = { accepted: 'quote_accepted', declined: 'quote_declined' };

function assertAnswerValid(answer) {
  assertMatchesSchema('QuoteAnswer', answer);
  if (answer.decision === 'accept' && !answer.name) {
    throw new ValidationError(
      'VALIDATION_FAILED',
      'name',
      'name is required when decision is "accept"',
    );
  }
}

function assertQuoteAnswerable({ workspace }, quote) {
  assertQuoteNotReplaced(quote);

  const status = getQuoteStatus(workspace, quote);
  if (status === 'expired') {
    throw new ApiError(410, 'QUOTE_EXPIRED', `quote.validUntil was ${quote.validUntil}`);
  }
  if (status !== 'sent') {
    throw new ConflictError(
      'QUOTE_ALREADY_ANSWERED',
      `quote.status must be "sent", received "${status}"`,
    );
  }
}

async function reportAnswer(context, parent, quote) {
  const type = EVENT_TYPE_BY_STATUS[quote.status];
  const { id, title, ownerId } = parent.record;

  await addTimelineEvent(context, parent, {
    event: { type, quoteNumber: formatQuoteNumber(quote) },
    body: quote.answeredByName ?? '',
  });
  await notifyResponsibleMembers(
    context,
    { memberIds: [ownerId], permission: 'opportunities.assign' },
    { kind: type, title, parentType: parent.type, parentId: id },
  );
}

/** Returns the answered quote. Repeating the recorded decision changes nothing. */
export function answerQuote(linkContext, linkedQuote, answer) {
  assertAnswerValid(answer);
  const status = STATUS_BY_DECISION[answer.decision];

  return runInTransaction(linkContext, async (context) => {
    const parent = await lockQuoteParent(context, linkedQuote);
    const storedQuote = await getRecord(context, Quote, linkedQuote.id, { lock: true });
    if (storedQuote.status === status) {
      return storedQuote;
    }
    assertQuoteAnswerable(context, storedQuote);

    const quote = await saveRecordChanges(context, Quote, storedQuote, {
      status,
      answeredAt: context.editedAt,
      answeredByName: answer.name || null,
    });
    if (status === 'accepted') {
      await updateOpportunity(context, parent.record, { amount: toOpportunityAmount(quote) });
    }
    await reportAnswer(context, parent, quote);
    return quote;
  });
}
