import { omit } from 'es-toolkit';
import { Activity } from '../../../models/Activity.js';
import { Attachment } from '../../../models/Attachment.js';
import { Company } from '../../../models/Company.js';
import { Contact } from '../../../models/Contact.js';
import { OutgoingMail } from '../../../models/OutgoingMail.js';
import { RecordAlias } from '../../../models/RecordAlias.js';
import { SpamRecord } from '../../../models/SpamRecord.js';
import { Survey } from '../../../models/Survey.js';
import { Ticket } from '../../../models/Ticket.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import { copyContent } from '../../core/files/fileContents.js';
import {
  findRecord,
  findRecordByEmail,
  findRecords,
  getRecord,
  insertRecord,
  updateRecords,
} from '../../core/records/recordStore.js';

// A spam ticket's rows leave their tables, so no list, count or report has to exclude them.

// Each model follows those that it refers to.
const CHILD_MODELS = [TicketMessage, OutgoingMail, Survey, Activity, Attachment];

const WITHOUT_CONTENT = { attributes: { exclude: ['content'] } };

async function listIds(context, model, where) {
  const rows = await findRecords(context, model, where, { attributes: ['id'] });
  return rows.map((row) => row.id);
}

async function archiveRow(context, heldMailId, model, id) {
  const fields = await getRecord(context, model, id, WITHOUT_CONTENT);
  const { tableName } = model;
  const spamRecord = await insertRecord(context, SpamRecord, { heldMailId, tableName, fields });
  if (model === Attachment) {
    await copyContent(context, { model, id }, { model: SpamRecord, id: spamRecord.id });
  }
}

/** Copies the ticket, its contact and its children, one row at a time because a row can be large. */
export async function archiveTicket(context, heldMailId, ticket) {
  async function archiveRows(model, where) {
    const ids = await listIds(context, model, where);
    for (const id of ids) {
      await archiveRow(context, heldMailId, model, id);
    }
    return ids;
  }

  await archiveRows(Contact, { id: ticket.contactId });
  await archiveRows(Ticket, { id: ticket.id });
  await archiveRows(Survey, { ticketId: ticket.id });
  const messageIds = await archiveRows(TicketMessage, { ticketId: ticket.id });
  const activityIds = await archiveRows(Activity, { parentType: 'ticket', parentId: ticket.id });
  await archiveRows(OutgoingMail, { ticketMessageId: messageIds });
  await archiveRows(Attachment, { parentId: [ticket.id, ...messageIds, ...activityIds] });
}

/** Follows a merge, and returns null for a deleted record. */
async function findCurrentId(context, model, id) {
  const alias = await findRecord(context, RecordAlias, { id });
  const record = await findRecord(context, model, { id: alias?.recordId ?? id });
  return record?.id ?? null;
}

/** Custom field values are not validated again: a choice can have lost an option. */
async function restoreLinkedRecord(context, model, { customFields, ...fields }) {
  const companyId = await findCurrentId(context, Company, fields.companyId);
  const { id } = await insertRecord(context, model, { ...fields, companyId });
  await updateRecords(context, model, { id }, { customFields });
  return id;
}

async function restoreContact(context, contact) {
  return (
    (await findCurrentId(context, Contact, contact.id)) ??
    (await findRecordByEmail(context, Contact, contact.email))?.id ??
    restoreLinkedRecord(context, Contact, omit(contact, ['leadId', 'importId']))
  );
}

async function restoreRow(context, model, spamRecordId) {
  const { fields } = await getRecord(context, SpamRecord, spamRecordId, WITHOUT_CONTENT);
  if (model !== Attachment) {
    await insertRecord(context, model, fields);
    return;
  }
  await insertRecord(context, model, { ...fields, content: Buffer.alloc(0) });
  await copyContent(context, { model: SpamRecord, id: spamRecordId }, { model, id: fields.id });
}

export async function restoreTicket(context, heldMailId) {
  const loadFields = async ({ tableName }) =>
    (await findRecord(context, SpamRecord, { heldMailId, tableName })).fields;

  const contactId = await restoreContact(context, await loadFields(Contact));
  await restoreLinkedRecord(context, Ticket, { ...(await loadFields(Ticket)), contactId });

  for (const model of CHILD_MODELS) {
    const { tableName } = model;
    for (const id of await listIds(context, SpamRecord, { heldMailId, tableName })) {
      await restoreRow(context, model, id);
    }
  }
}
