import * as ROUTES from '../../core/routes';
import { FEATURES } from '../features';

const SCREEN_NAMES = FEATURES.flatMap(({ screens = [] }) => screens).map(({ name }) => name);

test('registers each screen name once', () => {
  expect(SCREEN_NAMES.filter((name, index) => SCREEN_NAMES.indexOf(name) !== index)).toEqual([]);
});

test('registers a screen for every route constant', () => {
  expect([ROUTES.TABS, ...SCREEN_NAMES].sort()).toEqual(Object.values(ROUTES).sort());
});
