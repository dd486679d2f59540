import UsersRound from 'lucide-react-native/icons/users-round';
import { InviteMemberScreen } from './screens/InviteMemberScreen';
import { MembersScreen } from './screens/MembersScreen';
import { ReassignRecordsScreen } from './screens/ReassignRecordsScreen';
import strings from './strings.json';

const permission = 'settings.manage';

export const membersFeature = {
  name: 'members',
  strings,
  screens: [
    { name: 'Members', component: MembersScreen, permission },
    { name: 'InviteMember', component: InviteMemberScreen, permission, isForm: true },
    { name: 'ReassignRecords', component: ReassignRecordsScreen, permission, isForm: true },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: 'Members',
      labelKey: 'members:title',
      descriptionKey: 'members:description',
      icon: UsersRound,
      permission,
    },
  ],
};
