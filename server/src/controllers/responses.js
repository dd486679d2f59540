import { renderPage } from '../views/render.js';

export function sendData(response, data = null, meta = {}) {
  response.json({ data, meta });
}

/** True for a browser's navigation; false for API clients, including those that accept anything. */
export function prefersHtml(request) {
  return request.accepts(['json', 'html']) === 'html';
}

/** @param {{ title: string, message: string, workspaceName?: string, isSuccess?: boolean }} page */
export function sendMessagePage(response, page) {
  response.send(renderPage('messagePage', page));
}
