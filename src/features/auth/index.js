import { SignInScreen } from './screens/SignInScreen';
import strings from './strings.json';

export const authFeature = {
  name: 'auth',
  strings,
  screens: [{ name: 'SignIn', component: SignInScreen, stages: ['signedOut'] }],
};
