import { calculateHmacHex, matchesSecret } from '../../core/secrets/signatures.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';

const SIGNATURE_PREFIX = Buffer.from('hmacsha256=');

/**
 * Challenges and events are signed with the same key. Accepting only a UUID, which is what LinkedIn
 * sends, keeps this endpoint from signing a forged event.
 */
export function answerChallenge({ clientSecret }, { challengeCode }) {
  if (!matchesSchema('Id', challengeCode)) {
    return null;
  }
  return { challengeCode, challengeResponse: calculateHmacHex(clientSecret, challengeCode) };
}

export function isSignatureValid({ clientSecret }, rawBody, headers) {
  const signedBytes = Buffer.concat([SIGNATURE_PREFIX, rawBody]);
  return matchesSecret(headers['x-li-signature'], calculateHmacHex(clientSecret, signedBytes));
}

/** A member who submits a form again reuses the response URN, with a new `occurredAt`. */
export function parseLeadEvents(bodyText) {
  const { type, leadAction, owner, leadGenFormResponse, occurredAt } = JSON.parse(bodyText);
  if (type !== 'LEAD_ACTION' || leadAction !== 'CREATED') {
    return [];
  }
  const ownerId = owner.sponsoredAccount ?? owner.organization;
  const externalId = leadGenFormResponse.replace('urn:li:leadGenFormResponse:', '');
  return [{ ownerId, externalId, eventKey: `${externalId}:${occurredAt}` }];
}
