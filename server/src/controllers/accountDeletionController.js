import { settings } from '../config/settings.js';
import { getFormValues } from '../middleware/publicFormBody.js';
import * as accountDeletion from '../services/accounts/profile/accountDeletion.js';
import { assertMatchesSchema } from '../services/core/records/contractSchemas.js';
import { renderPage } from '../views/render.js';
import { getRequestClient } from './requestClient.js';
import { sendMessagePage } from './responses.js';

export const PAGE_PATH = '/public/delete-account';

// The layout shows this name as its header.
const PAGE_OWNER = { workspaceName: 'Tercet' };

const ERROR_MESSAGE_BY_CODE = {
  VALIDATION_FAILED: 'Enter the email address that you sign in with.',
  INVALID_CODE: 'That code is wrong or has expired. Check it, or start again.',
  TWO_STEP_CODE_REQUIRED: 'This account has two-step sign-in. Enter that code too.',
  INVALID_TWO_STEP_CODE: 'That authenticator or recovery code is wrong, or was already used.',
  RATE_LIMITED: 'Too many attempts. Wait a minute, then use the longer code from our email.',
};

function sendFormPage(response, values) {
  const page = renderPage('accountDeletionPage', {
    ...PAGE_OWNER,
    ...values,
    title: 'Delete your account',
    pageUrl: `${settings.publicUrl}${PAGE_PATH}`,
  });
  response.set('Cache-Control', 'no-store').send(page);
}

export function showDeletionPage(_request, response) {
  sendFormPage(response, {});
}

/** A post without `code` mails one. A post with it deletes the account. */
export async function submitDeletionPage(request, response) {
  const { email, code, twoStepCode } = getFormValues(request);
  const client = getRequestClient(request);
  assertMatchesSchema('Email', email);

  if (code === undefined) {
    await accountDeletion.requestDeletionCode(email, client);
    sendFormPage(response, { email, asksForCode: true });
    return;
  }

  const input = { email, code: code.replace(/\s/g, ''), twoStepCode };
  await accountDeletion.deleteAccountByCode(input, client);
  sendMessagePage(response, {
    ...PAGE_OWNER,
    title: 'Your account was deleted',
    message: 'You are signed out everywhere. Remove the app to clear what it kept on your phone.',
    isSuccess: true,
  });
}

function findErrorMessage({ code, details }) {
  if (code !== 'LAST_ADMIN') {
    return ERROR_MESSAGE_BY_CODE[code];
  }
  const names = details.map((detail) => detail.message).join(', ');
  return `You are the only admin of ${names}. In the app, make someone else an admin there, or delete the workspace, first.`;
}

export function sendDeletionErrorPage(error, request, response, _next) {
  const status = error.status ?? 500;
  if (status >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }

  const { email, code, twoStepCode } = getFormValues(request);
  sendFormPage(response.status(status), {
    email,
    code,
    asksForCode: code !== undefined,
    asksForTwoStepCode: twoStepCode !== undefined || error.code === 'TWO_STEP_CODE_REQUIRED',
    errorMessage: findErrorMessage(error) ?? 'Something went wrong. Try again in a moment.',
  });
}
