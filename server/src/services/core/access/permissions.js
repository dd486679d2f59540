import { memoize } from 'es-toolkit';
import { ForbiddenError } from '../../../errors.js';

/** The role matrix. "readAll" lifts the restriction to a member's own records. */
export const ROLES_BY_PERMISSION = {
  'workspace.read': ['admin', 'manager', 'rep', 'agent', 'marketer'],
  'workspace.manage': ['admin'],
  'settings.manage': ['admin'],

  'leads.read': ['admin', 'manager', 'rep', 'marketer'],
  'leads.readAll': ['admin', 'manager', 'marketer'],
  'leads.create': ['admin', 'manager', 'rep', 'marketer'],
  'leads.tag': ['admin', 'manager', 'rep', 'marketer'],
  'leads.edit': ['admin', 'manager', 'rep'],
  'leads.delete': ['admin', 'manager', 'rep'],
  'leads.assign': ['admin', 'manager'],

  'opportunities.read': ['admin', 'manager', 'rep'],
  'opportunities.readAll': ['admin', 'manager'],
  'opportunities.edit': ['admin', 'manager', 'rep'],
  'opportunities.delete': ['admin', 'manager', 'rep'],
  'opportunities.assign': ['admin', 'manager'],
  'products.edit': ['admin', 'manager'],
  'targets.edit': ['admin', 'manager'],

  'contacts.read': ['admin', 'manager', 'rep', 'agent', 'marketer'],
  'contacts.readSummary': ['admin', 'manager', 'rep', 'agent'],
  'contacts.tag': ['admin', 'manager', 'rep', 'agent', 'marketer'],
  'contacts.edit': ['admin', 'manager', 'rep', 'agent'],
  'contacts.delete': ['admin', 'manager'],

  'companies.read': ['admin', 'manager', 'rep', 'agent', 'marketer'],
  'companies.tag': ['admin', 'manager', 'rep', 'agent', 'marketer'],
  'companies.edit': ['admin', 'manager', 'rep', 'agent'],
  'companies.delete': ['admin', 'manager'],

  'tickets.read': ['admin', 'manager', 'agent'],
  'tickets.edit': ['admin', 'agent'],
  'tickets.assign': ['admin', 'manager', 'agent'],
  'tickets.addNote': ['admin', 'manager', 'agent'],
  'tickets.supervise': ['admin', 'manager'],
  'savedReplies.edit': ['admin', 'agent'],

  'marketing.read': ['admin', 'manager', 'marketer'],
  'marketing.edit': ['admin', 'marketer'],

  'sequences.enroll': ['admin', 'manager', 'rep', 'marketer'],
  'sequences.edit': ['admin', 'manager', 'marketer'],

  'dashboard.readAll': ['admin', 'manager', 'agent', 'marketer'],
  'reports.campaignPerformance': ['admin', 'manager', 'marketer'],
  'reports.leadSources': ['admin', 'manager', 'rep', 'marketer'],
  'reports.winRate': ['admin', 'manager', 'rep'],
  'reports.ticketResolution': ['admin', 'manager', 'agent'],
  'reports.repPerformance': ['admin', 'manager'],

  'leads.import': ['admin', 'manager', 'marketer'],
  'records.import': ['admin', 'manager'],
  'records.export': ['admin', 'manager'],
  'records.merge': ['admin', 'manager'],

  'records.restore': ['admin', 'manager', 'rep', 'agent'],
  'trash.readSales': ['admin', 'manager'],
  'trash.readTickets': ['admin'],
  'audit.read': ['admin'],
  'privacy.manage': ['admin'],
};

export const ALL_PERMISSIONS = Object.keys(ROLES_BY_PERMISSION);

/** No API key has these, so that a leaked key cannot grant access that outlasts its revocation. */
export const MEMBER_ONLY_PERMISSIONS = ['workspace.manage'];

/** The `permissions` of an entity that only admins read and write. */
export const SETTINGS_PERMISSIONS = {
  read: 'settings.manage',
  create: 'settings.manage',
  update: 'settings.manage',
  delete: 'settings.manage',
};

/** The `permissions` of an entity that marketers edit and managers read. */
export const MARKETING_PERMISSIONS = {
  read: 'marketing.read',
  create: 'marketing.edit',
  update: 'marketing.edit',
  delete: 'marketing.edit',
};

function assertKnownPermission(permission) {
  if (!Object.hasOwn(ROLES_BY_PERMISSION, permission)) {
    throw new TypeError(
      `permission must be a key of ROLES_BY_PERMISSION, received "${permission}"`,
    );
  }
}

export function listRolesWithPermission(permission) {
  return ROLES_BY_PERMISSION[permission];
}

export const listRolePermissions = memoize((role) =>
  ALL_PERMISSIONS.filter((permission) => ROLES_BY_PERMISSION[permission].includes(role)),
);

/**
 * A context without an actor has no permission.
 * @param {string} [permission] Undefined for an operation that an entity does not offer.
 */
export function hasPermission({ actor }, permission) {
  if (permission === undefined) {
    return false;
  }
  assertKnownPermission(permission);
  return actor?.permissions.includes(permission) ?? false;
}

function describeActor(actor) {
  const role = (actor?.member ?? actor?.apiKey)?.role;
  return role ? `The ${actor.type} with role "${role}"` : `Actor of type "${actor?.type}"`;
}

export function assertPermission(context, permission) {
  if (!hasPermission(context, permission)) {
    throw new ForbiddenError(
      'FORBIDDEN',
      `${describeActor(context.actor)} lacks permission "${permission}"`,
    );
  }
}
