import { serializeRecord } from '../services/core/access/visibleRecords.js';
import { socialConnectionEntity, socialPostEntity } from '../services/marketing/social/entities.js';
import * as publishing from '../services/marketing/social/postPublishing.js';
import * as authorization from '../services/marketing/social/socialAuthorization.js';
import * as connections from '../services/marketing/social/socialConnections.js';
import * as posts from '../services/marketing/social/socialPosts.js';
import { sendData } from './responses.js';

export function listProviders({ app }, response) {
  sendData(response, authorization.listSocialProviders(app.locals.dependencies.vendors));
}

export async function authorizeConnection({ app, context, body }, response) {
  const { vendors } = app.locals.dependencies;
  const authorizationUrl = await authorization.authorizeSocialConnection(context, vendors, body);
  sendData(response, { authorizationUrl });
}

export async function choosePage({ app, context, params, body }, response) {
  const { vendors } = app.locals.dependencies;
  const connection = await connections.choosePage(context, vendors, params.id, body.pageId);
  sendData(response, await serializeRecord(context, socialConnectionEntity, connection));
}

export async function disconnectPage({ app, context, params }, response) {
  await connections.disconnectPage(context, app.locals.dependencies.vendors, params.id);
  sendData(response);
}

export async function publishPost({ context, params, body }, response) {
  const post = await publishing.publishPost(context, params.id, body);
  sendData(response, await serializeRecord(context, socialPostEntity, post));
}

export async function unschedulePost({ context, params }, response) {
  const post = await publishing.unschedulePost(context, params.id);
  sendData(response, await serializeRecord(context, socialPostEntity, post));
}

export async function listPostLeads({ context, params, query }, response) {
  const { data, meta } = await posts.listPostLeads(context, params.id, query);
  sendData(response, data, meta);
}
