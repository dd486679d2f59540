import { beforeEach, describe, expect, test } from 'vitest';
import { User } from '../../../src/models/User.js';
import { TWO_STEP_LIMITS } from '../../../src/services/accounts/auth/secondStep.js';
import {
  addMemberClient,
  createAdminClient,
  FIXTURE_PASSWORD,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { generateAuthenticatorCode } from '../../helpers/authenticator.js';
import { readError } from '../../helpers/responses.js';
import {
  postLogin,
  postPasswordReset,
  postRegistration,
  readSession,
  repeatRequest,
  requestResetCodes,
  waitForMail,
} from '../../helpers/sessionFixtures.js';
import {
  enableTwoStep,
  postActivation,
  postTwoStepAction,
  postTwoStepLogin,
} from '../../helpers/twoStepFixtures.js';

const CODE_REQUIRED = { status: 400, code: 'TWO_STEP_CODE_REQUIRED' };
const INVALID_CODE = { status: 400, code: 'INVALID_TWO_STEP_CODE' };
const EXPIRED_STEP_OFFSET = -2;

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

describe('setup', () => {
  test('changes nothing until a code confirms it', async () => {
    const setup = await readData(postTwoStepAction(admin, 'setup'));

    const response = postActivation(admin, generateAuthenticatorCode(setup, EXPIRED_STEP_OFFSET));

    expect(await readError(response)).toEqual(INVALID_CODE);
    expect(await postLogin(admin.user)).toHaveProperty('status', 200);
  });

  test('returns one secret as a key, a link and a QR code', async () => {
    const { secret, url, qrCodeUrl } = await readData(postTwoStepAction(admin, 'setup'));

    expect(url).toMatch(new RegExp(`^otpauth://totp/Tercet:.*secret=${secret}&`));
    expect(qrCodeUrl).toMatch(/^data:image\/png;base64,/);
  });

  test('needs a verified email address', async () => {
    const session = await readSession(postRegistration());

    const error = await readError(postTwoStepAction(session, 'setup'));

    expect(error).toEqual({ status: 403, code: 'EMAIL_NOT_VERIFIED' });
  });

  test('ends only the other sessions', async () => {
    const otherSession = await readSession(postLogin(admin.user));

    await enableTwoStep(admin);

    expect(await otherSession.http.get('/me')).toHaveProperty('status', 401);
    expect(await admin.getData('/me')).toMatchObject({ user: { hasTwoStep: true } });
  });
});

describe('with two-step sign-in', () => {
  let setup;

  beforeEach(async () => {
    setup = await enableTwoStep(admin);
  });

  test('stores neither the secret nor a recovery code as text', async () => {
    const storedText = JSON.stringify(await User.findByPk(admin.user.id));
    const secrets = [setup.secret, ...setup.recoveryCodes];

    expect(storedText).not.toMatch(new RegExp(secrets.join('|').replaceAll('-', '-?')));
  });

  test('asks for a code only after the correct password', async () => {
    expect(await readError(postLogin(admin.user))).toEqual(CODE_REQUIRED);
    expect(await postLogin(admin.user, 'wrong password')).toHaveProperty('status', 401);
  });

  test.each([
    ['an authenticator code', () => setup.nextCode],
    ['a recovery code', () => setup.recoveryCodes[0]],
  ])('accepts %s once among concurrent requests', async (_name, getCode) => {
    const responses = await repeatRequest(3, () => postTwoStepLogin(admin.user, getCode()));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('refuses the code that confirmed the setup', async () => {
    expect(await readError(postTwoStepLogin(admin.user, setup.usedCode))).toEqual(INVALID_CODE);
  });

  test('accepts a recovery code in capitals and with spaces', async () => {
    const typedCode = setup.recoveryCodes[0].toUpperCase().replaceAll('-', ' ');

    expect(await postTwoStepLogin(admin.user, typedCode)).toHaveProperty('status', 200);
  });

  test('reports a used recovery code', async () => {
    await postTwoStepLogin(admin.user, setup.recoveryCodes[0]);

    await waitForMail(admin.user.email, 'A recovery code was used');
    expect(await admin.getData('/me')).toMatchObject({ user: { recoveryCodeCount: 7 } });
  });

  test('accepts only a recovery code after too many wrong codes', async () => {
    const wrongCode = generateAuthenticatorCode(setup, EXPIRED_STEP_OFFSET);

    await repeatRequest(TWO_STEP_LIMITS.sharedLimit, () => postTwoStepLogin(admin.user, wrongCode));

    expect(await postTwoStepLogin(admin.user, setup.nextCode)).toHaveProperty('status', 429);
    expect(await postTwoStepLogin(admin.user, setup.recoveryCodes[0])).toHaveProperty(
      'status',
      200,
    );
  });

  test('resets the password only with the second step', async () => {
    const { code } = await requestResetCodes(admin.user);

    const error = await readError(postPasswordReset(admin.user, { code }));
    const response = await postPasswordReset(admin.user, { code, twoStepCode: setup.nextCode });

    expect(error).toEqual(CODE_REQUIRED);
    expect(response.body.data.user.hasTwoStep).toBe(true);
  });

  test.each([
    ['/me/two-step/setup', {}],
    ['/me/two-step/disable', {}],
    ['/me/two-step/recovery-codes', {}],
    ['/me/email-change', { email: generateEmail() }],
    ['/me/delete', {}],
  ])('%s refuses the password alone', async (path, values) => {
    await addMemberClient(admin, 'admin');

    const response = admin.http.post(path).send({ password: FIXTURE_PASSWORD, ...values });

    expect(await readError(response)).toEqual(CODE_REQUIRED);
  });

  test('replaces every recovery code', async () => {
    const { recoveryCodes } = await readData(
      postTwoStepAction(admin, 'recovery-codes', setup.nextCode),
    );

    expect(await postTwoStepLogin(admin.user, setup.recoveryCodes[0])).toHaveProperty(
      'status',
      400,
    );
    expect(await postTwoStepLogin(admin.user, recoveryCodes[0])).toHaveProperty('status', 200);
  });

  test('moves to another authenticator', async () => {
    const newSetup = await enableTwoStep(admin, setup.recoveryCodes[0]);

    expect(await readError(postTwoStepLogin(admin.user, setup.nextCode))).toEqual(INVALID_CODE);
    expect(await postTwoStepLogin(admin.user, newSetup.nextCode)).toHaveProperty('status', 200);
  });

  test('accepts the password alone after it is disabled', async () => {
    await readData(postTwoStepAction(admin, 'disable', setup.nextCode));

    expect(await postLogin(admin.user)).toHaveProperty('status', 200);
  });
});
