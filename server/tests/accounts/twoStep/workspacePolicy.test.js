import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { readError } from '../../helpers/responses.js';
import { postLogin, waitForMail } from '../../helpers/sessionFixtures.js';
import { enableTwoStep, postTwoStepAction } from '../../helpers/twoStepFixtures.js';

const RESET_SCRIPT_PATH = fileURLToPath(
  new URL('../../../scripts/resetTwoStep.js', import.meta.url),
);

let admin;
let rep;

function patchRequirement() {
  return admin.http.patch(`/workspaces/${admin.workspace.id}`).send({ requiresTwoStep: true });
}

beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep');
});

test('refuses the requirement from an admin without two-step sign-in', async () => {
  expect(await readError(patchRequirement())).toEqual({
    status: 409,
    code: 'TWO_STEP_NOT_ENABLED',
  });
});

test('lists the members without two-step sign-in first', async () => {
  await enableTwoStep(admin);

  expect(await admin.getData('/two-step-statuses')).toMatchObject([
    { memberId: rep.member.id, hasTwoStep: false },
    { memberId: admin.member.id, hasTwoStep: true },
  ]);
});

describe('a workspace that requires two-step sign-in', () => {
  let adminSetup;

  beforeEach(async () => {
    adminSetup = await enableTwoStep(admin);
    await readData(patchRequirement());
  });

  test('refuses a member who lacks it', async () => {
    const error = await readError(rep.http.get('/leads'));

    expect(error).toEqual({ status: 403, code: 'TWO_STEP_SETUP_REQUIRED' });
  });

  test('stays in the workspaces of that member, whose phone then keeps its outbox', async () => {
    const { id, name } = admin.workspace;

    expect(await rep.getData('/me')).toMatchObject({
      workspace: null,
      twoStepRequiredBy: { id, name },
      workspaces: [{ id }],
    });
  });

  test('admits the same session after the setup', async () => {
    await enableTwoStep(rep);

    expect(await rep.http.get('/leads')).toHaveProperty('status', 200);
  });

  test('keeps a member from disabling it', async () => {
    const error = await readError(postTwoStepAction(admin, 'disable', adminSetup.nextCode));

    expect(error).toEqual({ status: 409, code: 'TWO_STEP_ENFORCED' });
  });
});

describe('reset', () => {
  function postReset({ member }) {
    return admin.http.post(`/members/${member.id}/reset-two-step`);
  }

  beforeEach(() => enableTwoStep(rep));

  test('ends the sessions, and lets the member sign in with the password', async () => {
    await readData(postReset(rep));

    await waitForMail(rep.user.email, 'Your two-step sign-in was reset');
    expect(await rep.http.get('/me')).toHaveProperty('status', 401);
    expect(await postLogin(rep.user)).toHaveProperty('status', 200);
  });

  test('is refused for a member of a workspace that the admin does not manage', async () => {
    await readData(rep.http.post('/workspaces').send({ name: 'Harbor', currency: 'USD' }));

    expect(await readError(postReset(rep))).toEqual({
      status: 409,
      code: 'MEMBER_OF_OTHER_WORKSPACE',
    });
  });

  test('is refused for a deactivated member', async () => {
    await readData(admin.http.patch(`/members/${rep.member.id}`).send({ active: false }));

    expect(await postReset(rep)).toHaveProperty('status', 403);
  });

  test("is refused for the admin's own account", async () => {
    await enableTwoStep(admin);

    expect(await postReset(admin)).toHaveProperty('status', 403);
  });

  test("works from the operator's script", async () => {
    await promisify(execFile)(process.execPath, [RESET_SCRIPT_PATH, rep.user.email]);

    expect(await postLogin(rep.user)).toHaveProperty('status', 200);
  });
});
