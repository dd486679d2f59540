import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { HistoryEntry } from '../../../models/HistoryEntry.js';
import { Import } from '../../../models/Import.js';
import { ImportChunk } from '../../../models/ImportChunk.js';
import { ImportRow } from '../../../models/ImportRow.js';
import { InboundMail } from '../../../models/InboundMail.js';
import { IntegrationLink } from '../../../models/IntegrationLink.js';
import { Notification } from '../../../models/Notification.js';
import { OutgoingMail } from '../../../models/OutgoingMail.js';
import { SkippedRecord } from '../../../models/SkippedRecord.js';
import { SourceId } from '../../../models/SourceId.js';
import { SpamRecord } from '../../../models/SpamRecord.js';
import { TrashBatch } from '../../../models/TrashBatch.js';
import { TrashEntry } from '../../../models/TrashEntry.js';
import { WebhookDelivery } from '../../../models/WebhookDelivery.js';
import { WorkflowEvent } from '../../../models/WorkflowEvent.js';
import { WorkflowRun } from '../../../models/WorkflowRun.js';
import { ERASED_TEXT } from './redaction.js';

/** The history of the person's own records keeps only these, which reports and deals show. */
const ANONYMOUS_FIELDS = [
  'amount',
  'assigneeId',
  'closeDate',
  'kind',
  'number',
  'ownerId',
  'priority',
  'rating',
  'source',
  'stageId',
  'status',
  'totalAmount',
  'type',
];

/** These hold single cells of a file, and only a screen reads them. */
const IMPORT_SAMPLE_FIELDS = ['columns', 'preview', 'skippedLines', 'encodingSamples'];

const deleteRow = () => null;
const keepRow = () => ({});

/** A row of a file is the person's own when a cell is their address. */
function redactCells(cells, { redactor }) {
  if (cells.some(redactor.isOwnAddress)) {
    return cells.map(() => '');
  }
  // A mention that remains is their name in two cells.
  const redactedCells = redactor.redactMentions(cells);
  return redactor.isMentionedIn(redactedCells) ? redactor.redactOwnValue(cells) : redactedCells;
}

function redactImportChunk({ rowsJson }, erasure) {
  const rows = JSON.parse(rowsJson).map((row) => ({
    ...row,
    cells: redactCells(row.cells, erasure),
  }));
  return { rowsJson: JSON.stringify(rows) };
}

/** The link keeps its vendor id, so that the vendor's record is never imported again. */
function eraseLink({ recordType, externalId }) {
  if (!externalId || recordType === 'company_contact') {
    return null;
  }
  return { recordId: randomUUID(), syncedValues: {}, unsentValues: {}, isErased: true };
}

function redactTrashBatch({ rows }, { person, redactor }) {
  const ownIds = new Set(person.recordIds);
  const otherRows = rows.filter(({ id }) => !ownIds.has(id));
  return otherRows.length > 0 ? { rows: redactor.redactMentions(otherRows) } : null;
}

function redactDelivery({ body }, { redactor }) {
  const event = JSON.parse(body);
  return { body: JSON.stringify({ ...event, data: redactor.redactMentions(event.data) }) };
}

function eraseHistoryValues({ oldValues, newValues }) {
  return {
    oldValues: oldValues && pick(oldValues, ANONYMOUS_FIELDS),
    newValues: newValues && pick(newValues, ANONYMOUS_FIELDS),
  };
}

/**
 * Where the server keeps copies. Webhook deliveries and the history are last, because erasing the
 * other tables adds rows to them.
 * @type {import('./personalTables.js').PersonalTable[]}
 */
