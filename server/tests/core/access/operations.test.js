import { beforeAll, describe, expect, test } from 'vitest';
import { openApiDocument } from '../../../src/config/openApiDocument.js';
import { collectFromFeatures } from '../../../src/features/index.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { listIds } from '../../helpers/responses.js';
import { EARLIEST_INSTANT } from '../../helpers/syncFixtures.js';
import { addKeyClientsByRole, createPopulatedWorkspace, hasReferences } from './accessFixtures.js';
import {
  EXPECTATION_BY_OPERATION,
  MEMBER_ONLY_PATTERNS,
  PUBLIC_OPERATIONS,
  READ_ROLES_BY_ENTITY,
} from './operationExpectations.js';
import { formatWriteOperation, WRITE_CASES } from './recordWrites.js';
import { mapRoles } from './roles.js';

const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];
const ANY_REFUSAL_CODE = expect.toBeOneOf(['FORBIDDEN', 'NOT_FOUND']);
const REPORT_NAMES = openApiDocument.components.schemas.ReportName.enum;

let workspace;
let keyClientsByRole;
let otherAdmin;

beforeAll(async () => {
  workspace = await createPopulatedWorkspace();
  keyClientsByRole = await addKeyClientsByRole(workspace);
  otherAdmin = await createAdminClient();
});

/** Lists a report operation once for each report, because their roles differ. */
function listContractOperations(isIncluded = () => true) {
  return Object.entries(openApiDocument.paths)
    .flatMap(([path, pathItem]) =>
      HTTP_METHODS.filter((method) => pathItem[method] && isIncluded(pathItem[method])).map(
        (method) => `${method.toUpperCase()} ${path}`,
      ),
    )
    .flatMap((operation) =>
      operation.includes('{name}')
        ? REPORT_NAMES.map((name) => operation.replace('{name}', name))
        : operation,
    )
    .sort();
}

/** Calls the operation with the ids of `workspace`. */
async function sendRequest(http, operation, role) {
  const { buildQuery, buildBody, uploadFields, createTarget } = EXPECTATION_BY_OPERATION[operation];
  const [method, path] = operation.split(' ');
  const target = (await createTarget?.(workspace, role)) ?? workspace.records[path.split('/')[1]];
  const query = buildQuery?.(workspace.records) ?? {};
  const request = http[method.toLowerCase()](path.replace('{id}', target?.id)).query(query);

  return uploadFields
    ? request.field(uploadFields).attach('file', Buffer.from('Name\nBerg'), 'people.csv')
    : request.send(buildBody?.(workspace.records));
}

test('every operation of the contract has an expectation', () => {
  const expectedOperations = [
    ...PUBLIC_OPERATIONS,
    ...Object.keys(EXPECTATION_BY_OPERATION),
    ...WRITE_CASES.map(([op, entityName]) => formatWriteOperation(op, entityName)),
  ];

  expect(listContractOperations()).toEqual(expectedOperations.sort());
});

test('only the listed operations need no token', () => {
  const operations = listContractOperations(({ security }) => security?.length === 0);

  expect(operations).toEqual(PUBLIC_OPERATIONS.toSorted());
});

test('every route that bypasses the contract check is a listed public operation', () => {
  const operations = collectFromFeatures('publicRouters')
    .flatMap((router) => router.stack.flatMap((layer) => layer.route ?? []))
    .flatMap(({ path, methods }) =>
      Object.keys(methods).map(
        (method) => `${method.toUpperCase()} ${path.replace(/:(\w+)/g, '{$1}')}`,
      ),
    );

  expect(PUBLIC_OPERATIONS).toEqual(expect.arrayContaining(['GET /health', ...operations]));
});

describe.each(Object.entries(EXPECTATION_BY_OPERATION))('%s', (operation, expectation) => {
  const { roles, errorCode, revokesAccess, buildQuery, buildBody } = expectation;
  const { refusalCode = 'FORBIDDEN', otherWorkspaceStatus = 404 } = expectation;

  async function sendAsMember(client) {
    const { role } = client.member;
    const { http } = revokesAccess ? await addMemberClient(client, role) : client;
    return sendRequest(http, operation, role);
  }

  /** A 409 concerns the state of the shared record, which is checked after authorization. */
  function getOutcome({ ok, status, body }) {
    return ok || status === 409 || body.error.code === errorCode ? 'allowed' : body.error.code;
  }

  test.each([undefined, 'invalid'])('is 401 with token %s', async (accessToken) => {
    const response = await sendRequest(createHttpClient(accessToken), operation, 'admin');

    expect(response.status).toBe(401);
  });

  test(`allows only ${roles}`, async () => {
    const outcomes = await mapRoles((role) =>
      sendAsMember(workspace.clientsByRole[role]).then(getOutcome),
    );

    expect(outcomes).toEqual(
      await mapRoles((role) => (roles.includes(role) ? 'allowed' : refusalCode)),
    );
  });

  const isMemberOnly =
    expectation.isMemberOnly || MEMBER_ONLY_PATTERNS.some((pattern) => pattern.test(operation));
  const keyRoles = isMemberOnly ? [] : roles;
  const keyRefusalCode = isMemberOnly ? ANY_REFUSAL_CODE : refusalCode;

  test(`allows only the API keys of [${keyRoles}]`, async () => {
    const outcomes = await mapRoles((role) =>
      sendRequest(keyClientsByRole[role].http, operation, role).then(getOutcome),
    );

    expect(outcomes).toEqual(
      await mapRoles((role) => (keyRoles.includes(role) ? 'allowed' : keyRefusalCode)),
    );
  });

  test('gives the admin of another workspace none of the records', async () => {
    const input = (buildBody ?? buildQuery)?.(workspace.records);
    const hasIds = operation.includes('{id}') || hasReferences(input);
    const hiddenIds = hasIds ? [] : listIds(Object.values(workspace.records));

    const response = await sendAsMember(otherAdmin);

    expect(hasIds ? response.status : getOutcome(response)).toBe(
      hasIds ? otherWorkspaceStatus : 'allowed',
    );
    expect(response.text ?? '').not.toMatch(new RegExp(['Raman', ...hiddenIds].join('|')));
  });
});

describe.each(Object.entries(READ_ROLES_BY_ENTITY))('syncing %s', (entityName, roles) => {
  describe.each([{ workingSet: true }, { updatedSince: EARLIEST_INSTANT }])('with %j', (query) => {
    test(`allows only ${roles}`, async () => {
      const responses = await mapRoles((role) =>
        workspace.clientsByRole[role].http.get(`/${entityName}`).query(query),
      );

      expect(responses).toMatchObject(
        await mapRoles((role) => ({ status: roles.includes(role) ? 200 : 403 })),
      );
    });

    test('omits the records of another workspace', async () => {
      const records = await otherAdmin.getData(`/${entityName}`, query);

      expect(listIds(records)).not.toContain(workspace.records[entityName].id);
    });
  });
});
