import { settings } from '../../../config/settings.js';
import { ConflictError } from '../../../errors.js';
import { BULK_BATCH_SIZE, queryRows } from '../records/transactions.js';
import { decryptJson, encryptJson } from '../secrets/encryption.js';
import { calculateHmacHex } from '../secrets/signatures.js';

/**
 * @typedef {object} KeyedRequest
 * @property {string} callerId The id of whoever authenticated. Each caller has its own keys.
 * @property {string} key
 * @property {unknown} content What a repeat of the request must equal.
 */

// A key without a response after this time belongs to a process that was stopped.
const CLAIM_TIMEOUT_MINUTES = 5;

const UUID_DIGIT_COUNT = 32;

const KEY_CONDITION = 'caller_id = $callerId AND key = $key';

/** A response can hold a token, so it is stored encrypted and decrypts only for its caller. */
function buildEncryptionScope(callerId) {
  return { workspaceId: callerId };
}

/** The hash is keyed, because `content` can hold a password. */
function hashContent(content) {
  return calculateHmacHex(settings.encryptionKey, JSON.stringify(content));
}

/** Returns a `callerId` that only a request with the same `credentials` has. */
export function deriveCallerId(credentials) {
  return hashContent(credentials).slice(0, UUID_DIGIT_COUNT);
}

function assertReplayable(row, { key, requestHash }) {
  if (row && row.requestHash !== requestHash) {
    throw new ConflictError(
      'IDEMPOTENCY_KEY_REUSED',
      `Idempotency-Key "${key}" was used with another method, path or body`,
    );
  }
  // The process can have stopped after its commit, so the request is not handled again.
  if (row?.isInterrupted) {
    throw new ConflictError(
      'REQUEST_INTERRUPTED',
      `The request with Idempotency-Key "${key}" was interrupted, and its outcome is unknown`,
    );
  }
  if (!row?.status) {
    throw new ConflictError(
      'REQUEST_IN_PROGRESS',
      `The request with Idempotency-Key "${key}" has not finished`,
    );
  }
}

/**
 * Claims the key and returns null, or returns the `{ status, body }` of the request that has it.
 * @param {KeyedRequest} request
 */
export async function claimIdempotencyKey({ callerId, key, content }) {
  const requestHash = hashContent(content);
  const claimedRows = await queryRows(
    {},
    `INSERT INTO idempotency_keys (caller_id, key, request_hash)
     VALUES ($callerId, $key, $requestHash) ON CONFLICT DO NOTHING RETURNING 1`,
    { callerId, key, requestHash },
  );
  if (claimedRows.length > 0) {
    return null;
  }

  const [row] = await queryRows(
    {},
    `SELECT request_hash AS "requestHash", response_status AS status,
       encrypted_response AS "encryptedResponse",
       response_status IS NULL AND created_at < now() - interval '${CLAIM_TIMEOUT_MINUTES} minutes'
         AS "isInterrupted"
     FROM idempotency_keys WHERE ${KEY_CONDITION}`,
    { callerId, key },
  );
  assertReplayable(row, { key, requestHash });

  const body = decryptJson(buildEncryptionScope(callerId), row.encryptedResponse);
  return { status: row.status, body };
}

async function storeResponse(context, { callerId, key }, { status, body }) {
  await queryRows(
    context,
    `UPDATE idempotency_keys SET response_status = $status, encrypted_response = $encryptedResponse
     WHERE ${KEY_CONDITION}`,
    { callerId, key, status, encryptedResponse: encryptJson(buildEncryptionScope(callerId), body) },
  );
}

/** Stores a successful response. A failure releases the key, so that a repeat is handled again. */
export async function settleIdempotencyKey({ callerId, key }, { status, body }) {
  if (status >= 400) {
    await queryRows({}, `DELETE FROM idempotency_keys WHERE ${KEY_CONDITION}`, { callerId, key });
    return;
  }

  await storeResponse({}, { callerId, key }, { status, body });
}

/** @param {(body: unknown) => { status: number, body: string } | null} findReplacement */
export async function replaceStoredResponses({ transaction }, callerId, findReplacement) {
  let rows = [];
  do {
    rows = await queryRows(
      { transaction },
      `SELECT key, encrypted_response AS "encryptedResponse" FROM idempotency_keys
       WHERE caller_id = $callerId AND key > $lastKey AND encrypted_response IS NOT NULL
       ORDER BY key LIMIT ${BULK_BATCH_SIZE}`,
      { callerId, lastKey: rows.at(-1)?.key ?? '' },
    );

    for (const { key, encryptedResponse } of rows) {
      const response = findReplacement(
        decryptJson(buildEncryptionScope(callerId), encryptedResponse),
      );
      if (response) {
        await storeResponse({ transaction }, { callerId, key }, response);
      }
    }
  } while (rows.length === BULK_BATCH_SIZE);
}
