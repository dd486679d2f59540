import { HeldMail } from '../../../models/HeldMail.js';
import { InboundMail } from '../../../models/InboundMail.js';
import { MemberMailbox } from '../../../models/MemberMailbox.js';
import { SpamRecord } from '../../../models/SpamRecord.js';
import { buildHeldMailVisibilityCondition, deleteHeldMail } from './heldMails.js';

const MEMBER_REFERENCE = { field: 'memberId', entity: 'members', onDelete: 'cascade' };

export const heldMailEntity = {
  name: 'held-mails',
  schemaName: 'HeldMail',
  model: HeldMail,
  isDerived: true,
  internalTables: [
    {
      model: SpamRecord,
      references: [{ field: 'heldMailId', entity: 'held-mails', onDelete: 'cascade' }],
    },
  ],
  permissions: { read: 'tickets.read', delete: 'tickets.assign' },
  buildVisibilityCondition: buildHeldMailVisibilityCondition,
  operations: { delete: deleteHeldMail },
};

/** The `internalTables` that mail adds to the member entity. */
export const memberMailTables = [
  { model: InboundMail, references: [MEMBER_REFERENCE] },
  { model: MemberMailbox, references: [MEMBER_REFERENCE] },
];
