export function fetchNetworkSetups(api) {
  return api.get('/social-providers');
}

/** With `connectionId`, that connection's page is reconnected without another choice. */
export function authorizeConnection(api, { provider, connectionId }) {
  return api.post('/social-authorizations', { provider, connectionId });
}

export function choosePage(api, connectionId, pageId) {
  return api.post(`/social-connections/${connectionId}/page`, { pageId });
}

export function disconnectPage(api, connectionId) {
  return api.post(`/social-connections/${connectionId}/disconnect`);
}

/** Without `scheduledAt`, the post is published now. */
export function publishPost(api, postId, { scheduledAt, expectedVersion }) {
  return api.post(`/social-posts/${postId}/publish`, { scheduledAt, expectedVersion });
}

export function unschedulePost(api, postId) {
  return api.post(`/social-posts/${postId}/unschedule`);
}

export function fetchPostLeadPage(api, postId, cursor) {
  return api.getPage(`/social-posts/${postId}/leads`, { cursor });
}
