import { listMatches, listSourceFiles } from '../../../dev/testing/sourceFiles';
import { FEATURES } from '../features';

const SCREEN_NAMES = FEATURES.flatMap(({ screens = [] }) => screens).map(({ name }) => name);

const NAVIGATION_TARGET_PATTERN =
  /(?:\.(?:navigate|push|replace|popTo)\(|[sS]creen(?:\(|: |=)|useCloseEditor\()\s*['"]([A-Z]\w+)['"]/g;

test('registers each screen name once', () => {
  expect(SCREEN_NAMES.filter((name, index) => SCREEN_NAMES.indexOf(name) !== index)).toEqual([]);
});

test('navigates only to registered screens', () => {
  const targetNames = listMatches(listSourceFiles('src'), NAVIGATION_TARGET_PATTERN);

  expect(targetNames).toContain('LeadDetail');
  expect(targetNames.filter((name) => !SCREEN_NAMES.includes(name))).toEqual([]);
});
