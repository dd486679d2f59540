import SquareKanban from 'lucide-react-native/icons/square-kanban';
import * as ROUTES from '../../core/routes';
import { StageFormScreen } from './screens/StageFormScreen';
import { StagesScreen } from './screens/StagesScreen';
import strings from './strings.json';

export const stagesFeature = {
  name: 'stages',
  strings,
  screens: [
    { name: ROUTES.STAGES, component: StagesScreen, permission: 'settings.manage' },
    {
      name: ROUTES.STAGE_FORM,
      component: StageFormScreen,
      permission: 'settings.manage',
      isForm: true,
    },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.STAGES,
      labelKey: 'stages:title',
      descriptionKey: 'stages:description',
      icon: SquareKanban,
      permission: 'settings.manage',
    },
  ],
  recordTypes: [
    {
      entity: 'pipelines',
      parentType: 'pipeline',
      labelKey: 'stages:pipeline',
      fieldsKey: 'stages:fields',
      icon: SquareKanban,
      getTitle: (pipeline) => pipeline.name,
    },
    {
      entity: 'stages',
      parentType: 'stage',
      labelKey: 'stages:stage',
      fieldsKey: 'stages:fields',
      icon: SquareKanban,
      getTitle: (stage) => stage.name,
      formScreen: ROUTES.STAGE_FORM,
    },
  ],
};