export const COPY_TABLES = [
  { model: Notification, label: 'Notification', idFields: ['parentId'], textFields: ['title'] },
  { model: WorkflowEvent, label: 'Workflow event', idFields: ['parentId'] },
  {
    model: WorkflowRun,
    label: 'Workflow run',
    idFields: ['parentId'],
    textFields: ['steps'],
    eraseOwnRow: keepRow,
  },
  {
    model: InboundMail,
    label: 'Received email',
    idFields: ['id'],
    emailFields: ['envelopeSender'],
    textFields: ['content', 'lastError'],
    searchSql: "concat_ws(' ', encode(content, 'escape'), last_error)",
    pageSize: 100,
  },
  {
    model: OutgoingMail,
    label: 'Sent email',
    idFields: ['activityId', 'ticketMessageId'],
    ownRowSql: "lower(message #>> '{to,0,address}') = ANY($emails::text[])",
    textFields: ['message', 'lastError', 'deferredRecipients'],
    // HTML and calendar files can split or encode a name, so only unsent mail is worth keeping.
    eraseMention: ({ status }) => (status === 'queued' ? {} : null),
  },
  {
    model: SpamRecord,
    label: 'Spam',
    ownRowSql: "ARRAY[fields ->> 'id', fields ->> 'parentId']::uuid[] && $recordIds::uuid[]",
    textFields: ['fields'],
  },
  {
    model: Import,
    label: 'Imported file',
    textFields: ['fileName', 'valueMappings', 'tag', ...IMPORT_SAMPLE_FIELDS],
    eraseMention: (row, { redactor }) => redactor.redactOwnValue(pick(row, IMPORT_SAMPLE_FIELDS)),
  },
  {
    model: ImportChunk,
    label: 'Imported file',
    searchSql: 'rows_json',
    getText: ({ rowsJson }) => JSON.parse(rowsJson),
    pageSize: 20,
    eraseMention: redactImportChunk,
  },
  {
    model: ImportRow,
    label: 'Imported row',
    idFields: ['recordId', 'createdContactId'],
    textFields: ['label', 'issues', 'rejectedCells', 'changes'],
    eraseOwnRow: ({ changes, issues }) => ({
      label: ERASED_TEXT,
      issues: issues.map((issue) => ({ ...issue, value: issue.value && ERASED_TEXT })),
      changes: changes && { before: {}, after: {} },
    }),
    eraseMention: ({ label, rejectedCells }, erasure) => ({
      label: erasure.redactor.redactSharedText(label),
      rejectedCells: rejectedCells && redactCells(rejectedCells, erasure),
    }),
  },
  {
    model: SourceId,
    label: 'Id in another tool',
    idFields: ['recordId'],
    textFields: ['sourceId'],
    eraseMention: deleteRow,
  },
  {
    model: IntegrationLink,
    label: 'Sales tool link',
    idFields: ['recordId'],
    textFields: ['syncedValues', 'unsentValues'],
    eraseOwnRow: eraseLink,
  },
  {
    model: SkippedRecord,
    label: 'Skipped sales tool record',
    idFields: ['recordId'],
    textFields: ['name', 'detail'],
    eraseMention: deleteRow,
  },
  {
    model: TrashBatch,
    label: 'Trash',
    idFields: ['entryId'],
    textFields: ['rows'],
    pageSize: 100,
    eraseMention: redactTrashBatch,
  },
  {
    model: TrashEntry,
    label: 'Trash',
    idFields: ['id'],
    textFields: ['title', 'contactName', 'fields'],
  },
  {
    model: WebhookDelivery,
    label: 'Webhook delivery',
    idFields: ['recordId'],
    searchSql: 'body',
    getText: ({ body }) => JSON.parse(body),
    // The erasure's own events are anonymous, and tell the receivers about it.
    eraseOwnRow: (delivery, erasure) =>
      delivery.createdAt < erasure.erasedAt ? null : redactDelivery(delivery, erasure),
    eraseMention: redactDelivery,
  },
  {
    model: HistoryEntry,
    label: 'Change',
    idFields: ['recordId'],
    // Held mail expires without a deletion in the history.
    ownRowSql: "lower(coalesce(new_values, old_values) ->> 'address') = ANY($emails::text[])",
    textFields: ['oldValues', 'newValues'],
    eraseOwnRow: eraseHistoryValues,
  },
];
