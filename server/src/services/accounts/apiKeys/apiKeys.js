import { ConflictError, ValidationError } from '../../../errors.js';
import { ApiKey } from '../../../models/ApiKey.js';
import { getActingMember } from '../../core/access/actors.js';
import { serializeRecord } from '../../core/access/visibleRecords.js';
import { normalizeValues } from '../../core/records/normalization.js';
import {
  countRecords,
  getRecord,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { hashToken } from '../../core/secrets/tokenHashes.js';
import { getAssignableMember } from '../../core/workspaces/memberLookup.js';
import { generateApiKeyToken } from './apiKeyTokens.js';
import { apiKeyEntity } from './entities.js';

const MAX_ACTIVE_KEY_COUNT = 100;
const TOKEN_SUFFIX_LENGTH = 4;

async function assertOwnerValid(context, { role, ownerId }) {
  if (role !== 'rep') {
    const message = `ownerId requires role "rep", received "${role}"`;
    throw new ValidationError('VALIDATION_FAILED', 'ownerId', message);
  }
  await getAssignableMember(context, ownerId, 'leads.edit');
}

async function assertBelowKeyLimit(context) {
  if ((await countRecords(context, ApiKey, { revokedAt: null })) >= MAX_ACTIVE_KEY_COUNT) {
    throw new ConflictError(
      'LIMIT_REACHED',
      `A workspace can have at most ${MAX_ACTIVE_KEY_COUNT} active API keys`,
    );
  }
}

/** The result has the key's `token`, which is not stored. */
export function createApiKey(requestContext, input) {
  const token = generateApiKeyToken();

  return runInTransaction(requestContext, async (context) => {
    if (input.ownerId) {
      await assertOwnerValid(context, input);
    }
    await assertBelowKeyLimit(context);

    const apiKey = await insertRecord(context, ApiKey, {
      ...normalizeValues(input),
      byMemberId: getActingMember(context).id,
      tokenHash: hashToken(token),
      tokenSuffix: token.slice(-TOKEN_SUFFIX_LENGTH),
    });
    return { ...(await serializeRecord(context, apiKeyEntity, apiKey)), token };
  });
}

export function revokeApiKey(requestContext, apiKeyId) {
  return runInTransaction(requestContext, async (context) => {
    const apiKey = await getRecord(context, ApiKey, apiKeyId, { lock: true });
    const revokedAt = apiKey.revokedAt ?? context.editedAt;

    const revokedKey = await saveRecordChanges(context, ApiKey, apiKey, { revokedAt });
    return serializeRecord(context, apiKeyEntity, revokedKey);
  });
}
