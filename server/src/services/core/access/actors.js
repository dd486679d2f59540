import { difference } from 'es-toolkit';
import { ForbiddenError } from '../../../errors.js';
import { ALL_PERMISSIONS, MEMBER_ONLY_PERMISSIONS, listRolePermissions } from './permissions.js';

/**
 * Who performs a service call.
 * @typedef {object} Actor
 * @property {'member' | 'api_key' | 'system'} type
 * @property {string[]} permissions
 * @property {object} [member] Set only when `type` is "member".
 * @property {{ id: string, name: string, role: string, owner: object | null }} [apiKey] Set only
 *   when `type` is "api_key". `owner` is the member whose records a rep's key works on.
 * @property {string} [cause] One of SYSTEM_CAUSES when `type` is "system". Any actor has
 *   "cascade" for the rows that follow a record into or out of the trash.
 * @property {string | null} [causeId] The id of the workflow, import, integration or campaign.
 */

const SYSTEM_CAUSES = [
  'account',
  'campaign',
  'capture',
  'import',
  'integration',
  'mail',
  'maintenance',
  'quote',
  'sequence',
  'social',
  'survey',
  'workflow',
];

export function createMemberActor(member) {
  return { type: 'member', permissions: listRolePermissions(member.role), member };
}

export function createApiKeyActor(apiKey) {
  const permissions = difference(listRolePermissions(apiKey.role), MEMBER_ONLY_PERMISSIONS);
  return { type: 'api_key', permissions, apiKey };
}

export function createSystemActor(cause, causeId = null) {
  if (!SYSTEM_CAUSES.includes(cause)) {
    throw new TypeError(`cause must be one of ${SYSTEM_CAUSES.join(', ')}, received "${cause}"`);
  }
  return { type: 'system', permissions: ALL_PERMISSIONS, cause, causeId };
}

export function buildMemberContext(context, member) {
  return { ...context, actor: createMemberActor(member) };
}

export function buildSystemContext(context, cause, causeId) {
  return { ...context, actor: createSystemActor(cause, causeId) };
}

/** The id of the member, the API key, or the record that caused the system's work. */
export function getActorId({ member, apiKey, causeId }) {
  return member?.id ?? apiKey?.id ?? causeId ?? null;
}

/** For an operation that only a person can perform. Throws ForbiddenError for any other actor. */
export function getActingMember({ actor }) {
  if (!actor?.member) {
    throw new ForbiddenError('FORBIDDEN', `actor.type must be "member", received "${actor?.type}"`);
  }
  return actor.member;
}

/** Returns the member or the API key that sent the request. */
export function getCaller({ actor }) {
  return actor.member ?? actor.apiKey;
}

/** Undefined for the system. */
export function getActorRole(context) {
  return getCaller(context)?.role;
}

/** Returns the member whose records count as the actor's own, or null. */
export function findOwningMember({ actor }) {
  return actor?.member ?? actor?.apiKey?.owner ?? null;
}
