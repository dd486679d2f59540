import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import i18next from 'i18next';
import { parseTranslationKeys } from '../../../dev/testing/translationKeys';
import { initializeTranslations } from '../../i18n';
import commonStrings from '../../i18n/common.json';
import { FEATURES } from '../features';

const SOURCE_PATHS = readdirSync('src', { recursive: true })
  .filter((name) => /\.jsx?$/.test(name) && !name.includes('__tests__'))
  .map((name) => join('src', name));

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
  const missingKeys = SOURCE_PATHS.flatMap((path) =>
    listMissingKeys(readFileSync(path, 'utf8')).map((key) => `${path}: ${key}`),
  );

  expect(missingKeys).toEqual([]);
});

test('detects a literal key that is not defined', () => {
  const sourceText = "t(isNew ? 'actions.save' : 'actions.undefined')";

  expect(listMissingKeys(sourceText)).toEqual(['actions.undefined']);
});
