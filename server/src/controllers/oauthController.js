import { NotFoundError } from '../errors.js';
import { finishIntegrationAuthorization } from '../services/dataTransfer/integrations/integrationConnection.js';
import { finishSocialAuthorization } from '../services/marketing/social/socialAuthorization.js';
import { consumeAuthorization } from '../services/vendors/client/authorizations.js';
import { SALES_VENDORS } from '../services/vendors/registry/salesVendors.js';
import { SOCIAL_VENDORS } from '../services/vendors/registry/socialVendors.js';
import { renderPage } from '../views/render.js';

const FLOWS = [
  {
    vendorsByProvider: SALES_VENDORS,
    finishAuthorization: finishIntegrationAuthorization,
    appLink: 'tercet://integrations',
    successMessage: 'Your records are on their way. You can follow the sync in Tercet.',
  },
  {
    vendorsByProvider: SOCIAL_VENDORS,
    finishAuthorization: finishSocialAuthorization,
    appLink: 'tercet://social-connections',
    successMessage: 'Go back to Tercet to finish setting up your page.',
  },
];

const MESSAGE_BY_ERROR_CODE = {
  AUTHORIZATION_DENIED: 'Access was not granted, so nothing has changed.',
  NO_PAGES: 'This account does not manage a page. Try again with one that does.',
};

const EXPIRED_PAGE = {
  title: 'This link has expired',
  message: 'Go back to Tercet and connect again.',
};

function buildResultPage(flow, vendorName, errorCode) {
  if (!errorCode) {
    return { title: `${vendorName} is connected`, message: flow.successMessage, isSuccess: true };
  }
  return {
    title: `${vendorName} was not connected`,
    message: MESSAGE_BY_ERROR_CODE[errorCode] ?? 'Go back to Tercet and try again.',
  };
}

export async function finishAuthorization({ app, params: { provider }, query }, response) {
  const flow = FLOWS.find(({ vendorsByProvider }) => Object.hasOwn(vendorsByProvider, provider));
  if (!flow) {
    throw new NotFoundError(`Unknown provider "${provider}"`);
  }
  const renderResult = (page) => renderPage('messagePage', { ...page, appLink: flow.appLink });
  response.set('Cache-Control', 'no-store');

  const authorization = await consumeAuthorization(provider, String(query.state));
  if (!authorization) {
    response.status(400).send(renderResult(EXPIRED_PAGE));
    return;
  }

  const { vendors } = app.locals.dependencies;
  const errorCode = await flow.finishAuthorization({ ...authorization, code: query.code }, vendors);
  response.send(
    renderResult(buildResultPage(flow, flow.vendorsByProvider[provider].name, errorCode)),
  );
}
