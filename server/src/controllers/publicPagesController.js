import { NOT_FOUND_PAGE } from '../middleware/errorPages.js';
import { renderPageContent } from '../services/marketing/landingPages/pageContent.js';
import { renderLandingPage } from '../services/marketing/landingPages/pageRendering.js';
import { getPageVisit, recordPageView } from '../services/marketing/landingPages/pageVisits.js';
import { findSystemContextBySlug } from '../services/core/workspaces/workspaceLookup.js';
import { renderPage } from '../views/render.js';
import { createNotFoundPageHandler } from './responses.js';

const DEFAULT_THANK_YOU_TEXT = 'We have your details and will be in touch soon.';

async function getRequestedVisit({ params, query }, response) {
  const context = await findSystemContextBySlug(params.workspaceSlug, 'capture');
  response.locals.workspace = context?.workspace;
  return getPageVisit(context, params.slug, query.ref);
}

export function sendThankYouPage(response, workspace, { thankYouText, needsConfirmation }) {
  const { html: messageHtml } = renderPageContent(thankYouText || DEFAULT_THANK_YOU_TEXT);
  response.send(
    renderPage('thankYouPage', { title: 'Thank you', workspace, messageHtml, needsConfirmation }),
  );
}

export async function showLandingPage(request, response) {
  const visit = await getRequestedVisit(request, response);
  if (request.method === 'GET') {
    await recordPageView(visit);
  }

  const form = { actionUrl: visit.actionUrl, ref: visit.ref, isClosed: !visit.source.enabled };
  response.set('Cache-Control', 'no-cache');
  response.send(await renderLandingPage(visit.context, visit.page, form));
}

export async function showThankYouPage(request, response) {
  const { context, page } = await getRequestedVisit(request, response);
  sendThankYouPage(response, context.workspace, {
    thankYouText: page.thankYouText,
    needsConfirmation: request.query.confirm === '1',
  });
}

export const sendNotFoundPage = createNotFoundPageHandler(NOT_FOUND_PAGE);
