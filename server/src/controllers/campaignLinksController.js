import { readTrackingToken, recordEngagement } from '../services/marketing/campaigns/tracking.js';
import * as unsubscribes from '../services/marketing/campaigns/unsubscribes.js';
import { renderPage } from '../views/render.js';
import { createNotFoundPageHandler, sendMessagePage } from './responses.js';

const TRANSPARENT_GIF = Buffer.from(
  'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7',
  'base64',
);

/** HEAD comes from scanners, not readers. A failure to count must not break the reader's link. */
async function countEngagement(request, trackedLink) {
  if (request.method === 'HEAD') {
    return;
  }
  try {
    await recordEngagement(trackedLink);
  } catch (error) {
    request.log.error({ err: error }, 'Cannot record campaign engagement');
  }
}

export async function trackOpen(request, response) {
  await countEngagement(request, readTrackingToken('open', request.params.token));

  // Webmail loads the image from its own origin.
  response.set({ 'Cache-Control': 'no-store', 'Cross-Origin-Resource-Policy': 'cross-origin' });
  response.type('gif').send(TRANSPARENT_GIF);
}

export async function trackClick(request, response) {
  const trackedLink = readTrackingToken('click', request.params.token);
  await countEngagement(request, trackedLink);

  response.set('Cache-Control', 'no-store').redirect(trackedLink.targetUrl);
}

function sendUnsubscribedPage(response, { context, email }) {
  const { workspace } = context;
  sendMessagePage(response, {
    workspace,
    title: 'You are unsubscribed',
    message: `${email} will get no more marketing email from ${workspace.name}.`,
    isSuccess: true,
  });
}

export async function showUnsubscribePage(request, response) {
  const subscription = await unsubscribes.getSubscription(request.params.token);
  if (subscription.isUnsubscribed) {
    sendUnsubscribedPage(response, subscription);
    return;
  }

  const { context, email } = subscription;
  response.send(
    renderPage('unsubscribePage', {
      title: 'Unsubscribe',
      workspace: context.workspace,
      email,
    }),
  );
}

export async function unsubscribeEmail(request, response) {
  const subscription = await unsubscribes.getSubscription(request.params.token);
  await unsubscribes.unsubscribeEmail(subscription);

  sendUnsubscribedPage(response, subscription);
}

export const sendInvalidLinkPage = createNotFoundPageHandler({
  title: 'This link does not work',
  message: 'Part of it may be missing. Open it again from the email.',
});
