import { BulkJob } from '../../../models/BulkJob.js';
import { Import } from '../../../models/Import.js';
import { Invitation } from '../../../models/Invitation.js';
import { Member } from '../../../models/Member.js';
import { OAuthState } from '../../../models/OAuthState.js';
import { Reassignment } from '../../../models/Reassignment.js';
import { memberMailTables } from '../../mail/inbound/entities.js';

// Membership changes are direct calls, so neither entity has outbox operations.

export const memberEntity = {
  name: 'members',
  schemaName: 'Member',
  model: Member,
  // Deleting an account leaves no copy of its address.
  untrackedFields: ['email', 'userId', 'lastAssignedAt'],
  getTitle: (member) => member.displayName,
  availableCondition: { active: true },
  internalTables: [
    ...memberMailTables,
    { model: Import, references: [{ field: 'memberId', entity: 'members', onDelete: 'cascade' }] },
    {
      model: OAuthState,
      references: [{ field: 'memberId', entity: 'members', onDelete: 'cascade' }],
    },
    { model: BulkJob, references: [{ field: 'memberId', entity: 'members', onDelete: 'cascade' }] },
    {
      model: Reassignment,
      references: [
        { field: 'memberId', entity: 'members', onDelete: 'restrict' },
        { field: 'targetMemberId', entity: 'members', onDelete: 'restrict' },
        { field: 'byMemberId', entity: 'members', onDelete: 'restrict' },
      ],
    },
  ],
  permissions: { read: 'workspace.read' },
};

export const invitationEntity = {
  name: 'invitations',
  schemaName: 'Invitation',
  model: Invitation,
  // Deleting an account leaves no copy of its address.
  untrackedFields: ['email'],
  permissions: { read: 'workspace.manage' },
};
