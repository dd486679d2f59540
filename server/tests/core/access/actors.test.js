import { describe, expect, test } from 'vitest';
import {
  buildSystemContext,
  createMemberActor,
  createSystemActor,
  getActingMember,
} from '../../../src/services/core/access/actors.js';
import {
  ALL_PERMISSIONS,
  assertPermission,
  hasPermission,
} from '../../../src/services/core/access/permissions.js';

const FORBIDDEN_ERROR = expect.objectContaining({ code: 'FORBIDDEN' });

function listGrantedPermissions(context) {
  return ALL_PERMISSIONS.filter((permission) => hasPermission(context, permission));
}

describe('a context without an actor', () => {
  test('has no permission', () => {
    expect(listGrantedPermissions({})).toEqual([]);
  });

  test('fails a permission check with FORBIDDEN', () => {
    expect(() => assertPermission({}, 'workspace.read')).toThrow(FORBIDDEN_ERROR);
  });
});

test('a check of an unknown permission name throws', () => {
  const context = { actor: createSystemActor('import') };

  expect(() => hasPermission(context, 'leads.raed')).toThrow('received "leads.raed"');
});

describe('an actor that is not a member', () => {
  const context = { actor: { type: 'api_key', permissions: ['leads.read'] } };

  test('has only the permissions that it lists', () => {
    expect(listGrantedPermissions(context)).toEqual(['leads.read']);
  });

  test('is refused an operation that needs a member', () => {
    expect(() => getActingMember(context)).toThrow(FORBIDDEN_ERROR);
  });
});

describe('the system actor', () => {
  test('has every permission', () => {
    expect(listGrantedPermissions({ actor: createSystemActor('import') })).toEqual(ALL_PERMISSIONS);
  });

  test.each([undefined, 'unknown'])('rejects the cause %s', (cause) => {
    expect(() => createSystemActor(cause)).toThrow('cause must be one of');
  });

  test("replaces a context's member with its cause", () => {
    const memberContext = { actor: createMemberActor({ id: 'member-id', role: 'rep' }) };

    const { actor } = buildSystemContext(memberContext, 'workflow', 'workflow-id');

    expect(actor).toEqual({
      type: 'system',
      permissions: ALL_PERMISSIONS,
      cause: 'workflow',
      causeId: 'workflow-id',
    });
  });
});
