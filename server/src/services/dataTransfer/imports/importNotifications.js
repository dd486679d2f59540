import { Op } from 'sequelize';
import { Notification } from '../../../models/Notification.js';
import { notifyMember } from '../../core/notifications/notifications.js';
import { deleteRecords } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { findImporter } from '../importers/importers.js';

/** Lists one notification for each member who owns records that the import created. */
async function listOwnerNotifications(context, { id: importId, entity, fileName }) {
  const { nouns } = findImporter(entity);
  if (!nouns) {
    return [];
  }

  const ownerCounts = await queryRows(
    context,
    `SELECT owner_id AS "ownerId", count(*)::integer AS "recordCount" FROM import_rows
     WHERE workspace_id = $workspaceId AND import_id = $importId AND owner_id IS NOT NULL
     GROUP BY owner_id`,
    { importId },
  );
  return ownerCounts.map(({ ownerId, recordCount }) => {
    const noun = recordCount === 1 ? nouns.one : nouns.other;
    return {
      memberId: ownerId,
      kind: `${entity}_imported`,
      title: `${recordCount.toLocaleString('en-US')} ${noun} from ${fileName}`,
    };
  });
}

export async function notifyOwners(context, importRecord) {
  for (const { memberId, ...notification } of await listOwnerNotifications(context, importRecord)) {
    await notifyMember(context, memberId, notification);
  }
}

export async function deleteOwnerNotifications(context, importRecord) {
  const createdAt = { [Op.between]: [importRecord.createdAt, importRecord.finishedAt] };
  for (const notification of await listOwnerNotifications(context, importRecord)) {
    await deleteRecords(context, Notification, { ...notification, createdAt });
  }
}
