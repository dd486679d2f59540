import { randomUUID } from 'node:crypto';
import { generateEmail } from '../../../helpers/accountFixtures.js';
import { createMeeting, createTargetRecord } from '../accessFixtures.js';
import { ADMIN, CONTACT_EDITORS, SUPPORT_READERS } from '../roles.js';
import { allowRoles, MESSAGE } from './builders.js';

export const MAIL_EXPECTATIONS = {
  'POST /activities/{id}/invitation': { roles: CONTACT_EDITORS, createTarget: createMeeting },
  'GET /mail-settings': allowRoles(CONTACT_EDITORS),
  'PATCH /mail-settings': allowRoles(CONTACT_EDITORS, { signature: 'Ada' }),
  'POST /mail-settings/logging-address': allowRoles(CONTACT_EDITORS),
  'POST /forwarding-tests': allowRoles(ADMIN, { address: generateEmail(), mailbox: 'support' }),
  'POST /held-mails/{id}/release': {
    roles: SUPPORT_READERS,
    createTarget: (workspace, role) => createTargetRecord(workspace, 'held-mails', role),
  },
  'POST /messages': {
    roles: CONTACT_EDITORS,
    buildBody: ({ contacts }) => ({
      ...MESSAGE,
      id: randomUUID(),
      parentType: 'contact',
      parentId: contacts.id,
    }),
  },
  'POST /messages/{id}/retry': allowRoles(CONTACT_EDITORS),
  'POST /templates/preview': {
    roles: SUPPORT_READERS,
    refusalCode: 'NOT_FOUND',
    buildBody: ({ tickets }) => ({ ...MESSAGE, parentType: 'ticket', parentId: tickets.id }),
  },
  'POST /sending-domains': allowRoles(ADMIN, { domain: 'acme.example' }),
  'POST /sending-domains/{id}/verify': allowRoles(ADMIN),
};
