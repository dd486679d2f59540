import * as ROUTES from '../../core/routes';
import { ChangeEmailScreen } from './screens/ChangeEmailScreen';
import { ChangeNameScreen } from './screens/ChangeNameScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { ConfirmEmailChangeScreen } from './screens/ConfirmEmailChangeScreen';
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
    { name: ROUTES.CHANGE_EMAIL, component: ChangeEmailScreen, sessionStates, isForm: true },
    { name: ROUTES.CONFIRM_EMAIL_CHANGE, component: ConfirmEmailChangeScreen, sessionStates },
    { name: ROUTES.CHANGE_PASSWORD, component: ChangePasswordScreen, sessionStates, isForm: true },
    { name: ROUTES.DELETE_ACCOUNT, component: DeleteAccountScreen, sessionStates, isForm: true },
  ],
};
