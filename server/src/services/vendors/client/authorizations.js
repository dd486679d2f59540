import { hash, randomBytes } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { Op } from 'sequelize';
import { settings } from '../../../config/settings.js';
import { ConflictError } from '../../../errors.js';
import { OAuthState } from '../../../models/OAuthState.js';
import { getActingMember } from '../../core/access/actors.js';
import { deleteRecords, insertRecord } from '../../core/records/recordStore.js';
import { findAssignableMember } from '../../core/workspaces/memberLookup.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { decryptJson, encryptJson } from '../../core/secrets/encryption.js';
import { VendorError } from './vendorErrors.js';
import { buildSearchParams } from './vendorHttp.js';

const STATE_TTL_MINUTES = 10;
const SECRET_BYTE_COUNT = 32;

function generateSecret() {
  return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
}

function hashSecret(secret) {
  return hash('sha256', secret, 'base64url');
}

function buildRedirectUri(provider) {
  return `${settings.publicUrl}/oauth/${provider}/callback`;
}

export function isVendorConfigured(vendorSettings) {
  return Boolean(vendorSettings.clientId);
}

/** Returns the URL of the vendor's consent page. consumeAuthorization returns `options`. */
export async function startAuthorization(context, { provider, vendor, vendorSettings, options }) {
  if (!isVendorConfigured(vendorSettings)) {
    throw new ConflictError(
      'PROVIDER_NOT_CONFIGURED',
      `${provider.toUpperCase()}_CLIENT_ID is not set`,
    );
  }

  const state = generateSecret();
  const codeVerifier = vendor.usesPkce ? generateSecret() : undefined;
  await deleteRecords(context, OAuthState, { expiresAt: { [Op.lt]: new Date() } });
  await insertRecord(context, OAuthState, {
    provider,
    stateHash: hashSecret(state),
    memberId: getActingMember(context).id,
    encryptedPayload: encryptJson(context, { codeVerifier, options }),
    expiresAt: addMinutes(new Date(), STATE_TTL_MINUTES),
  });

  const query = buildSearchParams({
    response_type: 'code',
    client_id: vendorSettings.clientId,
    redirect_uri: buildRedirectUri(provider),
    scope: vendor.scope,
    state,
    ...(codeVerifier && {
      code_challenge: hashSecret(codeVerifier),
      code_challenge_method: 'S256',
    }),
  });
  return `${vendorSettings.authorizeUrl}?${query}`;
}

/** Returns null for a state that is unknown, used or expired, or whose member is no longer an admin. */
export async function consumeAuthorization(provider, state) {
  const where = { provider, stateHash: hashSecret(state), expiresAt: { [Op.gt]: new Date() } };
  const storedState = await OAuthState.findOne({ where, raw: true });
  // Of two concurrent callbacks, only one deletes the row.
  if (!storedState || (await OAuthState.destroy({ where })) === 0) {
    return null;
  }

  const context = await findSystemContext(storedState.workspaceId, 'integration');
  if (!context || !(await findAssignableMember(context, storedState.memberId, 'settings.manage'))) {
    return null;
  }
  return { context, provider, ...decryptJson(context, storedState.encryptedPayload) };
}

/** Returns the credentials for the callback's `code`, which is absent when the user declined. */
export async function exchangeCode(vendor, vendorSettings, { provider, code, codeVerifier }) {
  if (!code) {
    throw new VendorError('AUTHORIZATION_DENIED', `${vendor.name} returned no authorization code`);
  }
  return vendor.requestCredentials(vendorSettings, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: buildRedirectUri(provider),
    code_verifier: codeVerifier,
  });
}
