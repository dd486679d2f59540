import {
  readTrackingToken,
  recordEngagement,
  UNSUBSCRIBE_LINK,
} from '../services/marketing/campaigns/tracking.js';
import * as unsubscribes from '../services/marketing/campaigns/unsubscribes.js';
import { renderPage } from '../views/render.js';
import { createNotFoundPageHandler, sendMessagePage } from './responses.js';

const TRANSPARENT_GIF = Buffer.from(
  'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7',
  'base64',
);

/** HEAD comes from scanners, not readers. A failure to count must not break the reader's link. */
async function countEngagement(request, recipientKey, link) {
  if (request.method === 'HEAD') {
    return;
  }
  try {
    await recordEngagement(recipientKey, link);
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
  const { targetUrl, ...recipientKey } = readTrackingToken('click', request.params.token);
  await countEngagement(request, recipientKey, targetUrl);

  response.set('Cache-Control', 'no-store').redirect(targetUrl);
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
  const { context, email, recipientId } = subscription;
  if (recipientId) {
    const recipientKey = { workspaceId: context.workspaceId, recipientId };
    await countEngagement(request, recipientKey, UNSUBSCRIBE_LINK);
  }

  if (subscription.isUnsubscribed) {
    sendUnsubscribedPage(response, subscription);
    return;
  }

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
