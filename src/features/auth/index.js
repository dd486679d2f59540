import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { RegisterScreen } from './screens/RegisterScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';
import { VerifyEmailScreen } from './screens/VerifyEmailScreen';
import strings from './strings.json';

export const authFeature = {
  name: 'auth',
  strings,
  screens: [
    { name: 'SignIn', component: SignInScreen, stages: ['signedOut'] },
    { name: 'Register', component: RegisterScreen, stages: ['signedOut'], isForm: true },
    {
      name: 'ForgotPassword',
      component: ForgotPasswordScreen,
      stages: ['signedOut'],
      isForm: true,
    },
    { name: 'ResetPassword', component: ResetPasswordScreen, stages: ['signedOut'] },
    { name: 'VerifyEmail', component: VerifyEmailScreen },
  ],
};
