import { activityImporter } from './activityImporter.js';
import { companyImporter } from './companyImporter.js';
import { contactImporter } from './contactImporter.js';
import { leadImporter } from './leadImporter.js';
import { opportunityImporter } from './opportunityImporter.js';
import { productImporter } from './productImporter.js';
import { suppressionImporter } from './suppressionImporter.js';

/**
 * A standard field that a column can be mapped to. The fields `sourceId`, `createdAt`, `owner`,
 * `tags` and those of opt-outs work alike in every importer that has them.
 * @typedef {object} ImportField
 * @property {string[]} aliases The headers that suggest it.
 * @property {RegExp} [headerPattern] Matches further aliases.
 * @property {string[]} [fallbackAliases] Whole headers that suggest it when no column has an alias.
 * @property {'text' | 'number' | 'date'} [type] The default is "text".
 * @property {boolean} [hasTime] A date's value is an instant.
 * @property {boolean} [isIdentifying] A mapping needs at least one such field.
 * @property {boolean} [isRepeatable] Its value is the array of what all its columns have.
 * @property {boolean} [isNote] Its cells go in a note on the record.
 * @property {number} [maxLength]
 * @property {(text: string) => string[]} [splitCell]
 * @property {(context: object) => Promise<ValueOption[]>} [listOptions] What its texts map to.
 * @property {(text: string, options: ValueOption[]) => string | undefined} [suggestValue]
 * @property {string} [warningCode] Reports a cell that cannot be read, and keeps the row.
 * @property {string} [permission] Needed to map it.
 *
 * @typedef {import('../importRows/valueSuggestions.js').ValueOption} ValueOption
 */

/**
 * A valid row in a batch's transaction.
 * @typedef {object} Draft
 * @property {import('../importRows/rowEntries.js').Entry} entry
 * @property {string} id The id of its record, if it creates one.
 * @property {object} values The record's values that the row has.
 * @property {string[]} identityFields The importer's, unless linkDrafts changes them.
 * @property {string} [duplicateId] The stored or earlier record that it matches.
 * @property {object} [newValues] For createRecords: `values` with the id and the defaults.
 */

/**
 * @typedef {object} Importer
 * @property {string} entityName
 * @property {string} permission Needed to upload a file.
 * @property {Record<string, ImportField>} fields
 * @property {(entry: object, file: { workspace: object, mapping: object, today: string }) => object} readValues
 *   Returns the record's values, undefined where the row has none, and adds the row's issues.
 * @property {(values: object) => object} [buildDefaults] Every field that `readValues` can omit.
 * @property {(context: object, drafts: Draft[]) => Promise<void>} [linkDrafts] Resolves references.
 * @property {string[]} [identityFields] They confirm a match by id. The first is the strongest.
 * @property {(context: object, drafts: Draft[]) => Promise<void>} [matchUniqueValues] Sets
 *   `duplicateId` by a value that no two records have, such as an email address.
 * @property {{ fields: string[], nullField?: string }} [matchKey] The values by which a row matches
 *   a record from before the import. Needs a build_match_key index, partial on `nullField`.
 * @property {(context: object, drafts: Draft[], importRecord: object) => Promise<object[]>} [createRecords]
 *   By default it inserts each `newValues`.
 * @property {string[]} [updatableFields] What a row can change in the record that it matches.
 * @property {Function} [updateRecord] By default the entity's `update` operation.
 * @property {(record: object) => string} [getLabel] By default the entity's `getTitle`.
 * @property {{ one: string, other: string }} [nouns] With them, each owner gets a notification.
 * @property {string} [undoCondition] SQL that a record must meet for an undo to delete it.
 * @property {boolean} [allowsConcurrentBatches] Its only unique values are email addresses.
 */

/** @type {Importer[]} */
export const IMPORTERS = [
  leadImporter,
  contactImporter,
  companyImporter,
  opportunityImporter,
  activityImporter,
  suppressionImporter,
  productImporter,
];

export function findImporter(entityName) {
  return IMPORTERS.find((importer) => importer.entityName === entityName);
}
