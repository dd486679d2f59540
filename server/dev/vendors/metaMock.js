import { createHmac } from 'node:crypto';
import { Router } from 'express';
import { generateSerial, requireAccount } from './accounts.js';
import { SocialAccount } from './socialAccount.js';

const PAGE_SIZE = 25;

function buildFailure(status, code, message) {
  return { status, body: { error: { message, type: 'OAuthException', code } } };
}

const FAILURES = {
  unauthorized: buildFailure(
    400,
    190,
    'Error validating access token: The user has not authorized the application.',
  ),
  quota: buildFailure(
    400,
    80005,
    'There have been too many leadgen api calls to this Page account.',
  ),
  forbidden: buildFailure(400, 283, 'Requires pages_manage_ads permission to manage the object'),
  outage: buildFailure(
    500,
    2,
    'An unexpected error has occurred. Please retry your request later.',
  ),
};

function listPages({ account, query }, response) {
  const offset = Number(query.after ?? 0);
  const after = offset + PAGE_SIZE;
  const readsBusinessPages = account.grantedScope.includes('business_management');
  const pages = account.pages.filter((page) => readsBusinessPages || !page.isBusinessOwned);
  response.json({
    data: pages
      .slice(offset, after)
      .map((page) => ({ ...page, access_token: account.issueToken('access') })),
    paging: {
      cursors: { after: String(after) },
      next: after < pages.length ? `?after=${after}` : undefined,
    },
  });
}

function subscribePage({ account, params, body }, response) {
  const isSubscribed = account.subscriptions.some(({ id }) => id === params.pageId);
  if (!isSubscribed && body.subscribed_fields === 'leadgen') {
    account.subscriptions.push({ id: params.pageId });
  }
  response.json({ success: true });
}

function unsubscribePage({ account, params }, response) {
  account.subscriptions = account.subscriptions.filter(({ id }) => id !== params.pageId);
  response.json({ success: true });
}

function readLead({ account, params }, response) {
  const lead = account.leads.find(({ id }) => id === params.leadId);
  if (!lead) {
    response.status(400).json(buildFailure(400, 100, 'Unsupported get request.').body);
    return;
  }

  const answers = {
    full_name: [lead.firstName, lead.lastName].join(' '),
    email: lead.email,
    phone_number: lead.phone,
    company_name: lead.company,
    'when_do_you_plan_to_buy?': 'This quarter',
  };
  const fieldData = Object.entries(answers).map(([name, value]) => ({
    name,
    values: value ? [value] : undefined,
  }));
  response.json({ id: lead.id, platform: lead.platform ?? 'fb', field_data: fieldData });
}

function createPost({ account, params, body }, response) {
  const id = `${params.pageId}_${generateSerial()}`;
  account.posts.push({ id, text: [body.message, body.link].filter(Boolean).join('\n\n') });
  response.json({ id });
}

/** Downloads the image only from the server that the mock was started for. */
async function createPhotoPost({ account, params, body }, response, serverUrl) {
  const download = await fetch(serverUrl + new URL(body.url).pathname);
  if (!download.ok) {
    response.status(400).json(buildFailure(400, 324, 'Missing or invalid image file').body);
    return;
  }

  const id = `${params.pageId}_${generateSerial()}`;
  account.posts.push({ id, text: body.caption, image: Buffer.from(await download.arrayBuffer()) });
  response.json({ id: String(generateSerial()), post_id: id });
}

function buildWebhookRequest(lead, secret) {
  const time = Math.floor(lead.submittedAt / 1000);
  const value = {
    leadgen_id: lead.id,
    page_id: lead.pageId,
    form_id: '900100',
    created_time: time,
  };
  const body = JSON.stringify({
    object: 'page',
    entry: [{ id: lead.pageId, time, changes: [{ field: 'leadgen', value }] }],
  });
  const signature = createHmac('sha256', secret).update(body).digest('hex');
  return { body, headers: { 'x-hub-signature-256': `sha256=${signature}` } };
}

export const metaMock = {
  name: 'Facebook',
  apiPath: '/meta',
  // The mock's API refuses a short-lived token, so a client that skips the exchange fails.
  codeTokenKind: 'shortLived',
  createAccount: () => new SocialAccount(),
  buildTokenResponse: ({ access_token }) => ({ access_token, token_type: 'bearer' }),
  buildWebhookRequest,
  createApiRouter: (accounts, serverUrl) =>
    Router()
      .use(requireAccount(accounts, FAILURES))
      .get('/me/accounts', listPages)
      .post('/:pageId/subscribed_apps', subscribePage)
      .delete('/:pageId/subscribed_apps', unsubscribePage)
      .post('/:pageId/feed', createPost)
      .post('/:pageId/photos', (request, response) => createPhotoPost(request, response, serverUrl))
      .get('/:leadId', readLead),
};
