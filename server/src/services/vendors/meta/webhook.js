import { calculateHmacHex, matchesSecret } from '../../auth/signatures.js';

export function answerChallenge({ verifyToken }, query) {
  const isValid =
    query['hub.mode'] === 'subscribe' && matchesSecret(query['hub.verify_token'], verifyToken);
  return isValid ? String(query['hub.challenge']) : null;
}

export function isSignatureValid({ clientSecret }, rawBody, headers) {
  const expectedSignature = `sha256=${calculateHmacHex(clientSecret, rawBody)}`;
  return matchesSecret(headers['x-hub-signature-256'], expectedSignature);
}

/** Ids arrive as strings or as numbers. */
export function listLeadEvents({ entry = [] }) {
  return entry
    .flatMap(({ changes = [] }) => changes)
    .filter((change) => change.field === 'leadgen')
    .map(({ value }) => ({
      ownerId: String(value.page_id),
      externalId: String(value.leadgen_id),
      eventKey: String(value.leadgen_id),
    }));
}
