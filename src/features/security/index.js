import ShieldCheck from 'lucide-react-native/icons/shield-check';
import * as ROUTES from '../../core/routes';
import { DevicesScreen } from './screens/DevicesScreen';
import { DisableTwoStepScreen } from './screens/DisableTwoStepScreen';
import { RecoveryCodesScreen } from './screens/RecoveryCodesScreen';
import { SignInSecurityScreen } from './screens/SignInSecurityScreen';
import { TwoStepScreen } from './screens/TwoStepScreen';
import { TwoStepSetupScreen } from './screens/TwoStepSetupScreen';
import strings from './strings.json';

const sessionStates = ['onboarding', 'workspace'];
const permission = 'settings.manage';

export const securityFeature = {
  name: 'security',
  strings,
  screens: [
    { name: ROUTES.TWO_STEP, component: TwoStepScreen, sessionStates },
    { name: ROUTES.TWO_STEP_SETUP, component: TwoStepSetupScreen, sessionStates, isForm: true },
    { name: ROUTES.RECOVERY_CODES, component: RecoveryCodesScreen, sessionStates, isForm: true },
    { name: ROUTES.DISABLE_TWO_STEP, component: DisableTwoStepScreen, sessionStates, isForm: true },
    { name: ROUTES.DEVICES, component: DevicesScreen, sessionStates },
    { name: ROUTES.SIGN_IN_SECURITY, component: SignInSecurityScreen, permission },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.SIGN_IN_SECURITY,
      labelKey: 'security:policy.title',
      descriptionKey: 'security:policy.description',
      icon: ShieldCheck,
      permission,
    },
  ],
};
