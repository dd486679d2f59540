import { Invitation } from '../../../models/Invitation.js';
import { Member } from '../../../models/Member.js';

// Membership changes are direct calls, so neither entity has outbox operations.

export const memberEntity = {
  name: 'members',
  schemaName: 'Member',
  model: Member,
  permissions: { read: 'workspace.read' },
};

export const invitationEntity = {
  name: 'invitations',
  schemaName: 'Invitation',
  model: Invitation,
  permissions: { read: 'settings.manage' },
};
