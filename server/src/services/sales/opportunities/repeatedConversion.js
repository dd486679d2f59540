import { Op } from 'sequelize';
import { ConflictError } from '../../../errors.js';
import { Member } from '../../../models/Member.js';
import { findVisibleRecords } from '../../core/access/visibleRecords.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { findRecord } from '../../core/records/recordStore.js';

/** The error names who converted the lead, and its opportunity to a member who may read it. */
export async function assertLeadUnconverted(context, lead) {
  if (lead.status !== 'converted') {
    return;
  }

  const memberId = lead.fieldEdits.convertedAt?.byMemberId ?? null;
  const member = await findRecord(context, Member, { id: memberId });
  const [opportunity] = await findVisibleRecords(context, findEntity('opportunities'), {
    [Op.or]: [{ leadId: lead.id }, { otherLeadIds: { [Op.contains]: [lead.id] } }],
  });

  const message = `Lead "${lead.id}" is already converted`;
  throw new ConflictError('LEAD_ALREADY_CONVERTED', message, [
    { field: 'leadId', message, recordId: opportunity?.id, memberName: member?.displayName },
  ]);
}
