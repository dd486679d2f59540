import { verify } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { ValidationError } from '../../../errors.js';
import { sendVendorRequest } from '../client/vendorHttp.js';

const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ASSERTION_TTL_SECONDS = 300;

const RENEWING_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD'];
// A canceled subscription lasts until its expiryTime.
const ENTITLED_STATES = [...RENEWING_STATES, 'SUBSCRIPTION_STATE_CANCELED'];

async function fetchAccessToken({ client_email: issuer, private_key: key, token_uri: tokenUrl }) {
  const assertion = jwt.sign({ scope: API_SCOPE }, key, {
    algorithm: 'RS256',
    issuer,
    audience: tokenUrl,
    expiresIn: ASSERTION_TTL_SECONDS,
  });
  const form = { grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion };
  const { body } = await sendVendorRequest(tokenUrl, { method: 'POST', form });
  return body.access_token;
}

/** @param {object} subscription A SubscriptionPurchaseV2. A pending one has no times. */
function toPurchase(purchaseToken, subscription) {
  const { subscriptionState, startTime = 0, linkedPurchaseToken } = subscription;
  const [{ productId, expiryTime = 0 }] = subscription.lineItems;
  const isEntitled = ENTITLED_STATES.includes(subscriptionState);
  const reportedAt = new Date();

  return {
    purchaseId: purchaseToken,
    productId,
    workspaceId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    expiresAt: new Date(Math.min(new Date(expiryTime), isEntitled ? Infinity : reportedAt)),
    canRenew: RENEWING_STATES.includes(subscriptionState),
    purchasedAt: new Date(startTime),
    reportedAt,
    replacedPurchaseId: isEntitled ? linkedPurchaseToken : undefined,
  };
}

/**
 * A signed purchase has no expiry and does not change on renewal, so after its signature is verified,
 * its state comes from the Google Play Developer API.
 * @param {object} options `appId`, the app's `licenseKey` as a KeyObject, the contents of a
 *   `serviceAccount` key file, and `apiUrl`.
 * @returns {import('../../accounts/plan/purchases.js').Store}
 */
export function createGooglePlay({ appId, licenseKey, serviceAccount, apiUrl }) {
  async function fetchPurchase(purchaseToken) {
    const path = `applications/${appId}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
    const { body } = await sendVendorRequest(`${apiUrl}/androidpublisher/v3/${path}`, {
      headers: { authorization: `Bearer ${await fetchAccessToken(serviceAccount)}` },
    });
    return toPurchase(purchaseToken, body);
  }

  async function verifyReceipt({ signedData, signature = '' }) {
    const isSigned = verify(
      'sha1',
      Buffer.from(signedData),
      licenseKey,
      Buffer.from(signature, 'base64'),
    );
    const purchase = isSigned ? JSON.parse(signedData) : {};
    if (purchase.packageName !== appId) {
      const message = `signedData must be a purchase of "${appId}" that Google Play signed`;
      throw new ValidationError('PURCHASE_INVALID', 'signedData', message);
    }
    return fetchPurchase(purchase.purchaseToken);
  }

  return { verifyReceipt, fetchPurchase };
}
