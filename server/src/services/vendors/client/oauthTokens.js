import { getErrorCodeForStatus, VendorError } from './vendorErrors.js';
import { sendVendorRequest } from './vendorHttp.js';

/** OAuth 2 answers 400 for a code or refresh token that is expired, used or revoked. */
function buildTokenError({ status, body }) {
  const code = status === 400 ? 'ACCESS_REVOKED' : getErrorCodeForStatus(status);
  return new VendorError(code, body?.error_description ?? body?.message ?? `HTTP ${status}`);
}

/** Returns the token endpoint's response for `grant`; the client credentials go in the form. */
export async function requestTokens({ tokenUrl, clientId, clientSecret }, grant) {
  const form = { ...grant, client_id: clientId, client_secret: clientSecret };
  const { body } = await sendVendorRequest(tokenUrl, { method: 'POST', form }, buildTokenError);
  return body;
}

export async function requestTokensWithBasicAuth({ tokenUrl, clientId, clientSecret }, grant) {
  const headers = { authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}` };
  const request = { method: 'POST', headers, form: grant };
  const { body } = await sendVendorRequest(tokenUrl, request, buildTokenError);
  return body;
}

export function toCredentials(tokens) {
  return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
}

export async function requestCredentials(vendorSettings, grant) {
  return toCredentials(await requestTokens(vendorSettings, grant));
}
