import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { StageFormScreen } from './screens/StageFormScreen';
import { StagesScreen } from './screens/StagesScreen';
import strings from './strings.json';

export const stagesFeature = {
  name: 'stages',
  strings,
  screens: [
    { name: 'Stages', component: StagesScreen, permission: 'settings.manage' },
    { name: 'StageForm', component: StageFormScreen, permission: 'settings.manage', isForm: true },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: 'Stages',
      labelKey: 'stages:title',
      descriptionKey: 'stages:description',
      icon: SquareKanban,
      permission: 'settings.manage',
    },
  ],
  recordTypes: [
    {
      entity: 'stages',
      parentType: 'stage',
      labelKey: 'stages:stage',
      fieldsKey: 'stages:fields',
      icon: SquareKanban,
      getTitle: (stage) => stage.name,
      formScreen: 'StageForm',
    },
  ],
};
