import { execFileSync } from 'node:child_process';
import { generateKeyPairSync, randomUUID, sign, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays } from 'date-fns/addDays';
import express from 'express';
import jwt from 'jsonwebtoken';
import { createAppStore } from '../../src/services/vendors/stores/appStore.js';
import { createGooglePlay } from '../../src/services/vendors/stores/googlePlay.js';

const APP_ID = 'com.tercet.crm';

const TEAM_PRODUCT_ID = 'com.tercet.crm.team';
export const BUSINESS_PRODUCT_ID = 'com.tercet.crm.business';

function issueCertificate(directory, name, { issuerName, extensionId }) {
  const commandLine = [
    `req -x509 -nodes -days 2 -subj /CN=${name} -newkey ec -pkeyopt ec_paramgen_curve:P-256`,
    `-keyout ${name}.key -out ${name}.pem`,
    issuerName && `-CA ${issuerName}.pem -CAkey ${issuerName}.key`,
    extensionId && `-addext ${extensionId}=ASN1:NULL`,
  ];
  const commandArguments = commandLine.filter(Boolean).join(' ').split(' ');
  execFileSync('openssl', commandArguments, { cwd: directory, stdio: 'pipe' });

  return {
    certificate: new X509Certificate(readFileSync(join(directory, `${name}.pem`))),
    privateKey: readFileSync(join(directory, `${name}.key`)),
  };
}

/** Generates a certificate chain in the App Store's form. `store` trusts its root. */
export function createAppStoreSigner({ leafExtensionId = '1.2.840.113635.100.6.11.1' } = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'tercet-store-'));
  const root = issueCertificate(directory, 'root', {});
  const intermediate = issueCertificate(directory, 'intermediate', {
    issuerName: 'root',
    extensionId: '1.2.840.113635.100.6.2.1',
  });
  const leaf = issueCertificate(directory, 'leaf', {
    issuerName: 'intermediate',
    extensionId: leafExtensionId,
  });
  rmSync(directory, { recursive: true });

  function signPayload(payload) {
    const x5c = [leaf, intermediate, root].map((entry) => entry.certificate.raw.toString('base64'));
    return jwt.sign({ signedDate: Date.now(), ...payload }, leaf.privateKey, {
      algorithm: 'ES256',
      header: { x5c, typ: undefined },
      noTimestamp: true,
    });
  }

  function signTransaction(values) {
    return signPayload({
      bundleId: APP_ID,
      inAppOwnershipType: 'PURCHASED',
      originalTransactionId: randomUUID(),
      productId: TEAM_PRODUCT_ID,
      purchaseDate: Date.now(),
      expiresDate: addDays(new Date(), 30).getTime(),
      ...values,
    });
  }

  const store = createAppStore({ appId: APP_ID, rootCertificate: root.certificate });
  return { store, signPayload, signTransaction };
}

/** Starts a loopback stand-in of Google's token and subscription endpoints, which `store` calls. */
export async function startGooglePlayMock() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const subscriptionsByToken = new Map();
  const subscriptionPath = `/androidpublisher/v3/applications/${APP_ID}/purchases/subscriptionsv2/tokens/:token`;

  const server = express()
    .post('/token', express.urlencoded(), ({ body }, response) => {
      jwt.verify(body.assertion, publicKey, { algorithms: ['RS256'] });
      response.json({ access_token: accessToken });
    })
    .get(subscriptionPath, ({ headers, params }, response) => {
      const isAuthorized = headers.authorization === `Bearer ${accessToken}`;
      const subscription = isAuthorized && subscriptionsByToken.get(params.token);
      response.status(subscription ? 200 : 503).json(subscription || {});
    })
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  const apiUrl = `http://127.0.0.1:${server.address().port}`;

  /** Returns the `receipt` of a new subscription, and its state, which a test can change. */
  function createSubscription({ productId = TEAM_PRODUCT_ID, ...values } = {}) {
    const purchaseToken = randomUUID();
    const subscription = {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      startTime: new Date(),
      lineItems: [{ productId, expiryTime: addDays(new Date(), 30).toISOString() }],
      ...values,
    };
    subscriptionsByToken.set(purchaseToken, subscription);

    const signedData = JSON.stringify({ packageName: APP_ID, productId, purchaseToken });
    const signature = sign('sha1', Buffer.from(signedData), privateKey).toString('base64');
    return {
      purchaseToken,
      subscription,
      receipt: { store: 'google_play', signedData, signature },
    };
  }

  const serviceAccount = {
    client_email: 'billing@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${apiUrl}/token`,
  };
  const store = createGooglePlay({ appId: APP_ID, licenseKey: publicKey, serviceAccount, apiUrl });
  return { store, createSubscription, subscriptionsByToken };
}
