import { getWebForm, submitWebForm } from '../services/capture/webForms.js';
import { prefersHtml, sendData, sendMessagePage } from './responses.js';

const ERROR_PAGE_BY_CODE = {
  NOT_FOUND: { title: 'Form not found', message: 'This form is no longer taking answers.' },
  INVALID_EMAIL: {
    title: 'Check your email address',
    message: 'Go back, correct it and send the form again.',
  },
  EMPTY_SUBMISSION: {
    title: 'How can we reach you?',
    message: 'Go back and add your name, email or phone number.',
  },
  RATE_LIMITED: { title: 'Too many attempts', message: 'Wait a minute, then send the form again.' },
};

export async function submitForm(request, response) {
  const webForm = await getWebForm(request.params.slug, request.query.workspace);
  await submitWebForm(webForm, request.formFields);

  if (!prefersHtml(request)) {
    sendData(response, { received: true });
    return;
  }
  sendMessagePage(response, {
    workspaceName: webForm.context.workspace.name,
    title: 'Thank you',
    message: 'We have your details and will be in touch soon.',
    isSuccess: true,
  });
}

/** Shows a visitor's browser a page; API clients get the usual error body. */
export function sendFormErrorPage(error, request, response, next) {
  const errorPage = ERROR_PAGE_BY_CODE[error.code];
  if (!errorPage || !prefersHtml(request)) {
    next(error);
    return;
  }
  sendMessagePage(response.status(error.status), errorPage);
}
