import * as ROUTES from '../../core/routes';
import { ChangeNameScreen } from './screens/ChangeNameScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import strings from './strings.json';

// A user without a workspace can also manage and delete the account.
const sessionStates = ['onboarding', 'workspace'];

export const profileFeature = {
  name: 'profile',
  strings,
  screens: [
    { name: ROUTES.PROFILE, component: ProfileScreen, sessionStates },
    { name: ROUTES.CHANGE_NAME, component: ChangeNameScreen, sessionStates, isForm: true },
    { name: ROUTES.CHANGE_PASSWORD, component: ChangePasswordScreen, sessionStates, isForm: true },
    { name: ROUTES.DELETE_ACCOUNT, component: DeleteAccountScreen, sessionStates, isForm: true },
  ],
};
