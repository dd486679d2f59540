import { calculateHmacHex, matchesSecret } from '../../core/secrets/signatures.js';

const NUMERIC_ID_PATTERN = /("(?:leadgen_id|page_id)"\s*:\s*)(\d+)/g;

export function answerChallenge({ verifyToken }, query) {
  const isValid =
    query['hub.mode'] === 'subscribe' && matchesSecret(query['hub.verify_token'], verifyToken);
  return isValid ? String(query['hub.challenge']) : null;
}

export function isSignatureValid({ clientSecret }, rawBody, headers) {
  const expectedSignature = `sha256=${calculateHmacHex(clientSecret, rawBody)}`;
  return matchesSecret(headers['x-hub-signature-256'], expectedSignature);
}

/** Ids arrive as strings or as numbers. Numbers are quoted first, because JSON.parse rounds long ones. */
export function parseLeadEvents(bodyText) {
  const { entry = [] } = JSON.parse(bodyText.replace(NUMERIC_ID_PATTERN, '$1"$2"'));
  return entry
    .flatMap(({ changes = [] }) => changes)
    .filter((change) => change.field === 'leadgen')
    .map(({ value }) => ({
      ownerId: String(value.page_id),
      externalId: String(value.leadgen_id),
      eventKey: String(value.leadgen_id),
    }));
}
