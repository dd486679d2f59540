import * as confirmation from '../services/sales/capture/consentConfirmation.js';
import { renderPage } from '../views/render.js';
import { createNotFoundPageHandler, sendMessagePage } from './responses.js';

async function readRequestedLink({ params }, response) {
  const link = await confirmation.readConfirmationToken(params.token);
  response.locals.workspace = link.context.workspace;
  return link;
}

function sendConfirmedPage(response) {
  sendMessagePage(response, {
    title: 'You are on the list',
    message: 'Thank you for confirming. Every marketing email has a link to unsubscribe.',
    isSuccess: true,
  });
}

/** Mail scanners follow links, so only the page's button confirms. */
export async function showConfirmationPage(request, response) {
  const consent = await confirmation.getSubmittedConsent(
    await readRequestedLink(request, response),
  );
  if (consent.confirmedAt) {
    sendConfirmedPage(response);
    return;
  }

  const { workspace } = response.locals;
  response.send(renderPage('confirmationPage', { ...consent, title: 'One last step', workspace }));
}

export async function confirmConsent(request, response) {
  await confirmation.confirmConsent(await readRequestedLink(request, response));
  sendConfirmedPage(response);
}

export const sendInvalidLinkPage = createNotFoundPageHandler({
  title: 'This link no longer works',
  message: 'Send the form again to get a new one.',
});
