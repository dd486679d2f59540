import jwt from 'jsonwebtoken';
import { expect } from 'vitest';
import { FIXTURE_PASSWORD, generateEmail } from './accountFixtures.js';
import { createHttpClient, readData } from './apiClient.js';
import { mailRecorder } from './testServer.js';

const RESET_SUBJECT = 'Reset your password';

function listMailsWithSubject(email, subject) {
  return mailRecorder.listMails(email).filter((mail) => mail.subject === subject);
}

/** Waits for mail number `mailCount` with `subject`. */
export async function waitForMail(email, subject, mailCount = 1) {
  const findMail = () => listMailsWithSubject(email, subject)[mailCount - 1];
  await expect.poll(findMail).toBeDefined();
  return findMail();
}

export function readCodes({ text }) {
  return {
    code: text.match(/^\d{6}$/m)[0],
    longCode: text.match(/( \d{4}){5}/)?.[0].replaceAll(' ', ''),
  };
}

export function repeatRequest(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}

export function postRegistration(values = {}) {
  return createHttpClient()
    .post('/auth/register')
    .send({ email: generateEmail(), password: FIXTURE_PASSWORD, displayName: 'Nia', ...values });
}

export function postLogin({ email }, password = FIXTURE_PASSWORD) {
  return createHttpClient().post('/auth/login').send({ email, password });
}

/** Requests a reset code, and returns the `{ code, longCode }` of the mail that follows. */
export async function requestResetCodes({ email }, http = createHttpClient()) {
  const mailCount = listMailsWithSubject(email, RESET_SUBJECT).length + 1;
  await readData(http.post('/auth/forgot-password').send({ email }));
  return readCodes(await waitForMail(email, RESET_SUBJECT, mailCount));
}

export function postPasswordReset({ email }, values, http = createHttpClient()) {
  return http.post('/auth/reset-password').send({ email, password: FIXTURE_PASSWORD, ...values });
}

export function postRefresh({ refreshToken }, workspaceId) {
  return createHttpClient().post('/auth/refresh').send({ refreshToken, workspaceId });
}

/** Returns the response's tokens with their `claims`, and an `http` client that sends them. */
export async function readSession(pendingResponse) {
  const tokens = await readData(pendingResponse);
  const { accessToken } = tokens;
  return { ...tokens, claims: jwt.decode(accessToken), http: createHttpClient(accessToken) };
}

/** Waits for mail number `mailCount` to `email` and returns its 6-digit code. */
export async function waitForCode(email, mailCount = 1) {
  await expect.poll(() => mailRecorder.listMails(email)).toHaveLength(mailCount);
  const { text } = mailRecorder.listMails(email).at(-1);
  return text.match(/^\d{6}$/m)[0];
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}
