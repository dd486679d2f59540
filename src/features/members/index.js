import UsersRound from 'lucide-react-native/icons/users-round';
import * as ROUTES from '../../core/routes';
import { InviteMemberScreen } from './screens/InviteMemberScreen';
import { MembersScreen } from './screens/MembersScreen';
import { ReassignRecordsScreen } from './screens/ReassignRecordsScreen';
import strings from './strings.json';

const permission = 'settings.manage';

export const membersFeature = {
  name: 'members',
  strings,
  screens: [
    { name: ROUTES.MEMBERS, component: MembersScreen, permission },
    { name: ROUTES.INVITE_MEMBER, component: InviteMemberScreen, permission, isForm: true },
    { name: ROUTES.REASSIGN_RECORDS, component: ReassignRecordsScreen, permission, isForm: true },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.MEMBERS,
      labelKey: 'members:title',
      descriptionKey: 'members:description',
      icon: UsersRound,
      permission,
    },
  ],
};
