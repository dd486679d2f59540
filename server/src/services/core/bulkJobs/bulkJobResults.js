import { pick } from 'es-toolkit';
import { findVisibleRecords } from '../access/visibleRecords.js';
import { listSchemaProperties } from '../records/contractSchemas.js';
import { findEntity } from '../records/entityRegistry.js';
import { queryRows } from '../records/transactions.js';

const NAMED_RECORD_COUNT = 50;

/** Titles are read with each request, so the job holds no copy of a record that is now hidden. */
async function listSkippedGroups(context, job) {
  const entity = findEntity(job.entity);
  const groups = await queryRows(
    context,
    `SELECT error_code AS "errorCode", count(*)::integer AS "recordCount",
       (array_agg(record_id ORDER BY record_id))[1:${NAMED_RECORD_COUNT}] AS "recordIds"
     FROM bulk_job_records
     WHERE workspace_id = $workspaceId AND bulk_job_id = $id AND error_code IS NOT NULL
     GROUP BY error_code ORDER BY count(*) DESC, error_code`,
    { id: job.id },
  );
  const records = await findVisibleRecords(context, entity, {
    id: groups.flatMap((group) => group.recordIds),
  });

  return groups.map(({ recordIds, ...group }) => ({
    ...group,
    records: records
      .filter(({ id }) => recordIds.includes(id))
      .map((record) => ({ id: record.id, title: entity.getTitle(record) })),
  }));
}

export async function serializeBulkJob(context, job) {
  const skippedGroups = job.skippedCount > 0 ? await listSkippedGroups(context, job) : [];
  return pick({ ...job, skippedGroups }, listSchemaProperties('BulkJob'));
}
