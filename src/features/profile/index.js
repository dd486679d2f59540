import { ChangeNameScreen } from './screens/ChangeNameScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import strings from './strings.json';

// A user without a workspace can also manage and delete the account.
const stages = ['onboarding', 'workspace'];

export const profileFeature = {
  name: 'profile',
  strings,
  screens: [
    { name: 'Profile', component: ProfileScreen, stages },
    { name: 'ChangeName', component: ChangeNameScreen, stages, isForm: true },
    { name: 'ChangePassword', component: ChangePasswordScreen, stages, isForm: true },
    { name: 'DeleteAccount', component: DeleteAccountScreen, stages, isForm: true },
  ],
};
