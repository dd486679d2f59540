import { isPlainObject, mapValues, omit, pick, uniq } from 'es-toolkit';
import { assertPermission } from '../../core/access/permissions.js';
import { recordAuditEvent } from '../../core/history/auditEvents.js';
import { listSchemaProperties } from '../../core/records/contractSchemas.js';
import { findEntityByModel } from '../../core/records/entityRegistry.js';
import { PERSONAL_TABLES } from './personalTables.js';
import { identifyPerson } from './personIdentity.js';
import { createRedactor, listStrings } from './redaction.js';
import { getRowText, scanTablePage } from './tableScan.js';

/**
 * @typedef {object} ExportItem
 * @property {string} source The table.
 * @property {string} label
 * @property {object} [values] A row of the person's own. A file has its `content` in Base64.
 * @property {string[]} [excerpts] The lines of someone else's row that mention them.
 */

// The trash and the spam archive hold whole rows, with their tokens.
const INTERNAL_FIELDS = ['fieldEdits', 'token', 'tokenHash', 'version', 'workspaceId'];

function toExportValue(value) {
  if (Buffer.isBuffer(value)) {
    return value.toString('base64');
  }
  if (value instanceof Date) {
    return value.toISOString();
  }
  if (Array.isArray(value)) {
    return value.map(toExportValue);
  }
  return isPlainObject(value) ? mapValues(omit(value, INTERNAL_FIELDS), toExportValue) : value;
}

function describeMatch(table, { redactor }, { row, isOwn }) {
  if (!isOwn) {
    const lines = listStrings(getRowText(table, row)).flatMap((text) => text.split(/\r?\n/));
    return { excerpts: uniq(lines.filter(redactor.isMentionedIn)) };
  }
  const entity = findEntityByModel(table.model);
  return {
    values: toExportValue(entity ? pick(row, listSchemaProperties(entity.schemaName)) : row),
  };
}

async function* generateItems(context, subject) {
  for (const table of PERSONAL_TABLES) {
    const heading = { source: table.model.tableName, label: table.label };

    let page;
    do {
      page = await scanTablePage(context, table, subject, page?.lastKey);
      for await (const match of page.matches) {
        yield { ...heading, ...describeMatch(table, subject, match) };
      }
    } while (page.lastKey);
  }
}

/**
 * Reads the rows that an erasure would change.
 * @returns {Promise<{ emails: string[], items: AsyncIterable<ExportItem> }>} Rows load as read.
 */
export async function exportPerson(context, personKey) {
  assertPermission(context, 'privacy.manage');

  const { person, people } = await identifyPerson(context, personKey);
  await recordAuditEvent(context, { entity: 'people', op: 'export', recordId: people[0]?.id });

  const items = generateItems(context, { person, redactor: createRedactor(person) });
  return { emails: person.emails, items };
}
