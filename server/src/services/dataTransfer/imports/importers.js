import { contactImporter } from './contactImporter.js';
import { leadImporter } from './leadImporter.js';
import { opportunityImporter } from './opportunityImporter.js';

/**
 * @typedef {object} ImportField A standard field that a column can be mapped to.
 * @property {string[]} aliases The headers that suggest it.
 * @property {'text' | 'number' | 'date'} [type] The default is "text".
 * @property {boolean} [isIdentifying] A mapping needs at least one such field.
 * @property {string} [permission] Needed to map it.
 *
 * @typedef {object} Importer
 * @property {string} entityName
 * @property {string} permission Needed to upload a file.
 * @property {Record<string, ImportField>} fields
 * @property {{ one: string, other: string }} [nouns] For the notification to the records' owners.
 * @property {boolean} [matchesOnlyByEmail] Batches without a common email can then run together.
 * @property {(entry: object) => void} validateEntry Adds the entity's own errors.
 * @property {(context: object, importRecord: object, entries: object[]) => Promise<Result[]>} importEntries
 *
 * @typedef {object} Result
 * @property {import('./rowEntries.js').Entry} entry
 * @property {object} record The values that the row gave.
 * @property {string} recordId `record.id` if it was created, else the id of what it duplicates.
 * @property {string} label
 * @property {string | null} [createdContactId]
 */

/** @type {Importer[]} */
export const IMPORTERS = [leadImporter, contactImporter, opportunityImporter];

export function findImporter(entityName) {
  return IMPORTERS.find((importer) => importer.entityName === entityName);
}
