// uuid calls crypto.getRandomValues, which Hermes does not implement.
import 'react-native-get-random-values';

import { registerApp } from './src/app/registerApp';
import { createPlatform } from './src/platform/createPlatform';

registerApp(createPlatform());
