import Big from 'big.js';
import { pick } from 'es-toolkit';
import { ConflictError, NotFoundError, ValidationError } from '../../../errors.js';
import { Quote } from '../../../models/Quote.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { normalizeRecordValues, normalizeValues } from '../../core/records/normalization.js';
import {
  countRecords,
  deleteRecords,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { lockEditableParent } from '../../core/timeline/activities.js';
import { getCurrencyDigits } from '../../core/workspaces/workspaceCurrency.js';
import { calculateQuoteTotals } from './quoteTotals.js';

const FIRST_QUOTE_NUMBER = 1001;

export function formatQuoteNumber({ number }) {
  return `Q-${number}`;
}

/** An opportunity's amount has two decimals in every currency. */
export function toOpportunityAmount({ subtotalAmount }) {
  return Big(subtotalAmount).toFixed(2, Big.roundHalfUp);
}

export function lockQuoteParent(context, { opportunityId }) {
  return lockEditableParent(context, { parentType: 'opportunity', parentId: opportunityId });
}

export function assertQuoteIsDraft({ status }) {
  if (status !== 'draft') {
    throw new ConflictError('QUOTE_FROZEN', `quote.status must be "draft", received "${status}"`);
  }
}

function buildLineValues({ workspace }, inputs) {
  const lineItems = inputs.map(normalizeValues);
  const totals = calculateQuoteTotals(lineItems, getCurrencyDigits(workspace.currency));
  if (!matchesSchema('Amount', toOpportunityAmount(totals))) {
    throw new ValidationError(
      'QUOTE_TOO_LARGE',
      'lineItems',
      `subtotalAmount must have at most 10 integer digits, received ${totals.subtotalAmount}`,
    );
  }
  return { lineItems, ...pick(totals, ['subtotalAmount', 'taxAmount', 'totalAmount']) };
}

async function allocateQuoteNumber(context) {
  const [{ number }] = await queryRows(
    context,
    `INSERT INTO quote_counters AS stored VALUES ($workspaceId, ${FIRST_QUOTE_NUMBER})
     ON CONFLICT (workspace_id) DO UPDATE SET last_number = stored.last_number + 1
     RETURNING last_number AS number`,
  );
  return number;
}

async function assertReplacedQuoteExists(context, { replacesQuoteId: id, opportunityId }) {
  if (id && (await countRecords(context, Quote, { id, opportunityId })) === 0) {
    throw new NotFoundError(`Opportunity "${opportunityId}" has no quote "${id}"`);
  }
}

export async function createQuote(context, input) {
  const { record: opportunity } = await lockQuoteParent(context, input);
  await assertReplacedQuoteExists(context, input);

  return insertRecord(context, Quote, {
    ...normalizeRecordValues(Quote, input),
    ...buildLineValues(context, input.lineItems ?? []),
    parentOwnerId: opportunity.ownerId,
    number: await allocateQuoteNumber(context),
  });
}

export function updateQuote(context, quote, changes) {
  assertQuoteIsDraft(quote);
  return saveRecordChanges(context, Quote, quote, {
    ...normalizeRecordValues(Quote, changes),
    ...(changes.lineItems && buildLineValues(context, changes.lineItems)),
  });
}

export async function deleteQuote(context, quote) {
  assertQuoteIsDraft(quote);
  await deleteRecords(context, Quote, { id: quote.id });
}
