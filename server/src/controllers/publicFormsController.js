import { getClientKey } from '../middleware/rateLimit.js';
import { getForm, submitWebForm } from '../services/sales/capture/webForms.js';
import { buildPageUrl } from '../services/marketing/landingPages/landingPages.js';
import { renderLandingPage } from '../services/marketing/landingPages/pageRendering.js';
import { getPageVisit, submitLandingPage } from '../services/marketing/landingPages/pageVisits.js';
import { sendThankYouPage } from './publicPagesController.js';
import { prefersHtml, sendData, sendMessagePage } from './responses.js';

const NOT_FOUND_PAGE = {
  title: 'Form not found',
  message: 'This form is no longer taking answers.',
};

const ERROR_PAGE_BY_CODE = {
  NOT_FOUND: NOT_FOUND_PAGE,
  WORKSPACE_REQUIRED: NOT_FOUND_PAGE,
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

// A landing page shows these in its own form, with what the visitor typed.
const INLINE_ERROR_BY_CODE = {
  INVALID_EMAIL: { field: 'email', message: 'Enter an email address like name@example.com.' },
  EMPTY_SUBMISSION: { message: 'Add your details so that we can reach you.' },
};

function readPost(request) {
  return { fields: request.formFields, clientAddress: getClientKey(request) };
}

async function submitPageForm(request, response, { context, source }) {
  const visit = await getPageVisit(context, source.slug, request.query.ref);
  let outcome;
  try {
    outcome = await submitLandingPage(visit, readPost(request));
  } catch (submissionError) {
    const error = INLINE_ERROR_BY_CODE[submissionError.code];
    if (!error || !prefersHtml(request)) {
      throw submissionError;
    }
    const form = { actionUrl: visit.actionUrl, submittedFields: request.formFields, error };
    response
      .status(submissionError.status)
      .send(await renderLandingPage(context, visit.page, form));
    return;
  }

  if (prefersHtml(request)) {
    // After a redirect, reloading the page does not submit the form again.
    const query = outcome.needsConfirmation ? '?confirm=1' : '';
    response.redirect(303, `${buildPageUrl(context.workspace, visit.page)}/thanks${query}`);
  } else {
    sendData(response, { received: true });
  }
}

export async function submitForm(request, response) {
  const form = await getForm(request.params.slug, request.query.workspace);
  response.locals.workspace = form.context.workspace;
  if (form.source.kind === 'landing_page') {
    await submitPageForm(request, response, form);
    return;
  }

  const { needsConfirmation } = await submitWebForm(form, readPost(request));
  if (prefersHtml(request)) {
    sendThankYouPage(response, form.context.workspace, { needsConfirmation });
  } else {
    sendData(response, { received: true });
  }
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
