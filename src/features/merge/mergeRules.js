import { listReferencesTo } from '../../api/entityDeclarations';
import { hasEmail, listEmails } from '../../utils/emails';
import { getNationalNumber, listPhones } from '../../utils/phones';
import { addTags } from '../../utils/tags';
import { getCustomFieldPath } from '../customFields/customFieldValues';

/**
 * @typedef {{ entity: string, recordType: object, survivor: object, duplicate: object,
 *   customFields: object[] }} Merge
 *
 * @typedef {object} MergeField
 * @property {string} path
 * @property {object} [customField]
 * @property {unknown[]} values The one value that is kept, or the survivor's and the duplicate's.
 */

function listDistinctValues(values) {
  return [...new Set(values.filter((value) => value != null && value !== ''))];
}

function listStandardFields({ recordType, survivor, duplicate }) {
  return recordType.merge.fields.map((path) => {
    const values = listDistinctValues([survivor[path], duplicate[path]]);
    // A converted lead's opportunity moves to the survivor, which therefore is converted too.
    const isConverted = path === 'status' && values.includes('converted');
    return { path, values: isConverted ? ['converted'] : values };
  });
}

/**
 * Lists the fields that have a value in either record.
 * @param {Merge} merge
 * @returns {MergeField[]}
 */
export function listMergeFields(merge) {
  const { survivor, duplicate, customFields } = merge;
  const tags = addTags(survivor.tags ?? [], duplicate.tags ?? []);

  return [
    ...listStandardFields(merge),
    { path: 'tags', values: tags.length > 0 ? [tags] : [] },
    ...customFields.map((customField) => ({
      path: getCustomFieldPath(customField),
      customField,
      values: listDistinctValues(
        [survivor, duplicate].map((record) => record.customFields?.[customField.id]),
      ),
    })),
  ].filter(({ values }) => values.length > 0);
}

/** @param {MergeField} field */
export function hasConflict({ values }) {
  return values.length > 1;
}

/** A contact that is named by its email address takes the duplicate's name by default. */
export function listDefaultFieldsFromDuplicate({ survivor, duplicate }) {
  return hasEmail(survivor, survivor.name) && !hasEmail(duplicate, duplicate.name) ? ['name'] : [];
}

function listOtherAddresses(mainAddress, addresses, getKey) {
  const keys = addresses.map(getKey);
  const mainKey = mainAddress && getKey(mainAddress);
  return addresses.filter(
    (_address, index) => keys[index] !== mainKey && keys.indexOf(keys[index]) === index,
  );
}

function collectOtherAddresses({ survivor, duplicate }, { email, phone }) {
  const people = [survivor, duplicate];
  return {
    otherEmails: listOtherAddresses(email, people.flatMap(listEmails), (address) =>
      address.toLowerCase(),
    ),
    otherPhones: listOtherAddresses(phone, people.flatMap(listPhones), getNationalNumber),
  };
}

function buildSurvivorValues(merge, fieldsFromDuplicate) {
  const survivorValues = { id: merge.survivor.id, customFields: {} };

  for (const { path, customField, values } of listMergeFields(merge)) {
    const value = fieldsFromDuplicate.includes(path) ? values.at(-1) : values[0];
    if (customField) {
      survivorValues.customFields[customField.id] = value;
    } else {
      survivorValues[path] = value;
    }
  }
  return merge.recordType.merge.hasOtherAddresses
    ? { ...survivorValues, ...collectOtherAddresses(merge, survivorValues) }
    : survivorValues;
}

function listReferenceEffects({ entity, survivor, duplicate }, listCachedRecords) {
  return listReferencesTo(entity).flatMap(({ entity: otherEntity, field }) =>
    listCachedRecords(otherEntity)
      .filter((record) => record[field] === duplicate.id)
      .map(({ id }) => ({
        entity: otherEntity,
        op: 'update',
        payload: { id, [field]: survivor.id },
      })),
  );
}

/** Lists the changes that screens show until the server has applied the merge. */
export function listMergeEffects(merge, fieldsFromDuplicate, listCachedRecords) {
  const { entity, duplicate } = merge;
  return [
    { entity, op: 'update', payload: buildSurvivorValues(merge, fieldsFromDuplicate) },
    { entity, op: 'delete', payload: { id: duplicate.id } },
    ...listReferenceEffects(merge, listCachedRecords),
  ];
}
