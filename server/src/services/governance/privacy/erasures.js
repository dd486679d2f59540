import { hash } from 'node:crypto';
import { ConflictError } from '../../../errors.js';
import { Attachment } from '../../../models/Attachment.js';
import { Erasure } from '../../../models/Erasure.js';
import { getActorId } from '../../core/access/actors.js';
import { assertPermission } from '../../core/access/permissions.js';
import { queueBatchTask } from '../../core/batchTasks/batchTasks.js';
import { recordAuditEvent } from '../../core/history/auditEvents.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { ERASED_PERSON_NAME } from '../../core/records/erasedRecords.js';
import {
  countRecords,
  findRecords,
  getRecord,
  insertRecord,
} from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { encryptJson } from '../../core/secrets/encryption.js';
import { matchSuppressions } from '../../mail/suppressions/bulkSuppressions.js';
import { saveErasedAddresses } from '../../mail/suppressions/erasedAddresses.js';
import { loadRecordSummaries } from '../audit/recordSummaries.js';
import { ERASURE_REQUEST_DURATION_MS, ERASURE_TASK } from './erasureTask.js';
import { PERSONAL_TABLES } from './personalTables.js';
import { identifyPerson } from './personIdentity.js';

const MAX_LISTED_ERASURE_COUNT = 20;

/** Changes when the person gains or loses a lead, a contact, an opportunity or a ticket. */
function calculateFingerprint({ people, childIdsByEntity: { opportunities, tickets } }) {
  return hash(
    'sha256',
    [...people.map(({ id }) => id), ...opportunities, ...tickets].sort().join(),
  );
}

/** Shows what an export or an erasure of the person would cover. */
export async function lookUpPerson(context, personKey) {
  assertPermission(context, 'privacy.manage');

  const identity = await identifyPerson(context, personKey);
  const { person, people, childIdsByEntity, sharedNames } = identity;
  return {
    emails: person.emails,
    records: people.map(({ entity, id, values, isDeleted }) => ({
      entity,
      id,
      title: findEntity(entity).getTitle(values) ?? ERASED_PERSON_NAME,
      isDeleted,
    })),
    opportunityCount: childIdsByEntity.opportunities.length,
    ticketCount: childIdsByEntity.tickets.length,
    activityCount: childIdsByEntity.activities.length + childIdsByEntity['ticket-messages'].length,
    fileCount: await countRecords(context, Attachment, { parentId: person.recordIds }),
    sharedNames,
    fingerprint: calculateFingerprint(identity),
  };
}

async function serializeErasures(context, erasures) {
  const actorIds = erasures.flatMap(({ actorId }) => actorId ?? []);
  const summariesById = await loadRecordSummaries(context, actorIds);

  return erasures.map(({ id, actorId, createdAt, completedAt }) => ({
    id,
    state: completedAt ? 'completed' : 'running',
    actorName: summariesById.get(actorId)?.title ?? null,
    createdAt,
    completedAt,
  }));
}

export async function listErasures(context) {
  assertPermission(context, 'privacy.manage');

  const options = { order: [['createdAt', 'DESC']], limit: MAX_LISTED_ERASURE_COUNT };
  return serializeErasures(context, await findRecords(context, Erasure, {}, options));
}

async function startErasure(context, { person, people }) {
  const suppressions = await matchSuppressions(context, person.emails);
  const isOptedOut = suppressions.some(({ reason }) => reason && reason !== 'bounced');
  await saveErasedAddresses(context, person.emails, { isOptedOut });
  await recordAuditEvent(context, { entity: 'people', op: 'erase', recordId: people[0]?.id });

  const erasure = await insertRecord(context, Erasure, {
    actorId: getActorId(context.actor),
    encryptedPerson: encryptJson(context, person),
    tableName: PERSONAL_TABLES[0].model.tableName,
  });
  await queueBatchTask(context, ERASURE_TASK, { id: erasure.id });
  return erasure;
}

/** Erases the person in bounded transactions. Unless the workspace is large, it has finished. */
export async function erasePerson(context, { expectedFingerprint, ...personKey }) {
  assertPermission(context, 'privacy.manage');

  const identity = await identifyPerson(context, personKey);
  if (expectedFingerprint && expectedFingerprint !== calculateFingerprint(identity)) {
    throw new ConflictError('MATCHES_CHANGED', 'expectedFingerprint is outdated');
  }
  const { id, createdAt } = await runInTransaction(context, (startContext) =>
    startErasure(startContext, identity),
  );

  let isRunning = true;
  while (isRunning && Date.now() - createdAt < ERASURE_REQUEST_DURATION_MS) {
    isRunning = await runInTransaction(context, (batchContext) =>
      ERASURE_TASK.runBatch(batchContext, { id }),
    );
  }

  const [erasure] = await serializeErasures(context, [await getRecord(context, Erasure, id)]);
  return erasure;
}
