import i18next from 'i18next';
import { listMatches, listSourceFiles } from '../../../dev/testing/sourceFiles';
import { initializeTranslations } from '../../i18n';
import commonStrings from '../../i18n/common.json';
import { FEATURES } from '../features';

const LITERAL_KEY_PATTERNS = [
  /\bt\(\s*'([^']+)'/g,
  /\bt\([^,()`]+\?\s*'([^']+)'/g,
  /\bt\([^,()`]+\?[^,()`]+:\s+'([^']+)'/g,
  /\b(?:label|description|fields)Key: '([^']+)'/g,
];

// A key can exist only in its plural forms, or only with an entity as its context.
const KEY_SUFFIXES = ['', '_other', '_leads'];

function listMissingKeys(file) {
  const namespaces = ['common', ...listMatches([file], /useTranslation\('(\w+)'\)/g)];
  const isDefined = (key) =>
    i18next.exists(
      KEY_SUFFIXES.map((suffix) => key + suffix),
      { ns: namespaces },
    );

  return LITERAL_KEY_PATTERNS.flatMap((pattern) => listMatches([file], pattern))
    .filter((key) => !isDefined(key))
    .map((key) => `${file.path}: ${key}`);
}

beforeAll(() => initializeTranslations(FEATURES));

test('defines each error code once, because all features share the errors namespace', () => {
  const codes = [commonStrings, ...FEATURES.map(({ strings }) => strings)].flatMap((strings) =>
    Object.keys(strings?.errors ?? {}),
  );

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test('defines every literal translation key', () => {
  expect(listSourceFiles('src').flatMap(listMissingKeys)).toEqual([]);
});

test('detects a literal key that is not defined', () => {
  const file = { path: 'Example.jsx', text: "t(isNew ? 'actions.save' : 'actions.undefined')" };

  expect(listMissingKeys(file)).toEqual(['Example.jsx: actions.undefined']);
});
