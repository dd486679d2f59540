import { createHmac, randomUUID } from 'node:crypto';
import express, { Router } from 'express';
import { generateSerial, requireAccount } from './accounts.js';
import { APP_CREDENTIALS } from './oauthServer.js';
import { SocialAccount } from './socialAccount.js';

const AD_ACCOUNT_PAGE_SIZE = 100;
const FORM_ID = 3162;
const FORM_URN = `urn:li:versionedLeadGenForm:(urn:li:leadGenForm:${FORM_ID},1)`;

const TEXT_QUESTIONS = [
  { questionId: 1, predefinedField: 'FIRST_NAME', name: 'firstName' },
  { questionId: 2, predefinedField: 'LAST_NAME', name: 'lastName' },
  { questionId: 3, predefinedField: 'EMAIL', name: 'email' },
  { questionId: 4, predefinedField: 'PHONE_NUMBER', name: 'phone' },
  { questionId: 5, predefinedField: 'COMPANY_NAME', name: 'company' },
];

const CHOICE_QUESTION = {
  questionId: 6,
  question: { localized: { en_US: 'When do you plan to buy?' } },
  questionDetails: {
    multipleChoiceQuestionDetails: {
      options: ['This quarter', 'Later'].map((text, id) => ({
        id,
        text: { localized: { en_US: text } },
      })),
    },
  },
};

function buildFailure(status, code, message) {
  return { status, body: { status, code, message } };
}

const FAILURES = {
  unauthorized: buildFailure(
    401,
    'EXPIRED_ACCESS_TOKEN',
    'The token used in the request has expired',
  ),
  quota: buildFailure(
    429,
    'TOO_MANY_REQUESTS',
    'Resource level throttle limit for calls to this resource is reached.',
  ),
  forbidden: buildFailure(403, 'ACCESS_DENIED', 'Not enough permissions to access this resource'),
  outage: buildFailure(500, 'INTERNAL_SERVER_ERROR', 'Internal Server Error'),
};

function signText(secret, text) {
  return createHmac('sha256', secret).update(text).digest('hex');
}

function requireVersionHeader(request, response, next) {
  if (request.get('linkedin-version')) {
    next();
  } else {
    response.status(400).json({ code: 'VERSION_MISSING', message: 'A version must be present.' });
  }
}

function listRoles({ account, query }, response) {
  const pages = account.pages.slice(query.start, Number(query.start) + Number(query.count));
  response.json({
    elements: pages.map(({ id }) => ({
      role: 'ADMINISTRATOR',
      organization: `urn:li:organization:${id}`,
    })),
  });
}

function readOrganization({ account, params }, response) {
  const page = account.pages.find(({ id }) => id === params.id);
  if (page.isLookupDenied) {
    response.status(FAILURES.forbidden.status).json(FAILURES.forbidden.body);
  } else {
    response.json({ localizedName: page.name });
  }
}

/** Each organization has one ad account, with the same number. */
function listAdAccounts({ account, query }, response) {
  const offset = Number(query.pageToken ?? 0);
  const nextOffset = offset + AD_ACCOUNT_PAGE_SIZE;
  const nextPageToken = nextOffset < account.pages.length ? String(nextOffset) : undefined;
  const elements = account.pages.slice(offset, nextOffset).map(({ id }) => ({
    id: Number(id),
    reference: `urn:li:organization:${id}`,
  }));
  response.json({ elements, metadata: { nextPageToken } });
}

async function passesChallenge(webhookUrl) {
  const challengeCode = randomUUID();
  const response = await fetch(`${webhookUrl}?challengeCode=${challengeCode}`);
  const { challengeResponse } = await response.json();
  return challengeResponse === signText(APP_CREDENTIALS.clientSecret, challengeCode);
}

/** Sends its challenge only to the server that the mock was started for. */
async function createSubscription({ account, body }, response, serverUrl) {
  const webhookUrl = `${serverUrl}/webhooks/linkedin`;
  if (!body.webhook.endsWith('/webhooks/linkedin') || !(await passesChallenge(webhookUrl))) {
    response.status(400).json({ message: 'Webhook validation failed' });
    return;
  }
  const id = String(generateSerial());
  account.subscriptions.push({ id, ...body });
  response.status(201).set('x-restli-id', id).end();
}

