// uuid calls crypto.getRandomValues, which Hermes does not implement.
import 'react-native-get-random-values';

import { TurboModuleRegistry } from 'react-native';

import { registerApp } from '../src/app/registerApp';
import { createPlatform } from '../src/platform/createPlatform';
import { createFakeBilling } from './FakeBilling';
import { LEGAL_URLS } from './stand-ins/legalUrls';

const DEV_SERVER_PORT = 4000;

/** The dev server runs on the host that Metro served this bundle from. */
function getDevServerUrl() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEV_SERVER_PORT}`;
}

registerApp(
  createPlatform({
    apiUrl: getDevServerUrl(),
    legalUrls: LEGAL_URLS,
    billing: createFakeBilling(),
  }),
);
