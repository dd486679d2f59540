import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Router } from 'express';
import Mustache from 'mustache';
import { DEMO_ACCOUNT_ID, findAccountByToken } from './accounts.js';

export const APP_CREDENTIALS = { clientId: 'mock-client-id', clientSecret: 'mock-client-secret' };

const consentTemplate = readFileSync(new URL('consentPage.mustache', import.meta.url), 'utf8');

function showConsentPage({ name }, request, response) {
  const denyUrl = `${request.baseUrl}/consent?${new URLSearchParams(request.query)}`;
  const allowUrl = `${denyUrl}&accountId=${DEMO_ACCOUNT_ID}`;
  const scope = request.query.scope?.split(/[ ,]/).join(', ');
  response.send(Mustache.render(consentTemplate, { name, scope, allowUrl, denyUrl }));
}

function hasClientCredentials({ usesBasicAuth }, request, parameters) {
  const { clientId, clientSecret } = APP_CREDENTIALS;
  return usesBasicAuth
    ? request.get('authorization') === `Basic ${btoa(`${clientId}:${clientSecret}`)}`
    : parameters.client_id === clientId && parameters.client_secret === clientSecret;
}

function matchesGrant({ requiresPkce }, grant, { redirect_uri, code_verifier = '' }) {
  const challenge = createHash('sha256').update(code_verifier).digest('base64url');
  return (
    grant?.redirect_uri === redirect_uri && (!requiresPkce || grant.code_challenge === challenge)
  );
}

/**
 * Serves /authorize, /consent and /token for one vendor.
 * @param {object} mock Has `name` and `buildTokenResponse`, and can have `usesBasicAuth`,
 *   `requiresPkce`, and `codeTokenKind`, the kind of token that an authorization code yields.
 */
export function createOAuthRouter(mock, accounts, origin) {
  const grantsByCode = new Map();

  function recordConsent({ query }, response) {
    const callbackUrl = new URL(query.redirect_uri);
    callbackUrl.searchParams.set('state', query.state);
    if (query.accountId) {
      const code = randomUUID();
      grantsByCode.set(code, query);
      callbackUrl.searchParams.set('code', code);
    } else {
      callbackUrl.searchParams.set('error', 'access_denied');
    }
    response.redirect(callbackUrl.href);
  }

  function redeemCode(parameters) {
    const grant = grantsByCode.get(parameters.code);
    grantsByCode.delete(parameters.code);
    const account = matchesGrant(mock, grant, parameters) && accounts.get(grant.accountId);
    return account && Object.assign(account, { grantedScope: grant.scope ?? '' });
  }

  /** Every mock rotates, which is the strictest behavior that a vendor may have. */
  function redeemRefreshToken(token) {
    const account = findAccountByToken(accounts, token, ['refresh']);
    if (account) {
      account.invalidateTokens('refresh');
      account.refreshCount += 1;
    }
    return account;
  }

  function redeemGrant(parameters) {
    if (parameters.grant_type === 'fb_exchange_token') {
      return findAccountByToken(accounts, parameters.fb_exchange_token, ['shortLived']);
    }
    return parameters.code ? redeemCode(parameters) : redeemRefreshToken(parameters.refresh_token);
  }

  function issueTokens(request, response) {
    const parameters = request.body ?? request.query;
    const account = hasClientCredentials(mock, request, parameters) && redeemGrant(parameters);
    if (!account) {
      response
        .status(400)
        .json({ error: 'invalid_grant', error_description: 'expired access/refresh token' });
      return;
    }
    const { codeTokenKind = 'access' } = mock;
    const tokens = {
      access_token: account.issueToken(parameters.code ? codeTokenKind : 'access'),
      refresh_token: account.issueToken('refresh'),
    };
    response.json(mock.buildTokenResponse(tokens, account.apiUrl ?? origin));
  }

  return Router()
    .get('/authorize', (request, response) => showConsentPage(mock, request, response))
    .get('/consent', recordConsent)
    .all('/token', issueTokens);
}
