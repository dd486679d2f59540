import { SearchScreen } from './screens/SearchScreen';
import strings from './strings.json';

export const searchFeature = {
  name: 'search',
  strings,
  screens: [{ name: 'Search', component: SearchScreen }],
};
