import Target from 'lucide-react-native/icons/target';
import * as ROUTES from '../../core/routes';
import { formatMonth } from '../../utils/dates';
import { TargetsScreen } from './screens/TargetsScreen';
import strings from './strings.json';

export const targetsFeature = {
  name: 'targets',
  strings,
  screens: [{ name: ROUTES.TARGETS, component: TargetsScreen, permission: 'targets.edit' }],
  menuItems: [
    {
      section: 'sales',
      screen: ROUTES.TARGETS,
      labelKey: 'targets:title',
      icon: Target,
      permission: 'targets.edit',
    },
  ],
  recordTypes: [
    {
      entity: 'targets',
      parentType: 'target',
      labelKey: 'targets:target',
      fieldsKey: 'targets:fields',
      icon: Target,
      getTitle: (target) => formatMonth(target.month),
    },
  ],
};
