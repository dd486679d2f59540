import i18next from 'i18next';
import { listSourceFiles } from '../../../dev/testing/sourceFiles';
import { parseTranslationKeys } from '../../../dev/testing/translationKeys';
import { initializeTranslations } from '../../i18n';
import commonStrings from '../../i18n/common.json';
import { FEATURES } from '../features';

// A key can exist only in its plural forms, or only with an entity as its context.
const KEY_SUFFIXES = ['', '_other', '_leads'];

function listMissingKeys(sourceText) {
  const { keys, namespaces } = parseTranslationKeys(sourceText);
  const isDefined = (key) =>
    i18next.exists(
      KEY_SUFFIXES.map((suffix) => key + suffix),
      { ns: ['common', ...namespaces] },
    );

  return keys.filter((key) => !isDefined(key));
}

beforeAll(() => initializeTranslations(FEATURES));

test('defines each error code once, because all features share the errors namespace', () => {
  const codes = [commonStrings, ...FEATURES.map(({ strings }) => strings)].flatMap((strings) =>
    Object.keys(strings?.errors ?? {}),
  );

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test('defines every literal translation key', () => {
  const missingKeys = listSourceFiles('src').flatMap(({ path, text }) =>
    listMissingKeys(text).map((key) => `${path}: ${key}`),
  );

  expect(missingKeys).toEqual([]);
});

test('detects a literal key that is not defined', () => {
  const sourceText = "t(isNew ? 'actions.save' : 'actions.undefined')";

  expect(listMissingKeys(sourceText)).toEqual(['actions.undefined']);
});