function deleteSubscription({ account, params }, response) {
  account.subscriptions = account.subscriptions.filter(({ id }) => id !== params.id);
  response.status(204).end();
}

function readFormResponse({ account, params }, response) {
  const lead = account.leads.find(({ id }) => id === params.id);
  if (!lead) {
    response.status(404).json({ message: 'Not Found' });
    return;
  }

  const textAnswers = TEXT_QUESTIONS.filter(({ name }) => lead[name]).map(
    ({ questionId, name }) => ({
      questionId,
      answerDetails: { textQuestionAnswer: { answer: lead[name] } },
    }),
  );
  const choiceAnswer = {
    questionId: CHOICE_QUESTION.questionId,
    answerDetails: { multipleChoiceAnswer: { options: [0] } },
  };
  response.json({
    id: lead.id,
    versionedLeadGenFormUrn: FORM_URN,
    formResponse: { answers: [...textAnswers, choiceAnswer] },
  });
}

function initializeImageUpload(request, response) {
  const { account, baseUrl, body, query } = request;
  if (query.action !== 'initializeUpload' || !body.initializeUploadRequest?.owner) {
    response.status(400).json({ message: 'initializeUploadRequest.owner is required' });
    return;
  }

  const image = `urn:li:image:${generateSerial()}`;
  const origin = account.uploadOrigin ?? `http://${request.get('host')}`;
  response.json({ value: { image, uploadUrl: `${origin}${baseUrl}/dms-uploads/${image}` } });
}

function storeImage({ account, params, body }, response) {
  account.imageContentsById.set(params.id, body);
  response.status(201).end();
}

/** LinkedIn silently cuts the text at an unescaped reserved character. */
function createPost({ account, body }, response) {
  const [escapedText] = body.commentary.match(/^(?:\\.|[^\\|{}@[\]()<>*_~])*/s);
  const id = `urn:li:share:${generateSerial()}`;
  const image = account.imageContentsById.get(body.content?.media.id);
  account.posts.push({ id, text: escapedText.replace(/\\(.)/gs, '$1'), image });
  response.status(201).set('x-restli-id', id).end();
}

function buildWebhookRequest(lead, secret) {
  const body = JSON.stringify({
    type: 'LEAD_ACTION',
    leadAction: 'CREATED',
    leadType: 'SPONSORED',
    leadGenFormResponse: `urn:li:leadGenFormResponse:${lead.id}`,
    leadGenForm: FORM_URN,
    owner: { sponsoredAccount: `urn:li:sponsoredAccount:${lead.pageId}` },
    occurredAt: lead.submittedAt,
  });
  return { body, headers: { 'x-li-signature': signText(secret, `hmacsha256=${body}`) } };
}

export const linkedinMock = {
  name: 'LinkedIn',
  apiPath: '/linkedin',
  createAccount: () => new SocialAccount(),
  buildTokenResponse: (tokens) => ({ ...tokens, expires_in: 5_184_000 }),
  buildWebhookRequest,
  createApiRouter: (accounts, serverUrl) =>
    Router()
      .use(requireAccount(accounts, FAILURES), requireVersionHeader)
      .get('/organizationAcls', listRoles)
      .get('/organizations/:id', readOrganization)
      .get('/adAccounts', listAdAccounts)
      .post('/leadNotifications', (request, response) =>
        createSubscription(request, response, serverUrl),
      )
      .delete('/leadNotifications/:id', deleteSubscription)
      .get('/leadFormResponses/:id', readFormResponse)
      .get(`/leadForms/${FORM_ID}`, (_request, response) =>
        response.json({
          id: FORM_ID,
          content: { questions: [...TEXT_QUESTIONS, CHOICE_QUESTION] },
        }),
      )
      .post('/images', initializeImageUpload)
      .put('/dms-uploads/:id', express.raw({ limit: '25mb' }), storeImage)
      .post('/posts', createPost),
};
