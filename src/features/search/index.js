import * as ROUTES from '../../core/routes';
import { SearchScreen } from './screens/SearchScreen';
import strings from './strings.json';

export const searchFeature = {
  name: 'search',
  strings,
  screens: [{ name: ROUTES.SEARCH, component: SearchScreen }],
};
