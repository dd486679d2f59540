import { col, fn, Op, where } from 'sequelize';
import { matchPeopleByEmail } from '../../core/people/personLookup.js';
import { isSamePhoneNumber } from '../../core/text/phoneNumbers.js';
import { findEntityByParentType } from '../../core/records/entityRegistry.js';
import { toComparableText } from '../../core/records/normalization.js';
import { findRecords } from '../../core/records/recordStore.js';
import { listRecordIdsBySourceId } from '../sourceIds/sourceIds.js';
import { isSameName } from './importedPeople.js';
import { findLinks } from './links.js';
import { getRecordName, RECORD_TYPES } from './recordTypes.js';

function isSameText(firstText, secondText) {
  return toComparableText(firstText) === toComparableText(secondText);
}

function hasSameName(record, values) {
  return isSameText(getRecordName(record), getRecordName(values));
}

function listValues(valueSets, field) {
  return valueSets.flatMap((values) => values[field] ?? []);
}

function isSamePersonWithoutEmail(record, values) {
  return (
    !record.email &&
    !values.email &&
    hasSameName(record, values) &&
    isSameText(record.company, values.company) &&
    (record.phone === values.phone || isSamePhoneNumber(record.phone, values.phone))
  );
}

function definePersonMatcher(nameField) {
  return {
    buildCondition(valueSets) {
      const people = valueSets.filter((values) => !values.email);
      const names = people.map((values) => values[nameField] ?? getRecordName(values));
      const company = { [Op.or]: [null, { [Op.in]: listValues(people, 'company') }] };
      return names.length > 0 && { email: null, [nameField]: names, company };
    },
    rules: [isSamePersonWithoutEmail],
  };
}

function hasSameTerms(record, { title, amount, closeDate = record.closeDate }) {
  return record.title === title && record.amount === amount && record.closeDate === closeDate;
}

function hasSameDomain(record, { domain }) {
  return record.domain === domain;
}

/** `buildCondition` selects the candidates, and `rules` are in order of preference. */
const MATCHER_BY_RECORD_TYPE = {
  company: {
    buildCondition: (valueSets) => ({
      [Op.or]: [
        { domain: listValues(valueSets, 'domain') },
        where(fn('lower', col('name')), {
          [Op.in]: listValues(valueSets, 'name').map(toComparableText),
        }),
      ],
    }),
    rules: [
      (record, values) => hasSameDomain(record, values) && hasSameName(record, values),
      hasSameName,
      hasSameDomain,
    ],
  },
  contact: definePersonMatcher('name'),
  lead: definePersonMatcher('lastName'),
  opportunity: {
    buildCondition: (valueSets) => ({
      title: listValues(valueSets, 'title'),
      amount: listValues(valueSets, 'amount'),
    }),
    rules: [
      (record, values) => hasSameTerms(record, values) && record.contactId === values.contactId,
      // A file without contacts gives its deals one that the vendor does not know.
      (record, values, linkedIds) =>
        hasSameTerms(record, values) && !linkedIds.has(record.contactId),
    ],
  },
};

/** True when the create request of `link`, interrupted before its response, made these values. */
export function isCreateResult({ syncedValues }, values) {
  return (
    (hasSameName(syncedValues, values) ||
      (Boolean(values.name) && isSameName(values, syncedValues))) &&
    isSameText(syncedValues.email, values.email) &&
    syncedValues.amount === values.amount
  );
}

async function findCandidates(context, recordType, valueSets, ids) {
  const { model } = RECORD_TYPES[recordType];
  const condition =
    valueSets.length > 0 && MATCHER_BY_RECORD_TYPE[recordType].buildCondition(valueSets);
  const options = { order: ['id'], lock: true };
  return [
    ...(ids.length > 0 ? await findRecords(context, model, { id: ids }, options) : []),
    ...(condition ? await findRecords(context, model, condition, options) : []),
  ];
}

async function listIdsByEmail(context, recordType, valueSets) {
  const emails = valueSets.map((values) => values.email);
  if (!emails.some(Boolean)) {
    return [];
  }
  const matches = await matchPeopleByEmail(context, RECORD_TYPES[recordType].model, emails);
  return matches.map((match) => match.storedId);
}

/**
 * Finds the stored record of each unlinked vendor record: by email, by the id in an imported file,
 * then by its values. Only a match by email can name a record that is already linked.
 * @returns {Promise<object[]>} The entries, each match with its locked `record`, that record's
 *   `recordLink`, and `isSameSource` when a file gave the record the vendor's id.
 */
export async function matchRecords(context, recordType, entries) {
  if (entries.length === 0) {
    return [];
  }
  const valueSets = entries.map((entry) => entry.values);
  const emailIds = await listIdsByEmail(context, recordType, valueSets);
  const idsBySourceId = await listRecordIdsBySourceId(
    context,
    findEntityByParentType(recordType).name,
    entries.map((entry) => entry.vendorRecord.externalId),
  );
  const knownIds = [...emailIds, ...idsBySourceId.values()].flat().filter(Boolean);
  const candidates = await findCandidates(context, recordType, valueSets, knownIds);
  if (candidates.length === 0) {
    return entries;
  }

  const recordIds = [...listValues(candidates, 'id'), ...listValues(candidates, 'contactId')];
  const links = await findLinks(context, { recordId: recordIds });
  const linkedIds = new Set([...listValues(links, 'recordId'), ...emailIds]);
  const matches = entries.map((entry, index) => ({
    ...entry,
    record: candidates.find(({ id }) => id === emailIds[index]),
    recordLink: links.find(({ recordId }) => recordId === emailIds[index]),
  }));

  const hasSourceId = (record, { vendorRecord }) =>
    idsBySourceId.get(vendorRecord.externalId).includes(record?.id);
  // Two tools can use the same id, so the name must agree too.
  const isSourceMatch = (record, match) =>
    hasSourceId(record, match) && hasSameName(record, match.values);
  const valueRules = MATCHER_BY_RECORD_TYPE[recordType].rules.map(
    (rule) => (record, match) => rule(record, match.values, linkedIds),
  );

  for (const rule of [isSourceMatch, ...valueRules]) {
    for (const match of matches.filter(({ record }) => !record)) {
      match.record = candidates.find((record) => !linkedIds.has(record.id) && rule(record, match));
      linkedIds.add(match.record?.id);
    }
  }
  return matches.map((match) => ({ ...match, isSameSource: hasSourceId(match.record, match) }));
}
