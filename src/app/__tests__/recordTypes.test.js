import i18next from 'i18next';
import { findCommandSubject } from '../../api/entityDeclarations';
import { PARENT_DECLARATIONS } from '../../api/parentDeclarations';
import { getEnumValues } from '../../api/validation';
import { getEntityText } from '../../features/dataTransfer/entityText';
import { initializeTranslations } from '../../i18n';
import { FEATURES } from '../features';

const RECORD_TYPES = FEATURES.flatMap(({ recordTypes = [] }) => recordTypes);
const MERGEABLE_TYPES = RECORD_TYPES.filter(({ merge }) => merge);

const listEntities = (declarations) => declarations.map(({ entity }) => entity).sort();

function listMissingKeys(entity, keys) {
  return keys.filter((key) => !i18next.exists(`${entity}:${key}`));
}

beforeAll(() => initializeTranslations(FEATURES));

test('searches the same record types as the server', () => {
  expect(listEntities(RECORD_TYPES.filter(({ search }) => search))).toEqual(
    listEntities(PARENT_DECLARATIONS.filter(({ isSearchable }) => isSearchable)),
  );
});

test.each(MERGEABLE_TYPES)('$entity names its own merge command', ({ entity, merge }) => {
  expect(findCommandSubject(merge.command)).toBe(entity);
});

test.each(MERGEABLE_TYPES)('$entity has the strings of a merge', ({ entity }) => {
  const keys = ['action', 'done', 'noCandidates', 'searchPlaceholder'].map(
    (key) => `recordType.merge.${key}`,
  );

  expect(listMissingKeys(entity, keys)).toEqual([]);
});

test.each(getEnumValues('CustomFieldEntity'))('%s has the strings of custom fields', (entity) => {
  expect(listMissingKeys(entity, ['title', 'recordType.customFieldExamples'])).toEqual([]);
});

test.each(getEnumValues('ImportEntity'))('%s has the strings of an import', (entity) => {
  const keys = ['title', 'recordType.import.description'];

  // i18next returns the key of a missing string.
  expect(keys.filter((key) => getEntityText(entity, key).endsWith(key))).toEqual([]);
});
