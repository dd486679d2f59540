import { createPublicKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createAppStore } from './appStore.js';
import { createGooglePlay } from './googlePlay.js';

const GOOGLE_PLAY_API_URL = 'https://androidpublisher.googleapis.com';

function parseSetting(variableName, parseValue) {
  try {
    return parseValue();
  } catch (error) {
    // error.message can quote a private key.
    throw new Error(`${variableName} cannot be read: ${error.code ?? error.name}`);
  }
}

/** Returns the stores that have keys in `storeSettings`, by name. */
export function createStores(storeSettings) {
  const { appId, appStoreRootCertFile, playLicenseKey, playServiceAccountFile } = storeSettings;
  const stores = {};

  if (appStoreRootCertFile) {
    const rootCertificate = parseSetting(
      'APP_STORE_ROOT_CERT_FILE',
      () => new X509Certificate(readFileSync(appStoreRootCertFile)),
    );
    stores.app_store = createAppStore({ appId, rootCertificate });
  }

  if (playLicenseKey) {
    const licenseKey = parseSetting('PLAY_LICENSE_KEY', () =>
      createPublicKey({ key: playLicenseKey, encoding: 'base64', format: 'der', type: 'spki' }),
    );
    const serviceAccount = parseSetting('PLAY_SERVICE_ACCOUNT_FILE', () =>
      JSON.parse(readFileSync(playServiceAccountFile, 'utf8')),
    );
    stores.google_play = createGooglePlay({
      appId,
      licenseKey,
      serviceAccount,
      apiUrl: GOOGLE_PLAY_API_URL,
    });
  }
  return stores;
}
