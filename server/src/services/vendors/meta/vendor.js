import { calculateHmacHex } from '../../core/secrets/signatures.js';
import { sendVendorRequest } from '../client/vendorHttp.js';
import { buildGraphError } from './graphErrors.js';
import * as webhook from './webhook.js';

const PLATFORM_NAMES = { fb: 'Facebook', ig: 'Instagram' };

async function requestAccessToken({ tokenUrl, clientId, clientSecret }, parameters) {
  const query = { ...parameters, client_id: clientId, client_secret: clientSecret };
  const { body } = await sendVendorRequest(tokenUrl, { query }, buildGraphError);
  return body.access_token;
}

/** Page tokens do not expire when they are read with a long-lived user token. */
async function requestCredentials(vendorSettings, { code, redirect_uri }) {
  const shortLivedToken = await requestAccessToken(vendorSettings, { code, redirect_uri });
  const accessToken = await requestAccessToken(vendorSettings, {
    grant_type: 'fb_exchange_token',
    fb_exchange_token: shortLivedToken,
  });
  return { accessToken };
}

async function sendRequest({ apiUrl, clientSecret }, { accessToken }, path, request) {
  const headers = { authorization: `Bearer ${accessToken}` };
  const query = { ...request.query, appsecret_proof: calculateHmacHex(clientSecret, accessToken) };

  const { body } = await sendVendorRequest(
    apiUrl + path,
    { ...request, headers, query },
    buildGraphError,
  );
  return body;
}

async function listPages(callApi) {
  const pages = [];
  let after;
  do {
    const query = { fields: 'id,name,access_token', after };
    const { data, paging } = await callApi('/me/accounts', { query });
    pages.push(...data.filter((page) => page.access_token));
    after = paging?.next && paging.cursors.after;
  } while (after);

  return pages.map((page) => ({
    id: page.id,
    name: page.name,
    credentials: { accessToken: page.access_token },
  }));
}

/** The webhook's URL is set once for the whole app, by the operator. */
async function subscribeToLeads(callApi, pageId) {
  const form = { subscribed_fields: 'leadgen' };
  await callApi(`/${pageId}/subscribed_apps`, { method: 'POST', form });
  return [{ ownerId: pageId }];
}

async function cancelSubscription(callApi, { ownerId }) {
  await callApi(`/${ownerId}/subscribed_apps`, { method: 'DELETE' });
}

async function readLeadFields(callApi, externalId) {
  const query = { fields: 'platform,field_data' };
  const lead = await callApi(`/${encodeURIComponent(externalId)}`, { query });

  const answers = lead.field_data.map(({ name, values = [] }) => ({
    name: name === 'work_phone_number' ? 'work_phone' : name,
    value: values.join(', '),
  }));
  return [...answers, { name: 'Platform', value: PLATFORM_NAMES[lead.platform] }];
}

/** A photo post has no link attachment, so the link goes into its caption. */
async function createPhotoPost(callApi, pageId, { body, link, image }) {
  const photo = await callApi(`/${pageId}/photos`, {
    method: 'POST',
    json: { url: image, caption: link ? `${body}\n\n${link}` : body },
  });
  return photo.post_id ?? photo.id;
}

async function createTextPost(callApi, pageId, { body, link }) {
  const { id } = await callApi(`/${pageId}/feed`, {
    method: 'POST',
    json: { message: body, link },
  });
  return id;
}

async function publishPost(callApi, pageId, post) {
  const createPost = post.image ? createPhotoPost : createTextPost;
  return `https://www.facebook.com/${await createPost(callApi, pageId, post)}`;
}

export const metaVendor = {
  name: 'Facebook',
  scope: [
    'leads_retrieval',
    'pages_show_list',
    'pages_read_engagement',
    'pages_manage_metadata',
    'pages_manage_ads',
    'pages_manage_posts',
    'ads_management',
    // Without it, /me/accounts omits the pages that a business portfolio owns.
    'business_management',
  ].join(','),
  requestCredentials,
  sendRequest,
  listPages,
  subscribeToLeads,
  cancelSubscription,
  readLeadFields,
  publishPost,
  ...webhook,
};
