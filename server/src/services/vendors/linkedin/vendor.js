import { requestCredentials } from '../client/oauthTokens.js';
import { isRefusal } from '../client/vendorErrors.js';
import { getTrustedOrigin, sendVendorRequest } from '../client/vendorHttp.js';
import * as leads from './leads.js';
import * as webhook from './webhook.js';

const PAGE_SIZE = 25;

// The reserved characters of the "little text" format. A "#" that starts a hashtag stays one.
const RESERVED_CHARACTER_PATTERN = /[\\|{}@[\]()<>*_~]|(?<=\S)#|#(?!\p{L})/gu;

/** An upload goes to an absolute URL that LinkedIn supplied, on another host than its API. */
function resolveUrl(vendorSettings, path) {
  if (path.startsWith('/')) {
    return vendorSettings.apiUrl + path;
  }
  const origin = getTrustedOrigin(vendorSettings, path);
  const { pathname, search } = new URL(path);
  return origin + pathname + search;
}

/** Returns `{ body, headers }`, because a new entity's id arrives in a header. */
function sendRequest(vendorSettings, { accessToken }, path, request) {
  const headers = {
    authorization: `Bearer ${accessToken}`,
    'linkedin-version': vendorSettings.apiVersion,
    'x-restli-protocol-version': '2.0.0',
  };
  return sendVendorRequest(resolveUrl(vendorSettings, path), { ...request, headers });
}

/** The lookup can be denied for an organization whose forms and posts are still accessible. */
async function readOrganizationName(callApi, urn) {
  const id = urn.split(':').at(-1);
  try {
    return (await callApi(`/organizations/${id}`)).body.localizedName;
  } catch (error) {
    if (isRefusal(error)) {
      return `LinkedIn page ${id}`;
    }
    throw error;
  }
}

/** A page's id is its organization URN. */
async function listPages(callApi) {
  const pages = [];
  for (let start = 0; pages.length === start; start += PAGE_SIZE) {
    const { body } = await callApi('/organizationAcls', {
      query: {
        q: 'roleAssignee',
        role: 'ADMINISTRATOR',
        state: 'APPROVED',
        start,
        count: PAGE_SIZE,
      },
    });
    for (const role of body.elements) {
      // Published examples of this response use either name.
      const urn = role.organization ?? role.organizationTarget;
      pages.push({ id: urn, name: await readOrganizationName(callApi, urn) });
    }
  }
  return pages;
}

async function uploadImage(callApi, pageId, content) {
  const { body } = await callApi('/images', {
    method: 'POST',
    query: { action: 'initializeUpload' },
    json: { initializeUploadRequest: { owner: pageId } },
  });
  await callApi(body.value.uploadUrl, { method: 'PUT', bytes: content });
  return body.value.image;
}

async function publishPost(callApi, pageId, { body, link, image }) {
  const text = link ? `${body}\n\n${link}` : body;
  const { headers } = await callApi('/posts', {
    method: 'POST',
    json: {
      author: pageId,
      commentary: text.replace(RESERVED_CHARACTER_PATTERN, '\\$&'),
      content: image && { media: { id: image } },
      visibility: 'PUBLIC',
      distribution: { feedDistribution: 'MAIN_FEED' },
      lifecycleState: 'PUBLISHED',
    },
  });
  return `https://www.linkedin.com/feed/update/${headers.get('x-restli-id')}`;
}

export const linkedinVendor = {
  name: 'LinkedIn',
  scope: 'r_marketing_leadgen_automation r_ads r_organization_admin w_organization_social',
  requestCredentials,
  sendRequest,
  listPages,
  uploadImage,
  publishPost,
  ...leads,
  ...webhook,
};
