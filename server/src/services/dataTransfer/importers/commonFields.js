import { splitListItems } from '../../core/text/spreadsheetText.js';
import { listAssignableMembers } from '../../core/workspaces/memberLookup.js';
import { isMissingValue, truncateText } from '../importRows/rowEntries.js';
import { suggestByPattern, suggestMember } from '../importRows/valueSuggestions.js';
import { HEADER_ALIASES, splitWords } from './headerAliases.js';

/** A spreadsheet has cut the digits of such a phone number or id. */
export const ROUNDED_NUMBER_PATTERN = /^\d(?:[.,]\d+)?E\+\d+$/i;

const MAX_ADDRESS_LENGTH = 1000;

// Google labels every contact "* myContacts".
const SYSTEM_LABEL_PATTERN = /^\* (?:my ?contacts|starred)$/i;

/** A field for the id that a record has in the tool that wrote the file. */
export function buildIdField(aliases) {
  return {
    aliases,
    splitCell: (text) => (isMissingValue(text) || ROUNDED_NUMBER_PATTERN.test(text) ? [] : [text]),
  };
}

/** The row's own id. "ID" counts only as a whole header: "Person - ID" is not a deal's. */
export function buildSourceIdField(aliasText) {
  return {
    ...buildIdField(splitWords(aliasText)),
    fallbackAliases: splitWords('id recordid externalid'),
  };
}

export function buildCreatedAtField(aliasText) {
  return {
    aliases: [...HEADER_ALIASES.createdAt, ...splitWords(aliasText)],
    type: 'date',
    hasTime: true,
    warningCode: 'UNREADABLE_DATE',
  };
}

/** @param {string} memberPermission Selects the members who can be chosen. */
export function buildMemberField(memberPermission, aliases = HEADER_ALIASES.owner) {
  return {
    aliases,
    async listOptions(context) {
      const members = await listAssignableMembers(context, memberPermission);
      return members.map(({ id, displayName, email }) => ({
        value: id,
        label: displayName,
        email,
      }));
    },
    suggestValue: suggestMember,
    warningCode: 'UNKNOWN_OWNER',
  };
}

/** @param {Record<string, RegExp>} patternByValue See suggestByPattern. */
export function buildEnumField(aliasText, patternByValue, warningCode) {
  return {
    aliases: splitWords(aliasText),
    listOptions: () => Object.keys(patternByValue).map((value) => ({ value })),
    suggestValue: (text) => suggestByPattern(text, patternByValue),
    warningCode,
  };
}

export const TAGS_FIELD = {
  aliases: HEADER_ALIASES.tags,
  isRepeatable: true,
  splitCell: (text) => splitListItems(text).filter((tag) => !SYSTEM_LABEL_PATTERN.test(tag)),
};

export const NOTE_FIELD = { aliases: splitWords('note notes comments description'), isNote: true };

export const ADDRESS_FIELD = {
  aliases: HEADER_ALIASES.address,
  isRepeatable: true,
  maxLength: Infinity,
  splitCell: (text) => (isMissingValue(text) ? [] : [text]),
};

/** Joins a row's address cells, without the parts that a whole address among them repeats. */
export function readAddress(entry) {
  const parts = entry.values.address;
  const address = parts
    ?.filter((part) => !parts.some((other) => other !== part && other.includes(`, ${part}`)))
    .join(', ');

  if (address?.length > MAX_ADDRESS_LENGTH) {
    entry.warnings.push({ code: 'VALUE_SHORTENED', ...entry.sources.address });
    entry.unusedValues.push({ name: entry.sources.address.column, value: address });
  }
  return address && truncateText(address, MAX_ADDRESS_LENGTH);
}
