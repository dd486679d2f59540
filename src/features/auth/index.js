import * as ROUTES from '../../core/routes';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { RegisterScreen } from './screens/RegisterScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SecondStepScreen } from './screens/SecondStepScreen';
import { SignInScreen } from './screens/SignInScreen';
import { VerifyEmailScreen } from './screens/VerifyEmailScreen';
import strings from './strings.json';

export const authFeature = {
  name: 'auth',
  strings,
  screens: [
    {
      name: ROUTES.SIGN_IN,
      component: SignInScreen,
      sessionStates: ['signedOut'],
      hasDarkHeader: true,
    },
    {
      name: ROUTES.REGISTER,
      component: RegisterScreen,
      sessionStates: ['signedOut'],
      isForm: true,
    },
    {
      name: ROUTES.FORGOT_PASSWORD,
      component: ForgotPasswordScreen,
      sessionStates: ['signedOut'],
      isForm: true,
    },
    { name: ROUTES.RESET_PASSWORD, component: ResetPasswordScreen, sessionStates: ['signedOut'] },
    { name: ROUTES.SECOND_STEP, component: SecondStepScreen, sessionStates: ['signedOut'] },
    { name: ROUTES.VERIFY_EMAIL, component: VerifyEmailScreen },
  ],
};
